import { withEdit } from '../../model/held';
import { fromJson } from '../../model/json';
import { editIdOf } from '../../model/lineage';
import { editSchema, type Edit } from '../../model/snapshot';
import type { Pocket } from '../tabs';
import { prefixOf } from './ledger';
import type { Store } from './store';

/** Saves an Editor's work by way of the pocket, where it waits until the store has it. */
export function createDrafts(pocket: Pocket, store: Store, owner: string) {
  const prefix = prefixOf(owner);
  const keyOf = (id: string, edit: Edit) => `${prefix}${id}/${editIdOf(edit)}`;

  async function putAway(id: string, edit: Edit) {
    await store.change([id], held => withEdit(held, edit));
    pocket.remove(keyOf(id, edit));
  }

  return {
    /** Takes the place of the edit before it. */
    hold(id: string, edit: Edit, before: Edit) {
      pocket.put(keyOf(id, edit), JSON.stringify(edit));
      pocket.remove(keyOf(id, before));
    },
    putAway,
    /** Stores whatever a closed page or a failed save left in the pocket. */
    async recover() {
      for (const [key, text] of pocket.entries()) {
        const edit = key.startsWith(prefix) && fromJson(editSchema, text);
        if (edit) {
          await putAway(key.slice(prefix.length).split('/')[0], edit);
        }
      }
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
