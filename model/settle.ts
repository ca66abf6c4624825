import * as z from 'zod/mini';
import { moveSchema, type Move } from './held';
import { isTooLarge } from './layout';
import { descends, editIdOf } from './lineage';
import {
  currentEdit,
  editedFields,
  idSchema,
  newDashboard,
  type Dashboard,
  type SetAside,
} from './records';
import { editSchema, isSameSnapshot, type Edit } from './snapshot';
import { amended, withVersion, type Outcome } from './versions';

const SET_ASIDE_KEPT = 20;

/** One step of a device's queue. Its times are by that device's clock. */
export const submissionSchema = z.object({
  ownerId: z.string(),
  id: idSchema,
  step: z.union([
    editSchema.check(z.refine(edit => !isTooLarge(edit.snapshot.layout))),
    moveSchema,
  ]),
  sentAt: z.number(),
});

export type Submission = z.infer<typeof submissionSchema>;

interface Moment {
  now: number;
  /** Whether the plan lets this dashboard be edited. */
  room: boolean;
}

const setAside = (
  dashboard: Dashboard,
  edit: Edit,
  reason: SetAside['reason'],
  now: number,
) =>
  amended(withVersion({ dashboard }, 'conflict', edit.snapshot, now), {
    setAside: [{ editId: editIdOf(edit), reason }, ...dashboard.setAside].slice(
      0,
      SET_ASIDE_KEPT,
    ),
  });

const isRepeat = (dashboard: Dashboard, edit: Edit) =>
  descends(dashboard, edit) ||
  dashboard.setAside.some(({ editId }) =>
    descends({ lineage: [editId] }, edit),
  );

function decide(dashboard: Dashboard, edit: Edit, now: number) {
  const current = currentEdit(dashboard);
  const accepted = editedFields({ ...edit, rev: current.rev });
  if (
    edit.rev === current.rev ||
    descends(edit, current) ||
    isSameSnapshot(edit.snapshot, current.snapshot)
  ) {
    return amended({ dashboard }, accepted);
  }
  return edit.editedAt > current.editedAt
    ? amended(setAside(dashboard, current, 'conflict', now), accepted)
    : setAside(dashboard, edit, 'conflict', now);
}

function settleEdit(dashboard: Dashboard, edit: Edit, { now, room }: Moment) {
  const { deletedAt, deletion } = dashboard;
  if (isRepeat(dashboard, edit)) {
    return { dashboard };
  }
  if (deletedAt === null) {
    return room
      ? decide(dashboard, edit, now)
      : setAside(dashboard, edit, 'plan', now);
  }
  const revives = room && edit.editedAt > (deletion?.at ?? deletedAt);
  return amended(decide(dashboard, edit, now), {
    deletedAt: revives ? null : deletedAt,
  });
}

function settleMove(dashboard: Dashboard, move: Move, { now, room }: Moment) {
  const { deletedAt, deletion, updatedAt } = dashboard;
  if (!move.deleted) {
    return room ? amended({ dashboard }, { deletedAt: null }) : { dashboard };
  }
  if (deletion?.id === move.id) {
    return { dashboard };
  }
  const editedSince =
    editIdOf(dashboard) !== move.editId && updatedAt > move.at;
  return amended(
    { dashboard },
    {
      visibility: 'private',
      deletion: { id: move.id, at: move.at },
      deletedAt: deletedAt ?? (editedSince ? null : now),
    },
  );
}

/** What a step does to a dashboard. Nothing means that there is none, and that none was made. */
export function settle(
  dashboard: Dashboard | undefined,
  { ownerId, step, sentAt }: Submission,
  moment: Moment,
): Outcome | undefined {
  const { now, room } = moment;
  // Only how long ago it happened counts, so a wrong clock wins nothing.
  const corrected = (time: number) =>
    Math.round(now - Math.max(0, sentAt - time));
  if ('deleted' in step) {
    return (
      dashboard &&
      settleMove(dashboard, { ...step, at: corrected(step.at) }, moment)
    );
  }
  const edit = { ...step, editedAt: corrected(step.editedAt) };
  if (dashboard) {
    return settleEdit(dashboard, edit, moment);
  }
  // After a purge, other devices still hold the old revisions, so it resumes above them all.
  const rev = edit.rev === 0 ? 0 : now;
  return room
    ? { dashboard: newDashboard(ownerId, { ...edit, rev }, now) }
    : undefined;
}
