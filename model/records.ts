import * as z from 'zod/mini';
import { LIMITS } from './limits';
import { lineageSchema } from './lineage';
import { snapshotSchema, type Edit } from './snapshot';

/** How long a deleted dashboard can be restored. */
export const DELETED_MS = LIMITS.deletedDays * 86_400_000;

/** Firestore reserves ids such as `__name__`. */
export const idSchema = z.string().check(z.regex(/^(?!__)[\w-]{1,128}$/));

/** An edit that was kept as a version: it lost to a later one, or the plan did not allow it. */
export const setAsideSchema = z.object({
  editId: z.string(),
  reason: z.enum(['conflict', 'plan']),
});

export type SetAside = z.infer<typeof setAsideSchema>;

/** What only functions change, and a device shows. */
export const standingSchema = z.object({
  visibility: z.enum(['private', 'shared', 'published']),
  sourceDashboardId: z.nullable(z.string()),
  copyCount: z.int(),
  tags: z.array(z.string()),
  createdAt: z.number(),
  deletedAt: z.nullable(z.number()),
  /** The newest first. */
  setAside: z._default(z.array(setAsideSchema), []),
});

export type Standing = z.infer<typeof standingSchema>;

/** `dashboards/{id}`. Times are in milliseconds. Every write also sets the server timestamp `syncedAt`. */
export const dashboardSchema = z.object({
  ...snapshotSchema.shape,
  ...standingSchema.shape,
  ownerId: z.string(),
  /** Anyone can read a published dashboard, so its link has a record of its own. */
  shareToken: z.null(),
  rev: z.int(),
  lineage: lineageSchema,
  updatedAt: z.number(),
  /** The last request to delete it, and when the user made it. */
  deletion: z.optional(z.object({ id: z.string(), at: z.number() })),
  /** The number of the newest version. */
  versionCount: z.optional(z.int()),
  /** The last current edit that a version took, and when. */
  versioned: z.optional(z.object({ editId: z.string(), at: z.number() })),
});

export type Dashboard = z.infer<typeof dashboardSchema>;

/** `dashboards/{id}/versions/{id}`, which also names its `dashboardId` and `ownerId`. */
export const versionSchema = z.object({
  number: z.int(),
  kind: z.enum(['saved', 'automatic', 'restored', 'conflict']),
  snapshot: snapshotSchema,
  createdAt: z.number(),
});

export type Version = z.infer<typeof versionSchema>;

/** The fields that an owner writes. */
export const editedFields = ({ snapshot, lineage, rev, editedAt }: Edit) => ({
  ...snapshot,
  lineage,
  rev: rev + 1,
  updatedAt: editedAt,
});

export const newDashboard = (
  ownerId: string,
  edit: Edit,
  createdAt: number,
): Dashboard => ({
  ...editedFields(edit),
  ownerId,
  visibility: 'private',
  shareToken: null,
  sourceDashboardId: null,
  copyCount: 0,
  tags: [],
  setAside: [],
  createdAt,
  deletedAt: null,
});

/** The edit that a dashboard now shows. */
export function currentEdit(dashboard: Dashboard): Edit {
  const { title, globalKey, globalScale, layout, lineage, rev } = dashboard;
  const snapshot = { title, globalKey, globalScale, layout };
  return { snapshot, lineage, rev, editedAt: dashboard.updatedAt };
}
