import { v4 as uuid } from 'uuid';
import { titleRefusal, type Content } from '../../model/content';
import { editIdOf, extended } from '../../model/lineage';
import { messageOf } from '../../model/Refusal';
import {
  contentOf,
  isSameSnapshot,
  snapshotOf,
  type Edit,
} from '../../model/snapshot';
import type { Notice } from '../notices';
import { watchable } from '../watchable';
import type { Desk } from './desk';
import type { Drafts } from './drafts';
import type { Editing, SaveState } from './types';

const AUTOSAVE_MS = 1000;
const SAVED: SaveState = { status: 'saved' };
const SAVING: SaveState = { status: 'saving' };

export const newWriter = () => uuid().slice(-12);

export function createEditing(
  { store, notices, now }: Desk,
  drafts: Drafts,
  id: string,
  opened: Edit,
): Editing {
  const base = watchable(contentOf(opened.snapshot));
  const saving = watchable(SAVED);
  let writer = newWriter();
  let latest = opened;
  let stored = opened;
  let draft: { content: Content; editedAt: number } | undefined;
  let failure: Notice | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isClean = () => !draft && latest === stored;

  function fail(error: unknown) {
    const action = { label: 'Try again', run: flush };
    failure = { text: messageOf(error), problem: true, action };
    notices.post(failure);
    saving.set({ status: 'failed', reason: failure.text });
  }

  /** Makes the draft the latest edit. A title that cannot be used holds nothing else back. */
  function seal() {
    if (!draft) {
      return;
    }
    const { content, editedAt } = draft;
    const { title } = titleRefusal(content.title) ? latest.snapshot : content;
    const snapshot = snapshotOf({ ...content, title });
    if (!isSameSnapshot(snapshot, latest.snapshot)) {
      const lineage = extended(latest.lineage, writer);
      const edit = { snapshot, lineage, rev: latest.rev, editedAt };
      drafts.hold(id, edit, latest);
      latest = edit;
    }
    draft = undefined;
  }

  /** A clean Editor takes up whatever the store now shows. */
  async function follow() {
    const before = stored;
    const shown = (await store.read(id))?.copies[0];
    if (!shown || !isClean() || stored !== before) {
      return;
    }
    if (editIdOf(shown) !== editIdOf(stored)) {
      const content = contentOf(shown.snapshot);
      writer = newWriter();
      latest = stored = shown;
      base.set(content);
    }
  }

  async function flush() {
    clearTimeout(timer);
    if (isClean()) {
      return;
    }
    try {
      seal();
      const edit = latest;
      if (edit !== stored) {
        await drafts.putAway(id, edit);
        stored = edit;
      }
      saving.set(isClean() ? SAVED : SAVING);
      if (failure) {
        notices.dismiss(failure);
        failure = undefined;
      }
      await follow();
    } catch (error) {
      fail(error);
    }
  }

  const stopFollowing = store.written.subscribe(() => {
    if (isClean() && store.written.get().includes(id)) {
      follow().catch(fail);
    }
  });

  return {
    base,
    saving,
    change(content) {
      draft = { content, editedAt: now() };
      saving.set(SAVING);
      clearTimeout(timer);
      timer = setTimeout(flush, AUTOSAVE_MS);
    },
    flush,
    close() {
      stopFollowing();
      return flush();
    },
  };
}
