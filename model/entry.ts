import * as z from 'zod/mini';
import { keySchema } from '../widgets/schemas';
import { coverOf } from './content';
import { deletedAtOf, type Held } from './held';
import { fromJson } from './json';
import { LIMITS } from './limits';
import { setAsideSchema, standingSchema } from './records';
import { contentOf, type Snapshot } from './snapshot';

/** What a list needs of a dashboard, without its widgets. Times are in milliseconds. */
export const entrySchema = z.object({
  id: z.string(),
  title: z.string(),
  widgetCount: z.int(),
  cover: z.optional(
    z.object({ type: z.string(), config: z.unknown(), key: keySchema }),
  ),
  createdAt: z.number(),
  updatedAt: z.number(),
  deletedAt: z.nullable(z.number()),
  visibility: standingSchema.shape.visibility,
  tags: standingSchema.shape.tags,
  /** The server has it. */
  uploaded: z.boolean(),
  /** It has changes that the server has not seen. */
  queued: z.boolean(),
  /** It has a copy that lost to another. */
  conflicted: z.boolean(),
  parked: z.optional(z.boolean()),
  alert: z.optional(setAsideSchema),
  /** It cannot be read, and is left as it is. */
  damaged: z.optional(z.boolean()),
});

export type Entry = z.infer<typeof entrySchema>;

/** The cover of someone else's dashboard, which comes as JSON. */
export const readCover = ({ cover }: { cover: string | null }) =>
  fromJson(entrySchema.shape.cover, cover);

/** What a row in any list shows of a snapshot's widgets. It never throws. */
export function outlineOf(
  snapshot: Snapshot,
): Pick<Entry, 'widgetCount' | 'cover' | 'damaged'> {
  try {
    const content = contentOf(snapshot);
    return { widgetCount: content.widgets.length, cover: coverOf(content) };
  } catch {
    return { widgetCount: 0, damaged: true };
  }
}

export function entryOf(id: string, held: Held): Entry {
  const { copies, standing, unsent, move, parked, alert } = held;
  const [{ snapshot, editedAt }] = copies;
  return {
    id,
    title: snapshot.title,
    ...outlineOf(snapshot),
    createdAt: held.createdAt,
    updatedAt: editedAt,
    deletedAt: deletedAtOf(held),
    visibility: standing?.visibility ?? 'private',
    tags: standing?.tags ?? [],
    uploaded: Boolean(standing),
    queued: unsent || Boolean(move),
    conflicted: copies.length > 1 || Boolean(standing?.setAside.length),
    parked,
    alert,
  };
}

/** Stands in for a record that cannot be read, with what the index knew of it. */
export function salvaged(text: string, entry: Partial<Entry> = {}): Held {
  const { title = 'Damaged dashboard', createdAt = 0, updatedAt = 0 } = entry;
  const layout = text.slice(0, LIMITS.layoutBytes);
  const snapshot = { title, globalKey: null, globalScale: null, layout };
  const known = { ...entry, sourceDashboardId: null, copyCount: 0 };
  return {
    format: 1,
    createdAt,
    copies: [{ snapshot, lineage: ['damaged.1'], rev: 0, editedAt: updatedAt }],
    unsent: false,
    standing: entry.uploaded ? standingSchema.parse(known) : undefined,
    damaged: true,
  };
}
