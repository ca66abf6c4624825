import { useEffect, useMemo, useReducer } from 'react';
import { useStable } from '../../controls/useStable';

/** Work stops after this long, and after the first few items, so that a frame can be drawn. */
const SLICE = { ms: 8, firstItems: 6 };

function pagerOf<Item>(steps: Iterator<Item | undefined>, size: number) {
  const pager = {
    items: [] as Item[],
    wanted: size,
    done: false,
    isShort: () => !pager.done && pager.items.length < pager.wanted,
    work() {
      const until = performance.now() + SLICE.ms;
      const enough = pager.items.length > 0 ? pager.wanted : SLICE.firstItems;
      while (
        !pager.done &&
        pager.items.length < enough &&
        performance.now() < until
      ) {
        const { value, done = false } = steps.next();
        pager.done = done;
        pager.items = pager.items.concat(value ?? []);
      }
    },
  };
  pager.work();
  return pager;
}

/** Takes a page at a time from a slow source, without holding up the screen. */
export function usePages<Item>(
  source: () => Iterator<Item | undefined>,
  size: number,
) {
  const pager = useMemo(() => pagerOf(source(), size), [source, size]);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (pager.isShort()) {
      const timer = setTimeout(() => {
        pager.work();
        refresh();
      });
      return () => clearTimeout(timer);
    }
  });
  const more = useStable(() => {
    pager.wanted = pager.items.length + size;
    refresh();
  });
  return { items: pager.items, done: pager.done, more };
}
