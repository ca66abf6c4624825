import * as z from 'zod/mini';
import { DAMAGED } from './layout';
import { descends } from './lineage';
import { idSchema, setAsideSchema, standingSchema } from './records';
import { Refusal } from './Refusal';
import { editSchema, type Edit } from './snapshot';

/** A request to delete a dashboard, or to restore it. */
export const moveSchema = z.object({
  id: idSchema,
  deleted: z.boolean(),
  at: z.number(),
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
  if (!held) {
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
  return {
    ...held,
    copies: [{ ...edit, rev }, ...rivals].sort(
      (a, b) => b.editedAt - a.editedAt,
    ),
    unsent: true,
    move: move && edit.editedAt > move.at ? { ...move, deleted: false } : move,
  };
}
