import * as z from 'zod/mini';
import { fromJson } from '../../model/json';
import type { Desk } from '../shelf/desk';
import { prefixOf } from '../shelf/ledger';
import { commit } from '../shelf/store';
import type { Found, Page, Synced } from './records';

/**
 * Writes can become visible out of the order of their stamps. So a cursor stays
 * ten stamps behind and names those ten, which is as many as a query can leave out.
 */
const STAMPS_KEPT = 11;

const cursorSchema = z.object({
  seen: z.array(z.number()).check(z.minLength(1)),
  purgedThrough: z.optional(z.number()),
});

type Cursor = z.infer<typeof cursorSchema>;

export const START: Cursor = { seen: [0] };

/** How far this device has read one collection. */
export function cursorOf(desk: Desk, name: Synced) {
  const { storage, owner, ask } = desk;
  const key = `${prefixOf(owner)}cursor/${name}`;
  return {
    load: async () =>
      fromJson(cursorSchema, await storage.getItem(key)) ?? START,
    save: (cursor: Cursor) => commit(desk, { [key]: JSON.stringify(cursor) }),

    /** Hands over what is new, a page at a time, and gives the stamps to go on from. */
    async readOn({ seen }: Cursor, take: (found: Found[]) => Promise<void>) {
      const stamps = new Set(seen);
      let page: Page | undefined = await ask(({ records }) =>
        records.changes(name, owner, seen),
      );
      while (page?.found.length) {
        await take(page.found);
        page.found.forEach(({ stamp }) => stamps.add(stamp));
        page = page.next && (await ask<Page>(page.next));
      }
      return [...stamps].sort((a, b) => a - b).slice(-STAMPS_KEPT);
    },
  };
}
