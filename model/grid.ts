import { collides } from 'react-grid-layout/core';
import { isWidgetType, kindOf } from '../widgets';
import type { Seed } from '../widgets/kind';
import { inReadingOrder, type Cell, type Widget } from './content';
import { COLUMNS } from './layout';

export const MAX_ROWS = 40;
const UNKNOWN_SIZE = { w: 4, h: 6, minW: 2, minH: 4 };

export const sizeOf = (type: string) =>
  isWidgetType(type) ? kindOf(type).size : UNKNOWN_SIZE;

export const sameCell = (a: Cell, b: Cell) =>
  a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;

/** The item itself if it is there already, so that what did not move is not drawn again. */
export const putAt = <T extends Cell>(item: T, { x, y, w, h }: Cell): T =>
  sameCell(item, { x, y, w, h }) ? item : { ...item, x, y, w, h };

const between = (least: number, value: number, most: number) =>
  Math.max(least, Math.min(Math.round(value), most));

/** The nearest cell that lies on the grid. */
export function onGrid(cell: Cell): Cell {
  const w = between(1, cell.w, COLUMNS);
  return {
    x: between(0, cell.x, COLUMNS - w),
    y: between(0, cell.y, Infinity),
    w,
    h: between(1, cell.h, MAX_ROWS),
  };
}

/**
 * The highest place that is under the placed cells and read after the last of
 * them. A loose cell may leave its columns for it.
 */
export function landing(placed: readonly Cell[], cell: Cell, loose: boolean) {
  const { x: own, w, h } = onGrid(cell);
  const last = placed.at(-1);
  const at = (x: number) => {
    let y = last ? last.y + Number(x <= last.x) : 0;
    for (const other of placed) {
      if (other.x < x + w && x < other.x + other.w) {
        y = Math.max(y, other.y + other.h);
      }
    }
    return { x, y, w, h };
  };
  return loose
    ? Array.from({ length: COLUMNS - w + 1 }, (_, x) => at(x)).reduce(
        (best, next) => (next.y < best.y ? next : best),
      )
    : at(own);
}

/** Lays items down so that none overlap and they read in the order given. */
export function pile<T extends Cell>(
  items: readonly T[],
  isLoose: (item: T, index: number) => boolean = () => false,
) {
  const placed: T[] = [];
  items.forEach((item, index) =>
    placed.push(putAt(item, landing(placed, item, isLoose(item, index)))),
  );
  return placed;
}

/** The widgets, and after them the seeds in their order, each at the first place with room. */
export function placeSeeds(
  widgets: readonly Widget[],
  seeds: readonly Seed[],
  newId: () => string,
): Widget[] {
  const sown = seeds.map(({ type, config = {}, key, caption, w, h }) => {
    const size = sizeOf(type);
    return {
      id: newId(),
      type,
      x: 0,
      y: 0,
      w: Math.max(w ?? size.w, size.minW),
      h: Math.max(h ?? size.h, size.minH),
      followGlobal: !key,
      ...(key && { key }),
      ...(caption && { caption }),
      config,
    };
  });
  return pile(
    [...inReadingOrder(widgets), ...sown],
    (_, index) => index >= widgets.length,
  );
}

/** Puts a copy beside its original if there is room, and otherwise under it. */
export function withCopy(widgets: readonly Widget[], of: Widget, id: string) {
  const beside = { ...of, id, x: of.x + of.w };
  const fits =
    beside.x + beside.w <= COLUMNS &&
    !widgets.some(other =>
      collides({ ...other, i: other.id }, { ...beside, i: id }),
    );
  // Half a row up, it is read before whatever lies beneath.
  const copy = fits ? beside : { ...of, id, y: of.y + of.h - 0.5 };
  return pile(inReadingOrder([...widgets, copy]));
}

export const without = (widgets: readonly Widget[], id: string) =>
  pile(inReadingOrder(widgets).filter(widget => widget.id !== id));
