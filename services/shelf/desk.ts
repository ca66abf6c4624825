import type { Plan } from '../../model/plans';
import type { Backend } from '../backend';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import type { Ask } from '../sync/link';
import type { Watchable } from '../watchable';
import type { Store } from './store';

export interface ShelfParts extends Pick<
  Parts,
  'storage' | 'tabs' | 'online' | 'foreground' | 'guardClosing'
> {
  /** An account's id, or `GUEST`. */
  owner: string;
  plan: Watchable<Plan>;
  notices: Notices;
  now: () => number;
  /** The back end, signed in as the owner. */
  reach: () => Promise<Backend>;
  /** Called when the server allows less than `plan` does. */
  doubtPlan: () => void;
}

/** What the parts of one shelf work with. */
export interface Desk extends ShelfParts {
  store: Store;
  ask: Ask;
  /** Called when the user has added to the queue. */
  onQueued: () => void;
}
