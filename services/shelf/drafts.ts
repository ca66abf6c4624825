import { withEdit } from '../../model/held';
import { fromJson } from '../../model/json';
import { editIdOf } from '../../model/lineage';
import { messageOf } from '../../model/Refusal';
import { editSchema, type Edit } from '../../model/snapshot';
import type { Desk } from './desk';
import { prefixOf } from './ledger';

/** Saves an Editor's work by way of the pocket, where it waits until the store has it. */
export function createDrafts({ tabs, store, owner, notices, onQueued }: Desk) {
  const { pocket } = tabs;
  const prefix = prefixOf(owner);
  const keyOf = (id: string, edit: Edit) => `${prefix}${id}/${editIdOf(edit)}`;

  async function putAway(id: string, edit: Edit) {
    await store.change([id], held => withEdit(held, edit));
    pocket.remove(keyOf(id, edit));
    onQueued();
  }

  /** Stores whatever a closed page or a failed save left in the pocket. */
  async function recover() {
    const action = { label: 'Try again', run: recover };
    for (const [key, text] of pocket.entries()) {
      const edit = key.startsWith(prefix) && fromJson(editSchema, text);
      if (edit) {
        const [id] = key.slice(prefix.length).split('/');
        await putAway(id, edit).catch(error =>
          notices.post({ text: messageOf(error), problem: true, action }),
        );
      }
    }
  }

  return {
    /** Takes the place of the edit before it, which goes first in case there is room for only one. */
    hold(id: string, edit: Edit, before: Edit) {
      pocket.remove(keyOf(id, before));
      pocket.put(keyOf(id, edit), JSON.stringify(edit));
    },
    putAway,
    recover,
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
