import * as z from 'zod/mini';
import type { Cover } from '../content';
import { outlineOf } from '../entry';
import { openWidget } from '../openWidget';
import { cardSchema, type Viewing } from './records';

const COVER_LIMIT = 4000;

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
