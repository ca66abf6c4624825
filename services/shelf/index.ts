import type { Plan } from '../../model/plans';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import type { Session } from '../session';
import { watchable, type Watchable } from '../watchable';
import { prefixOf } from './ledger';
import { createShelf } from './shelf';
import { GUEST, inTurn } from './store';
import type { Shelf } from './types';

interface Shelves extends Watchable<Shelf> {
  /** Removes all that this device holds for an account that has been signed out. */
  erase(accountId: string): Promise<void>;
}

/** The shelf of whoever is signed in. */
export function createShelves(
  parts: Parts,
  session: Session,
  notices: Notices,
): Shelves {
  const { storage, tabs } = parts;
  const ownerNow = () => session.account.get()?.id ?? GUEST;
  const planNow = () => session.account.get()?.plan ?? 'free';

  function open() {
    const owner = ownerNow();
    const plan = watchable<Plan>(planNow());
    const shelf = createShelf({
      ...parts,
      owner,
      plan,
      notices,
      now: () => Date.now(),
      reach: () => session.backendOf(owner),
      doubtPlan: session.refresh,
    });
    return { owner, plan, shelf };
  }

  const current = watchable(open());
  session.account.subscribe(() => {
    const { owner, plan, shelf } = current.get();
    if (owner === ownerNow()) {
      plan.set(planNow());
    } else {
      // Closing queues its last saves at once, ahead of whatever the next shelf reads.
      shelf.close();
      current.set(open());
    }
  });

  return {
    get: () => current.get().shelf,
    subscribe: current.subscribe,
    erase: accountId =>
      inTurn(parts, async () => {
        const isOwn = (key: string) => key.startsWith(prefixOf(accountId));
        const pocketed = tabs.pocket.entries().map(([key]) => key);
        pocketed.filter(isOwn).forEach(tabs.pocket.remove);
        await storage.removeMany((await storage.getAllKeys()).filter(isOwn));
      }),
  };
}
