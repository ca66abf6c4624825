import type { Notices } from '../notices';
import type { Parts } from '../parts';
import type { Session } from '../session';
import { watchable, type Watchable } from '../watchable';
import type { Shelf } from './types';

/** The shelf of whoever is signed in. */
export function createShelves(
  _parts: Parts,
  _session: Session,
  _notices: Notices,
): Watchable<Shelf> {
  return watchable({ summaries: watchable([]) } as unknown as Shelf);
}
