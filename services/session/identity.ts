import * as z from 'zod/mini';
import { hasLapsed, userSchema, type User } from '../../model/user';
import type { Backend } from '../backend';
import { watchable } from '../watchable';
import { createPrefs } from './prefs';
import { setIfChanged, type Saved } from './saved';

const accountSchema = z.pick(userSchema, {
  id: true,
  email: true,
  emailProved: true,
  displayName: true,
  plan: true,
  planExpiresAt: true,
  role: true,
  deleting: true,
});

export type Account = z.infer<typeof accountSchema>;

/** Someone who is known to have no record yet. */
export interface Newcomer {
  displayName?: string;
}

/** Who is using the app, as this device last heard. */
export function createIdentity(saved: Saved) {
  const account = watchable<Account | null | undefined>(undefined);
  const prefs = createPrefs(saved);
  let asked = 0;
  let answered = 0;

  const stored = () => saved.read('account', accountSchema);

  async function become(user: User | null) {
    if (user?.id !== account.get()?.id) {
      await prefs.open(user?.id, user?.prefs);
    }
    setIfChanged(account, user && accountSchema.parse(user));
    await saved.write('account', account.get());
  }

  return {
    account,
    prefs,
    stored,

    async restore() {
      const last = await stored();
      await prefs.open(last?.id);
      account.set(last ?? null);
    },

    /** Takes the user's record from the server, which makes it or renews its plan if need be. */
    async fetch({ profile, call }: Backend, id: string, newcomer?: Newcomer) {
      const turn = ++asked;
      const takePrefs = prefs.expectRemote();
      const read = newcomer ? undefined : await profile.read(id);
      const user =
        read && !hasLapsed(read, Date.now())
          ? read
          : await call('openAccount', {
              ...newcomer,
              prefs: prefs.shown.get(),
            });
      if (turn > answered) {
        answered = turn;
        if (user.id === account.get()?.id) {
          takePrefs(user.prefs);
        }
        await become(user);
      }
    },

    /** Also drops any answer that is still on its way. */
    leave() {
      answered = asked;
      return become(null);
    },
  };
}
