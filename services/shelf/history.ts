import { withEdit } from '../../model/held';
import { extended } from '../../model/lineage';
import { allows } from '../../model/plans';
import { Refusal } from '../../model/Refusal';
import type { Desk } from './desk';
import { newWriter } from './editing';
import type { History } from './types';

/** An account's versions are on the server, which must first have every edit. */
export const accountHistory = (
  { ask, owner, plan }: Desk,
  sync: () => Promise<void>,
): History => ({
  async list(id) {
    const conflictsOnly = !allows(plan.get(), 'history');
    const found = await ask(({ records }) =>
      records.versions(owner, id, conflictsOnly),
    );
    return found.sort((a, b) => b.number - a.number);
  },
  async save(id) {
    await sync();
    return ask(({ call }) => call('saveVersion', { id }));
  },
  async restore(id, number) {
    await sync();
    await ask(({ call }) =>
      call('restoreVersion', { id, number, writer: newWriter() }),
    );
    await sync();
  },
});

/** The guest's only versions are the copies that lost to another tab's. */
export const guestHistory = ({ store, now }: Desk): History => ({
  async list(id) {
    const losers = (await store.read(id))?.copies.slice(1) ?? [];
    return losers.map(({ snapshot, editedAt }, at) => ({
      number: at + 1,
      kind: 'conflict',
      snapshot,
      createdAt: editedAt,
    }));
  },
  save: () => Promise.reject(new Refusal('Sign in to save versions.')),
  restore: (id, number) =>
    store.change([id], held => {
      const copy = held?.copies[number];
      return copy
        ? withEdit(held, {
            ...copy,
            lineage: extended(copy.lineage, newWriter()),
            editedAt: now(),
          })
        : held;
    }),
});
