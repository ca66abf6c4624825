import { v4 as uuid } from 'uuid';
import type { Content } from '../../model/content';
import { withEdit, type Held } from '../../model/held';
import { editIdOf, extended } from '../../model/lineage';
import { Refusal } from '../../model/Refusal';
import { hasRoom, NO_ROOM, READ_ONLY } from '../../model/slot';
import { contentOf, snapshotOf, type Edit } from '../../model/snapshot';
import type { Desk } from './desk';
import { newWriter } from './editing';
import { allowanceOf } from './summaries';
import type { Shelf } from './types';

export function found(held: Held | undefined) {
  if (!held) {
    throw new Refusal(
      "This dashboard isn't here. It may belong to another account, or have been removed.",
    );
  }
  return held;
}

/** The changes that are made outside the Editor. Each first waits for `settled`. */
export function createActions(desk: Desk, settled: () => Promise<unknown>) {
  const { store, plan, now } = desk;

  const roomFor = (id?: string) =>
    hasRoom(allowanceOf(plan.get(), store.entries.get()), id);

  function needRoom(id: string, refusal: string) {
    if (!roomFor(id)) {
      throw new Refusal(refusal);
    }
  }

  const editOf = (content: Content, from?: Edit): Edit => ({
    snapshot: snapshotOf(content),
    lineage: extended(from?.lineage ?? [], newWriter()),
    rev: from?.rev ?? 0,
    editedAt: now(),
  });

  async function change(id: string, how: (held?: Held) => Held) {
    await settled();
    await store.change([id], how);
    desk.onQueued();
  }

  function moved(held: Held, deleted: boolean) {
    const editId = editIdOf(held.copies[0]);
    return { ...held, move: { id: uuid(), deleted, at: now(), editId } };
  }

  return {
    hasRoom: () => roomFor(),
    async create(content) {
      const id = uuid();
      await change(id, () => {
        needRoom(id, NO_ROOM);
        return withEdit(undefined, editOf(content));
      });
      return id;
    },
    update: (id, how) =>
      change(id, held => {
        const [from] = found(held).copies;
        needRoom(id, READ_ONLY);
        return withEdit(held, editOf(how(contentOf(from.snapshot)), from));
      }),
    remove: id => change(id, held => moved(found(held), true)),
    restore: id =>
      change(id, held => {
        needRoom(id, NO_ROOM);
        return moved(found(held), false);
      }),
    dismissAlert: id =>
      change(id, held => ({ ...found(held), alert: undefined })),
  } satisfies Partial<Shelf>;
}
