import * as z from 'zod/mini';
import { idSchema } from '../records';
import type { Snapshot } from '../snapshot';

/** How someone else's dashboard is reached: from Community, or by its link. Either may be mistyped. */
export const sourceSchema = z.union([
  z.object({ token: z.string() }),
  z.object({ id: z.string() }),
]);

export type Source = z.infer<typeof sourceSchema>;

export const authorSchema = z.object({
  authorId: idSchema,
  authorName: z.string(),
});

export type Author = z.infer<typeof authorSchema>;

/** What a list shows of someone else's dashboard. It stays small whatever the layout holds. */
export const cardSchema = z.object({
  ...authorSchema.shape,
  id: z.string(),
  title: z.string(),
  copyCount: z.int(),
  /** As JSON, since Firestore refuses nested arrays. */
  cover: z.nullable(z.string()),
  damaged: z.boolean(),
});

/** Someone else's dashboard, for the Viewer. */
export interface Viewing extends Author {
  id: string;
  snapshot: Snapshot;
  copyCount: number;
}

/** Who can reach a dashboard. Only its owner is told. */
export interface Access {
  token: string | null;
  published: boolean;
  tags: string[];
  /** By a moderator, for good. */
  takenDown: boolean;
}

export const TAKEN_DOWN =
  "A moderator took this dashboard down, so it can't be shared or published.";

export const SAME_AS_TAKEN_DOWN =
  "This is a copy of a dashboard that a moderator took down, so it can't be shared or published.";

export const REASONS = [
  'Offensive or abusive',
  'Spam or misleading',
  'Copied without permission',
  'Something else',
] as const;

const NOTE_LIMIT = 500;

export const complaintSchema = z.object({
  reason: z.enum(REASONS),
  note: z
    .string()
    .check(
      z.trim(),
      z.maxLength(NOTE_LIMIT, `Details can have ${NOTE_LIMIT} characters.`),
    ),
});

export type Complaint = z.infer<typeof complaintSchema>;

/** What a moderator sees. The title and the name are those at the time of the report. */
export interface Report extends Complaint {
  dashboardId: string;
  title: string;
  authorName: string;
  createdAt: number;
}
