import { v4 as uuid } from 'uuid';
import type { Content } from '../../model/content';
import { withEdit, type Held } from '../../model/held';
import { LIMITS } from '../../model/limits';
import { editIdOf, extended } from '../../model/lineage';
import type { Plan } from '../../model/plans';
import { messageOf, Refusal } from '../../model/Refusal';
import { hasRoom, NO_ROOM, READ_ONLY } from '../../model/slot';
import { contentOf, snapshotOf, type Edit } from '../../model/snapshot';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import { watchable, type Watchable } from '../watchable';
import { createDrafts } from './drafts';
import { createEditing, newWriter } from './editing';
import { createStore, GUEST } from './store';
import { allowanceOf, summariesOf } from './summaries';
import type { Editing, Shelf, Summary } from './types';

const DAY_MS = 86_400_000;

export interface ShelfParts extends Pick<
  Parts,
  'storage' | 'tabs' | 'online' | 'foreground'
> {
  owner: string;
  plan: Watchable<Plan>;
  notices: Notices;
  now: () => number;
}

function found(held: Held | undefined) {
  if (!held) {
    throw new Refusal("This dashboard isn't on this device.");
  }
  return held;
}

export function createShelf(parts: ShelfParts) {
  const { owner, plan, notices, now, foreground } = parts;
  const store = createStore(parts, owner);
  const drafts = createDrafts(parts.tabs.pocket, store, owner);
  const summaries = watchable<Summary[] | undefined>(undefined);
  const editors = new Set<Editing>();

  const list = () =>
    summaries.set(summariesOf(plan.get(), store.entries.get()));
  const relist = () => summaries.get() && list();
  const roomFor = (id?: string) =>
    hasRoom(allowanceOf(plan.get(), store.entries.get()), id);
  const flush = () => Promise.all([...editors].map(editor => editor.flush()));
  const recover = () =>
    drafts.recover().catch(error =>
      notices.post({
        text: messageOf(error),
        problem: true,
        action: { label: 'Try again', run: recover },
      }),
    );
  const editOf = (content: Content, from?: Edit): Edit => ({
    snapshot: snapshotOf(content),
    lineage: extended(from?.lineage ?? [], newWriter()),
    rev: from?.rev ?? 0,
    editedAt: now(),
  });

  async function open() {
    await store.load();
    await recover();
    if (owner !== GUEST) {
      await store.takeFromGuest();
    }
    const limit = now() - LIMITS.deletedDays * DAY_MS;
    const expired = store.entries
      .get()
      .filter(one => !one.uploaded && (one.deletedAt ?? Infinity) < limit);
    await store.change(
      expired.map(({ id }) => id),
      () => undefined,
    );
  }
  const opened = open().catch(notices.report).then(list);

  async function change(id: string, how: (held?: Held) => Held) {
    await opened;
    await store.change([id], how);
  }
  const move = (id: string, deleted: boolean) =>
    change(id, held => {
      if (!deleted && !roomFor(id)) {
        throw new Refusal(NO_ROOM);
      }
      const editId = editIdOf(found(held).copies[0]);
      return {
        ...found(held),
        move: { id: uuid(), deleted, at: now(), editId },
      };
    });
  async function shown(id: string) {
    await opened;
    await flush();
    return found(await store.read(id)).copies[0];
  }

  const stops = [
    store.close,
    store.entries.subscribe(relist),
    plan.subscribe(relist),
    foreground.subscribe(flush),
  ];

  const shelf: Shelf = {
    summaries,
    hasRoom: () => roomFor(),
    async create(content) {
      const id = uuid();
      await change(id, () => {
        if (!roomFor()) {
          throw new Refusal(NO_ROOM);
        }
        return withEdit(undefined, editOf(content));
      });
      return id;
    },
    read: async id => contentOf((await shown(id)).snapshot),
    async update(id, how) {
      await flush();
      await change(id, held => {
        const [from] = found(held).copies;
        if (!roomFor(id)) {
          throw new Refusal(READ_ONLY);
        }
        return withEdit(held, editOf(how(contentOf(from.snapshot)), from));
      });
    },
    async edit(id) {
      await opened.then(recover);
      const editor = createEditing({ store, drafts, now }, id, await shown(id));
      editors.add(editor);
      return {
        ...editor,
        async close() {
          await editor.close();
          editors.delete(editor);
          await recover();
        },
      };
    },
    remove: id => move(id, true),
    restore: id => move(id, false),
  };
  return {
    ...shelf,
    async close() {
      stops.forEach(stop => stop());
      await flush();
    },
  };
}
