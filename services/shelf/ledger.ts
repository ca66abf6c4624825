import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';
import { entryOf, entrySchema, salvaged, type Entry } from '../../model/entry';
import { heldSchema, type Held } from '../../model/held';
import { fromJson } from '../../model/json';

/** The index is split, so that a save rewrites little of it and no value grows too large. */
export const PAGES = Array.from({ length: 16 }, (_, page) => page);

const pageSchema = z.array(entrySchema);

const pageOf = (id: string) =>
  [...id].reduce((sum, sign) => sum + sign.charCodeAt(0), 0) % PAGES.length;

export const pagesOf = (ids: string[]) => [...new Set(ids.map(pageOf))];

/** Every key of an owner's begins with it. */
export const prefixOf = (owner: string) => `shelf/${owner}/`;

/** Gives back the same record to leave it alone, or nothing to remove it. */
export type Change = (held: Held | undefined, id: string) => Held | undefined;

/** One owner's keys: a record for each dashboard, and an index made from the records. */
export function createLedger(storage: AsyncStorage, owner: string) {
  const recordKey = (id: string) => `${prefixOf(owner)}dashboard/${id}`;
  const pageKey = (page: number) => `${prefixOf(owner)}index/${page}`;
  // An entry that has not changed stays the same object, so its row is not drawn again.
  const parsed = new Map<number, { text: string; entries: Entry[] }>();

  async function read(id: string, entry?: Entry) {
    const text = await storage.getItem(recordKey(id));
    return text
      ? (fromJson(heldSchema, text) ?? salvaged(text, entry))
      : undefined;
  }

  async function rebuild(page: number) {
    const ids = (await storage.getAllKeys())
      .filter(key => key.startsWith(recordKey('')))
      .map(key => key.slice(recordKey('').length))
      .filter(id => pageOf(id) === page);
    const records = await Promise.all(ids.map(id => read(id)));
    return records.flatMap((held, at) => (held ? entryOf(ids[at], held) : []));
  }

  async function entriesOn(page: number, text: string) {
    const known = parsed.get(page);
    if (known?.text === text) {
      return known.entries;
    }
    const entries = fromJson(pageSchema, text) ?? (await rebuild(page));
    parsed.set(page, { text, entries });
    return entries;
  }

  async function readPages(pages: number[]) {
    const texts = await storage.getMany(pages.map(pageKey));
    return Promise.all(
      pages.map(page => entriesOn(page, texts[pageKey(page)] ?? '[]')),
    );
  }

  /** The writes that make a change, to be stored together. An empty text removes its key. */
  async function plan(ids: string[], change: Change) {
    const pages = pagesOf(ids);
    const before = await readPages(pages);
    const entries = new Map(before.flat().map(entry => [entry.id, entry]));
    const records = await Promise.all(ids.map(id => read(id, entries.get(id))));
    const writes: Record<string, string> = {};
    ids.forEach((id, at) => {
      const held = change(records[at], id);
      if (held !== records[at]) {
        writes[recordKey(id)] = held ? JSON.stringify(held) : '';
      }
      if (held) {
        entries.set(id, entryOf(id, held));
      } else {
        entries.delete(id);
      }
    });
    const after = [...entries.values()];
    for (const page of pages) {
      const own = after.filter(({ id }) => pageOf(id) === page);
      const text = JSON.stringify(own);
      parsed.set(page, { text, entries: own });
      writes[pageKey(page)] = text;
    }
    return writes;
  }

  return { read, readPages, plan };
}
