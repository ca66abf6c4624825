import type { Content } from '../model/content';
import { contentRefusal } from '../model/layout';
import { applyEdit, type Edit } from './draftEdits';

const UNDO_STEPS = 200;

/** Edits in a row with the same run, such as the letters of a word, undo as one. */
export type Run = string | symbol;

export interface Draft {
  content: Content;
  past: Content[];
  future: Content[];
  /** The run that the last edit belonged to. */
  run?: Run;
  /** Why the last edit was not made. It is a new object each time. */
  refused?: { reason: string };
}

export type DraftAction =
  | (Edit & { run?: Run })
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'endRun' }
  | { type: 'replace'; content: Content };

export const startDraft = (content: Content): Draft => ({
  content,
  past: [],
  future: [],
});

const alike = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

function sameContent(a: Content, b: Content) {
  const byId = new Map(a.widgets.map(widget => [widget.id, widget]));
  return (
    a.title === b.title &&
    alike(a.key, b.key) &&
    a.widgets.length === b.widgets.length &&
    b.widgets.every(widget => alike(widget, byId.get(widget.id)))
  );
}

function record(draft: Draft, content: Content, run?: Run): Draft {
  if (sameContent(draft.content, content)) {
    return draft.refused ? { ...draft, refused: undefined } : draft;
  }
  const reason =
    content.widgets !== draft.content.widgets && contentRefusal(content);
  if (reason) {
    return { ...draft, refused: { reason } };
  }
  const past =
    run && run === draft.run
      ? draft.past
      : [...draft.past, draft.content].slice(-UNDO_STEPS);
  // A run that ends where it began leaves nothing to undo.
  return sameContent(past[past.length - 1], content)
    ? { content, past: past.slice(0, -1), future: [] }
    : { content, past, future: [], run };
}

export function draftReducer(draft: Draft, action: DraftAction): Draft {
  const { content, past, future } = draft;
  switch (action.type) {
    case 'undo':
      return past.length === 0
        ? draft
        : {
            content: past[past.length - 1],
            past: past.slice(0, -1),
            future: [content, ...future],
          };
    case 'redo':
      return future.length === 0
        ? draft
        : {
            content: future[0],
            past: [...past, content],
            future: future.slice(1),
          };
    case 'endRun':
      return { ...draft, run: undefined, refused: undefined };
    case 'replace':
      return startDraft(action.content);
    default:
      return record(draft, applyEdit(content, action), action.run);
  }
}
