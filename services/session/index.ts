import type { Plan } from '../../model/plans';
import { DEFAULT_PREFS, type Prefs } from '../../model/prefs';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import { watchable, type Watchable } from '../watchable';

export interface Account {
  id: string;
  email: string;
  displayName: string;
  plan: Plan;
}

export interface Session {
  /** Null for a guest, and undefined until the store has been read. */
  account: Watchable<Account | null | undefined>;
  prefs: Watchable<Prefs>;
  setPrefs(change: Partial<Prefs>): void;
}

export function createSession(_parts: Parts, _notices: Notices): Session {
  const prefs = watchable(DEFAULT_PREFS);
  return {
    account: watchable(null),
    prefs,
    setPrefs: change => prefs.set({ ...prefs.get(), ...change }),
  };
}
