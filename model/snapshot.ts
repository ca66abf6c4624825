import * as z from 'zod/mini';
import { keySchema } from '../widgets/schemas';
import { BLANK, titleRefusal, type Content } from './content';
import { contentRefusal, readLayout, writeLayout } from './layout';
import { LIMITS } from './limits';
import { lineageSchema } from './lineage';
import { Refusal } from './Refusal';

const keyPart = z.nullable(z.string().check(z.maxLength(40)));

/** A dashboard's content as it is stored and sent. */
export const snapshotSchema = z.object({
  title: z.string().check(z.minLength(1), z.maxLength(LIMITS.title)),
  globalKey: keyPart,
  globalScale: keyPart,
  layout: z.string().check(z.maxLength(LIMITS.layoutBytes)),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export const editSchema = z.object({
  snapshot: snapshotSchema,
  lineage: lineageSchema,
  /** The server's revision that it began from, or 0. Once accepted, its own. */
  rev: z.int().check(z.gte(0)),
  editedAt: z.number(),
});

export type Edit = z.infer<typeof editSchema>;

/** Refuses content that is past a limit. */
export function snapshotOf(content: Content): Snapshot {
  const refusal = titleRefusal(content.title) ?? contentRefusal(content);
  if (refusal) {
    throw new Refusal(refusal);
  }
  return {
    title: content.title.trim(),
    globalKey: content.key.root,
    globalScale: content.key.scale,
    layout: writeLayout(content.widgets),
  };
}

/** Refuses a layout that cannot be read. */
export function contentOf(snapshot: Snapshot): Content {
  const { title, globalKey: root, globalScale: scale, layout } = snapshot;
  return {
    title,
    key: keySchema.safeParse({ root, scale }).data ?? BLANK.key,
    widgets: readLayout(layout),
  };
}

export const isSameSnapshot = (a: Snapshot, b: Snapshot) =>
  a.title === b.title &&
  a.globalKey === b.globalKey &&
  a.globalScale === b.globalScale &&
  a.layout === b.layout;
