import Fuse from 'fuse.js/basic';
import type { Summary } from '../../services/shelf/types';

type Compare = (a: Summary, b: Summary) => number;

const byTitle = new Intl.Collator(undefined, { numeric: true }).compare;

export const ORDERS = {
  'Last edited': (a, b) => b.updatedAt - a.updatedAt,
  Title: (a, b) => byTitle(a.title, b.title),
  'Most widgets': (a, b) => b.widgetCount - a.widgetCount,
} satisfies Record<string, Compare>;

export type Order = keyof typeof ORDERS;

const typed = (text: string) => text.replace(/♯/g, '#').replace(/♭/g, 'b');

/** Those whose titles have every word of the search, or nearly, in the order given. */
export const matching = <T extends { title: string }>(
  all: T[],
  search: string,
) =>
  (typed(search).match(/\S+/g) ?? []).reduce(
    (left, word) =>
      new Fuse(
        left.map(({ title }) => typed(title)),
        {
          threshold: 0.25,
          ignoreLocation: true,
          ignoreDiacritics: true,
          shouldSort: false,
        },
      )
        .search(word)
        .map(({ refIndex }) => left[refIndex]),
    all,
  );
