import type { Entry } from '../../model/entry';
import {
  afterPurge,
  withServers,
  type Held,
  type Move,
} from '../../model/held';
import {
  currentEdit,
  newDashboard,
  standingSchema,
  type Dashboard,
} from '../../model/records';
import { isOutOfReach } from '../../model/Refusal';
import { hasRoom, NO_ROOM } from '../../model/slot';
import type { Edit } from '../../model/snapshot';
import type { Desk } from '../shelf/desk';
import { allowanceOf } from '../shelf/summaries';

/** The rules take an edit's time on trust, so only a fresh one is written directly. */
const FRESH_MS = 10_000;

const withAnswer = (held: Held | undefined, answer: Dashboard, edit?: Edit) =>
  withServers(held, currentEdit(answer), standingSchema.parse(answer), edit);

const settle = ({ ask, owner, now }: Desk, id: string, step: Edit | Move) =>
  ask(({ call }) =>
    call('settle', { ownerId: owner, id, step, sentAt: now() }),
  );

/** Gives the dashboard's standing if the rules took the edit. */
function writeDirectly(
  { ask, owner, store }: Desk,
  id: string,
  held: Held,
  edit: Edit,
) {
  return ask(async ({ records }) => {
    if (held.standing) {
      return (await records.update(id, edit)) && held.standing;
    }
    const made = newDashboard(owner, edit, edit.editedAt);
    const isFirst = store.entries
      .get()
      .every(one => !one.uploaded || one.deletedAt !== null);
    return (
      (await records.create(id, made, isFirst)) && standingSchema.parse(made)
    );
  });
}

/** Sends the oldest copy. Gives false if the plan has no room for the dashboard. */
async function sendEdit(desk: Desk, id: string, sent: Held) {
  const { store, now } = desk;
  const edit = sent.copies[sent.copies.length - 1];
  const isFresh = Math.abs(now() - edit.editedAt) < FRESH_MS;
  const standing = isFresh && (await writeDirectly(desk, id, sent, edit));
  if (standing) {
    const accepted = { ...edit, rev: edit.rev + 1 };
    await store.change([id], held => withServers(held, accepted, standing));
    return true;
  }
  const answer = await settle(desk, id, edit);
  await store.change([id], held =>
    answer
      ? withAnswer(held, answer, edit)
      : held && { ...held, standing: undefined, parked: true },
  );
  if (!answer || answer.setAside[0]?.reason === 'plan') {
    desk.doubtPlan();
  }
  return Boolean(answer);
}

async function sendMove(desk: Desk, id: string, move: Move) {
  const answer = await settle(desk, id, move);
  await desk.store.change([id], held => {
    const next = answer ? withAnswer(held, answer) : afterPurge(held);
    const isDone =
      next?.move?.id === move.id && next.move.deleted === move.deleted;
    return isDone ? { ...next, move: undefined } : next;
  });
  if (answer && move.deleted === (answer.deletedAt === null)) {
    const text = move.deleted
      ? `“${answer.title}” is back: it was changed on another device after you deleted it.`
      : `“${answer.title}” wasn't restored. ${NO_ROOM}`;
    desk.notices.post({ text, problem: true });
  }
}

/** Sends all that one dashboard has queued. */
async function send(desk: Desk, id: string): Promise<void> {
  const held = await desk.store.read(id);
  if (held?.unsent) {
    if (await sendEdit(desk, id, held)) {
      await send(desk, id);
    }
  } else if (held?.move) {
    await sendMove(desk, id, held.move);
  } else {
    // Another tab has sent it.
    await desk.store.reindex(id);
  }
}

/** Deletions go first, since they make room. */
const inSendingOrder = (a: Entry, b: Entry) =>
  (a.deletedAt ?? Number.MAX_VALUE) - (b.deletedAt ?? Number.MAX_VALUE) ||
  a.createdAt - b.createdAt;

/** Sends the queue. A dashboard that is refused holds no other back, and is thrown at the end. */
export async function push(desk: Desk) {
  const failures = new Map<string, unknown>();
  const tried = new Set<string>();

  function next() {
    const entries = desk.store.entries.get();
    const allowance = allowanceOf(desk.plan.get(), entries);
    return entries
      .filter(({ id, queued }) => queued && !failures.has(id))
      .filter(
        ({ id, parked }) =>
          !parked || (hasRoom(allowance, id) && !tried.has(id)),
      )
      .sort(inSendingOrder)[0]?.id;
  }

  for (let id = next(); id; id = next()) {
    tried.add(id);
    try {
      await send(desk, id);
    } catch (error) {
      if (isOutOfReach(error)) {
        throw error;
      }
      failures.set(id, error);
    }
  }
  if (failures.size > 0) {
    throw [...failures.values()][0];
  }
}
