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

/** In the chosen order, or the best match first while there is a search. */
export function arrange(summaries: Summary[], search: string, order: Order) {
  const sorted = [...summaries].sort(ORDERS[order]);
  const wanted = typed(search).trim();
  if (!wanted) {
    return sorted;
  }
  return new Fuse(
    sorted.map(({ title }) => typed(title)),
    { threshold: 0.3, ignoreLocation: true, ignoreDiacritics: true },
  )
    .search(wanted)
    .map(({ refIndex }) => sorted[refIndex]);
}
