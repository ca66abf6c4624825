import * as z from 'zod/mini';
import { DAMAGED } from './layout';
import { descends, editIdOf } from './lineage';
import {
  idSchema,
  setAsideSchema,
  standingSchema,
  type Standing,
} from './records';
import { Refusal } from './Refusal';
import { editSchema, type Edit } from './snapshot';

/** A request to delete a dashboard, or to restore it. */
export const moveSchema = z.object({
  id: idSchema,
  deleted: z.boolean(),
  at: z.number(),
  /** The edit that the user had before them. */
  editId: z.string().check(z.maxLength(64)),
});

export type Move = z.infer<typeof moveSchema>;

/** A dashboard as a device holds it. It is also that dashboard's place in the queue. */
export const heldSchema = z.object({
  format: z.literal(1),
  createdAt: z.number(),
  /** The first is shown. Any others lost to it in another tab, and wait to be sent. */
  copies: z.array(editSchema).check(z.minLength(1)),
  /** Whether the server has yet to see the copies. */
  unsent: z.boolean(),
  /** Until the server has seen it. */
  move: z.optional(moveSchema),
  /** Absent until the server has the dashboard. */
  standing: z.optional(standingSchema),
  /** The server had no room for it. */
  parked: z.optional(z.boolean()),
  /** An edit was set aside, and the user has not looked yet. */
  alert: z.optional(setAsideSchema),
  /** The record could not be read. Its text stands in for the layout. */
  damaged: z.optional(z.boolean()),
});

export type Held = z.infer<typeof heldSchema>;

export function deletedAtOf({ move, standing }: Held) {
  if (move) {
    return move.deleted ? move.at : null;
  }
  return standing?.deletedAt ?? null;
}

/** Takes in an edit made on this device. Taking it twice changes nothing. */
export function withEdit(held: Held | undefined, edit: Edit): Held {
  if (!held || (held.damaged && held.move?.deleted)) {
    const createdAt = edit.editedAt;
    return { format: 1, createdAt, copies: [edit], unsent: true };
  }
  const { copies, unsent, move, damaged } = held;
  if (damaged) {
    throw new Refusal(DAMAGED);
  }
  if (copies.some(copy => descends(copy, edit))) {
    return held;
  }
  const parents = copies.filter(copy => descends(edit, copy));
  const rivals = copies.filter(copy => unsent && !parents.includes(copy));
  const rev = Math.max(edit.rev, ...parents.map(parent => parent.rev));
  const ranked = [{ ...edit, rev }, ...rivals].sort(
    (a, b) => b.editedAt - a.editedAt,
  );
  return {
    ...held,
    copies: ranked,
    unsent: true,
    alert:
      ranked.length > copies.length
        ? { editId: editIdOf(ranked[1]), reason: 'conflict' }
        : held.alert,
    move: move && edit.editedAt > move.at ? { ...move, deleted: false } : move,
  };
}

/**
 * Takes in what the server holds. `answered` is the edit that it has just
 * settled. Any other edit that it lacks stays in the queue, and on screen.
 */
export function withServers(
  held: Held | undefined,
  current: Edit,
  standing: Standing,
  answered?: Edit,
): Held {
  const waiting = (held?.unsent ? held.copies : [])
    .filter(
      copy =>
        !descends(current, copy) && !(answered && descends(answered, copy)),
    )
    .map(copy =>
      descends(copy, current) ? { ...copy, rev: current.rev } : copy,
    );
  const [newest] = standing.setAside;
  const isNews = held && newest?.editId !== held.standing?.setAside[0]?.editId;
  return {
    format: 1,
    createdAt: standing.createdAt,
    copies: waiting.length > 0 ? waiting : [current],
    unsent: waiting.length > 0,
    move: held?.move,
    standing,
    alert: isNews ? newest : held?.alert,
  };
}

/** For a dashboard that the server has purged. Work that it never saw makes it anew. */
export const afterPurge = (held: Held | undefined): Held | undefined =>
  held && !held.damaged && (held.move ? !held.move.deleted : held.unsent)
    ? { ...held, unsent: true, move: undefined, standing: undefined }
    : undefined;
