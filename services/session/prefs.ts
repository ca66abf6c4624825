import * as z from 'zod/mini';
import { DEFAULT_PREFS, prefsSchema, type Prefs } from '../../model/prefs';
import type { Profile } from '../backend';
import { watchable } from '../watchable';
import { setIfChanged, type Saved } from './saved';

const keptSchema = z.object({
  prefs: prefsSchema,
  /** Changed here, and not yet known to the server. */
  unsent: z.array(z.keyof(prefsSchema)),
});

type Kept = z.infer<typeof keptSchema>;

const UNTOUCHED: Kept = { prefs: DEFAULT_PREFS, unsent: [] };

const keyOf = (userId = 'guest') => `prefs/${userId}`;

const unsentOf = ({ prefs, unsent }: Kept): Partial<Prefs> =>
  Object.fromEntries(unsent.map(name => [name, prefs[name]]));

/** The preferences of whoever is using the app. Each is sent alone, so two devices' changes merge. */
export function createPrefs(saved: Saved) {
  const shown = watchable(DEFAULT_PREFS);
  let userId: string | undefined;
  let kept = UNTOUCHED;

  function keep(next: Kept) {
    kept = next;
    setIfChanged(shown, kept.prefs);
    return saved.write(keyOf(userId), kept);
  }

  const merged = (own: Kept, remote: Prefs) => ({
    ...own,
    prefs: { ...remote, ...unsentOf(own) },
  });

  return {
    shown,

    /** Turns to an account's preferences, or to the guest's. */
    async open(id?: string, remote?: Prefs) {
      const own = (await saved.read(keyOf(id), keptSchema)) ?? UNTOUCHED;
      userId = id;
      if (remote) {
        await keep(merged(own, remote));
      } else {
        kept = own;
        setIfChanged(shown, own.prefs);
      }
    },

    change: (change: Partial<Prefs>) =>
      keep({
        prefs: { ...kept.prefs, ...change },
        unsent: Object.keys({ ...unsentOf(kept), ...change }) as Kept['unsent'],
      }),

    /** Call before reading the server's. What it gives takes them, unless they are out of date by then. */
    expectRemote() {
      const before = kept;
      return (remote: Prefs) => kept === before && keep(merged(kept, remote));
    },

    async send(profile: Profile) {
      const sent = kept;
      if (userId && sent.unsent.length > 0) {
        await profile.setPrefs(userId, unsentOf(sent));
        if (kept === sent) {
          await keep({ ...kept, unsent: [] });
        }
      }
    },

    erase: (id: string) => saved.remove(keyOf(id)),
  };
}
