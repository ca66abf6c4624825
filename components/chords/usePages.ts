import {
  startTransition,
  useEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';

/** Work stops after this long, so that a frame can be drawn. */
const SLICE_MS = 8;

function pagerOf<Item>(steps: Iterator<Item | undefined>, size: number) {
  const pager = {
    items: [] as Item[],
    wanted: size,
    done: false,
    isShort: () => !pager.done && pager.items.length < pager.wanted,
    work() {
      const until = performance.now() + SLICE_MS;
      pager.items = [...pager.items];
      while (pager.isShort() && performance.now() < until) {
        const { value, done = false } = steps.next();
        pager.done = done;
        if (value) {
          pager.items.push(value);
        }
      }
    },
  };
  pager.work();
  return pager;
}

/** Takes a page at a time from a slow source, without holding up the screen. `more` is absent while it works. */
export function usePages<Item>(
  source: () => Iterator<Item | undefined>,
  size: number,
) {
  // Another size must not start it again.
  const [first] = useState(size);
  const pager = useMemo(() => pagerOf(source(), first), [source, first]);
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const { items, done } = pager;
  const working = pager.isShort();
  useEffect(() => {
    if (working) {
      const timer = setTimeout(() => {
        pager.work();
        startTransition(refresh);
      });
      return () => clearTimeout(timer);
    }
  });
  function more() {
    pager.wanted = items.length + size;
    startTransition(refresh);
  }
  return { items, done, more: done || working ? undefined : more };
}
