import * as z from 'zod/mini';
import type { Cover } from '../content';
import { outlineOf } from '../entry';
import { openWidget } from '../openWidget';
import { authorSchema, type Viewing } from './records';

const COVER_LIMIT = 4000;

/** What a list shows of someone else's dashboard. It stays small whatever the layout holds. */
const cardSchema = z.object({
  ...authorSchema.shape,
  id: z.string(),
  title: z.string(),
  copyCount: z.int(),
  /** As JSON, since Firestore refuses nested arrays. */
  cover: z.nullable(z.string()),
  damaged: z.boolean(),
});

export type Card = z.infer<typeof cardSchema>;

export const listingSchema = z.object({
  ...cardSchema.shape,
  tags: z.array(z.string()),
});

export type Listing = z.infer<typeof listingSchema>;

function writeCover(cover: Cover) {
  const config = openWidget(cover)?.config;
  const text = JSON.stringify({ ...cover, config });
  return config && text.length <= COVER_LIMIT ? text : null;
}

export function cardOf({ snapshot, ...facts }: Viewing): Card {
  const { cover, damaged = false } = outlineOf(snapshot);
  return {
    ...facts,
    title: snapshot.title,
    cover: cover ? writeCover(cover) : null,
    damaged,
  };
}
