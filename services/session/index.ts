import type { Prefs } from '../../model/prefs';
import { Refusal } from '../../model/Refusal';
import type { Backend } from '../backend';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import type { Watchable } from '../watchable';
import { createConnection } from './connection';
import { createIdentity, type Account, type Newcomer } from './identity';
import { createPurchases, type Purchases } from './purchases';
import { createSaved } from './saved';
import { createWelcome, type Welcome } from './welcome';

export type { Account };

export interface Session {
  /** Null for a guest, and undefined until the store has been read. */
  account: Watchable<Account | null | undefined>;
  prefs: Watchable<Prefs>;
  setPrefs(change: Partial<Prefs>): void;
  welcome: Welcome;
  purchases: Purchases;
  /** Loads the back end, or refuses when it is out of reach. */
  backend(): Promise<Backend>;
  /** The same, and refuses unless its requests would go out as this user. */
  backendOf(userId: string): Promise<Backend>;
  /** Reads the account from the server again. Out of reach, it stays as it was. */
  refresh(): Promise<void>;
  /** Signs in by `method`, then loads the account. */
  signIn(
    method: (backend: Backend) => Promise<string>,
    newcomer?: Newcomer,
  ): Promise<void>;
  signOut(): Promise<void>;
  rename(displayName: string): Promise<void>;
  /** Deletes the account on the server, and what the session keeps of it here. */
  deleteAccount(id: string): Promise<void>;
}

const SIGNED_OUT =
  'You were signed out. Sign in again to get back to your dashboards.';

/** A slider gives many changes, and only the last is worth sending. */
const PREFS_DELAY = 500;

export function createSession(parts: Parts, notices: Notices): Session {
  const saved = createSaved(parts, notices);
  const identity = createIdentity(saved);
  const { account, prefs } = identity;
  const welcome = createWelcome(saved);
  const { load, reach } = createConnection(parts, ({ auth }) =>
    auth.onChange(refresh),
  );
  const started = welcome.restore().then(identity.restore);
  let changing = 0;
  let sending: ReturnType<typeof setTimeout> | undefined;

  /** Keeps `follow` out of a change of user that this tab is making itself. */
  function change(work: () => Promise<void>) {
    changing++;
    return work().finally(() => changing--);
  }

  /** Firebase says who is signed in. Another tab, or the server, may have changed that. */
  async function follow() {
    const backend = await load();
    const id = await backend.auth.userId();
    if (changing > 0) {
      return;
    }
    if (account.get() && account.get()?.id !== id) {
      await identity.leave();
      notices.post({ text: SIGNED_OUT, problem: true });
    }
    if (id && parts.online.get()) {
      await identity.fetch(backend, id);
      await prefs.send(backend.profile);
    }
  }

  const refresh = () => started.then(follow).catch(() => undefined);

  const purchases = createPurchases(parts.billing, {
    account,
    backend: reach,
    refresh,
  });

  /** A guest never loads Firebase for this. */
  async function wake() {
    await started;
    if (
      parts.foreground.get() &&
      (account.get() || (await identity.stored()))
    ) {
      await refresh();
      await purchases.catchUp();
    }
  }

  const signOut = () =>
    change(async () => {
      await (await load()).auth.signOut();
      await identity.leave();
    });

  parts.foreground.subscribe(wake);
  parts.online.subscribe(wake);
  wake();

  return {
    account,
    prefs: prefs.shown,
    welcome,
    purchases,
    backend: reach,
    refresh,
    signOut,

    setPrefs(values) {
      prefs.change(values);
      clearTimeout(sending);
      sending = account.get() ? setTimeout(refresh, PREFS_DELAY) : undefined;
    },

    async backendOf(userId) {
      const backend = await reach();
      if ((await backend.auth.userId()) !== userId) {
        throw new Refusal(SIGNED_OUT);
      }
      return backend;
    },

    async rename(displayName) {
      const id = account.get()?.id;
      if (!id) {
        throw new Refusal(SIGNED_OUT);
      }
      await (await reach()).profile.rename(id, displayName);
      await refresh();
    },

    signIn: (method, newcomer) =>
      change(async () => {
        const backend = await reach();
        const id = await method(backend);
        try {
          await identity.fetch(backend, id, newcomer);
        } catch (error) {
          // Or a sign-in that was reported as failed would take effect later.
          if (account.get()?.id !== id) {
            await signOut();
          }
          throw error;
        }
        notices.dismiss({ text: SIGNED_OUT });
      }),

    deleteAccount: id =>
      change(async () => {
        await (await reach()).call('deleteAccount', { id });
        await signOut();
        await prefs.erase(id);
      }).finally(refresh),
  };
}
