import type { Entry } from '../../model/entry';
import { withEdit, type Held } from '../../model/held';
import { Refusal } from '../../model/Refusal';
import type { Parts } from '../parts';
import { watchable } from '../watchable';
import { createLedger, PAGES, pagesOf, type Change } from './ledger';

export const GUEST = 'guest';

const FULL =
  "Couldn't save: this device's storage is full or unavailable. Free some space, then try again.";

const UNREADABLE =
  "Couldn't read this device's storage. Restart the app to try again.";

type Device = Pick<Parts, 'storage' | 'tabs'>;

/** Keeps every other tab out of the store while the job runs. */
export const inTurn = <T>({ tabs }: Device, job: () => Promise<T>) =>
  tabs.exclusive('shelf', job);

/** Stores all of the texts or none. An empty text removes its key. */
export async function commit(
  { storage }: Device,
  writes: Record<string, string>,
) {
  await storage.setMany(writes).catch(() => {
    throw new Refusal(FULL);
  });
  const emptied = Object.keys(writes).filter(key => !writes[key]);
  if (emptied.length > 0) {
    await storage.removeMany(emptied);
  }
}

/** One owner's dashboards on this device, kept in step with the other tabs. */
export function createStore(device: Device, owner: string) {
  const ledger = createLedger(device.storage, owner);
  const index: Entry[][] = [];
  const entries = watchable<Entry[]>([]);
  const written = watchable<string[]>([]);

  async function reload(pages: number[], ids: string[] = []) {
    const loaded = await ledger.readPages(pages);
    pages.forEach((page, at) => (index[page] = loaded[at]));
    entries.set(index.flat());
    written.set(ids);
  }

  async function write(ids: string[], writes: Record<string, string>) {
    if (ids.length > 0) {
      await commit(device, writes);
      device.tabs.announce({ owner, ids });
      await reload(pagesOf(ids), ids);
    }
  }

  const change = (ids: string[], how: Change) =>
    inTurn(device, async () => write(ids, await ledger.plan(ids, how)));

  const reindex = (id: string) => change([id], same => same);

  async function read(id: string) {
    const entry = entries.get().find(one => one.id === id);
    const held = await inTurn(device, () => ledger.read(id, entry));
    if (held ? held.damaged && !entry?.damaged : entry) {
      await reindex(id);
    }
    return held;
  }

  /** In one write, so that no dashboard is ever on both shelves or on neither. */
  async function takeFromGuest() {
    const guest = createLedger(device.storage, GUEST);
    const ids = (await guest.readPages(PAGES)).flat().map(({ id }) => id);
    const taken = new Map<string, Held | undefined>();
    const leaving = await guest.plan(ids, (held, id) => {
      taken.set(id, held);
      return undefined;
    });
    const arriving = await ledger.plan(ids, (own, id) =>
      own ? (taken.get(id)?.copies ?? []).reduce(withEdit, own) : taken.get(id),
    );
    await write(ids, { ...leaving, ...arriving });
  }

  return {
    entries,
    /** The ids of the last write, by any tab. */
    written,
    load: () =>
      inTurn(device, () => reload(PAGES)).catch(() => {
        throw new Refusal(UNREADABLE);
      }),
    /** A record that turns out to be damaged or missing is marked so in the index. */
    read,
    change,
    reindex,
    takeFromGuest: () => inTurn(device, takeFromGuest),
    close: device.tabs.listen(({ owner: whose, ids }) => {
      if (whose === owner) {
        inTurn(device, () => reload(pagesOf(ids), ids));
      }
    }),
  };
}

export type Store = ReturnType<typeof createStore>;
