import { bottom, verticalCompactor } from 'react-grid-layout/core';
import type { Box, Point } from '../drawing/types';
import { inReadingOrder, type Cell, type Widget } from './content';
import {
  landing,
  MAX_ROWS,
  onGrid,
  pile,
  putAt,
  sameCell,
  sizeOf,
} from './grid';
import { COLUMNS } from './layout';

/** From the top of one row to the top of the next. */
export const ROW = 40;

/** How a screen of some width shows the one layout. */
export interface View {
  gap: number;
  /** From the left of one column to the left of the next. */
  column: number;
  /** If it reflows: the columns that a narrow, a medium and a broad widget take. */
  spans?: number[];
  /** By id, the heights of cards whose drawings outgrew them. Reflowed cards grow to fit. */
  needs: ReadonlyMap<string, number>;
}

/** A pull on a card's grip or corner, in columns and rows. */
export interface Pull extends Point {
  id: string;
  handle: 'move' | 'resize';
}

const SCREENS = [
  { from: 1080, gap: 16 },
  { from: 700, gap: 16, spans: [3, 6, 12] },
  { from: 356, gap: 12, spans: [6, 12, 12] },
];
const SMALLEST = { gap: 12, spans: [12, 12, 12] };

/** The stored width of a widget that was made narrow, medium or broad while reflowed. */
const STORED_WIDTHS = [2, 4, 8];

export function viewOf(width: number, needs: View['needs'] = new Map()): View {
  const { gap, spans } = SCREENS.find(({ from }) => width >= from) ?? SMALLEST;
  return { gap, spans, needs, column: (width - gap) / COLUMNS };
}

export function boxOf({ x, y, w, h }: Cell, { gap, column }: View): Box {
  const left = Math.round(x * column);
  return {
    x: gap + left,
    y: gap + y * ROW,
    width: Math.round((x + w) * column) - left - gap,
    height: h * ROW - gap,
  };
}

const toLayout = (widgets: readonly Widget[]) =>
  widgets.map(({ id, x, y, w, h }) => ({ i: id, x, y, w, h }));

export const heightOf = (shown: readonly Widget[], { gap }: View) =>
  bottom(toLayout(shown)) * ROW + gap;

function breadthOf({ type, w }: Widget) {
  if (w <= 2 || Math.max(w, sizeOf(type).w) <= 3) {
    return 0;
  }
  return w <= 6 ? 1 : 2;
}

/** A drawing too long for the tallest card scrolls in the card that it has. */
function grownRows({ id, h }: Widget, { needs, gap }: View) {
  const rows = Math.ceil(((needs.get(id) ?? 0) + gap) / ROW);
  return rows > h && rows <= MAX_ROWS ? rows : h;
}

const reflow = (ordered: Widget[], spans: number[], view: View) =>
  pile(
    ordered.map(widget => ({
      ...widget,
      w: spans[breadthOf(widget)],
      h: grownRows(widget, view),
    })),
    () => true,
  );

/** The widgets in reading order, at the cells where this view shows them. */
export function show(widgets: readonly Widget[], view: View) {
  const ordered = inReadingOrder(widgets);
  return view.spans ? reflow(ordered, view.spans, view) : pile(ordered);
}

const compact = (widgets: Widget[]) =>
  verticalCompactor
    .compact(toLayout(widgets), COLUMNS)
    .map((cell, index) => putAt(widgets[index], cell));

/** Lets everything rise into place, with the pulled widget under those that stay over it. */
function makeRoom(
  others: Widget[],
  target: Widget,
  staysOver: (other: Cell) => boolean,
) {
  const floor = bottom(toLayout(others));
  return compact([
    { ...target, y: floor },
    ...others.map(other =>
      staysOver(other) ? other : { ...other, y: floor + target.h + other.y },
    ),
  ]);
}

function pullOnGrid(others: Widget[], target: Widget, { handle }: Pull) {
  return handle === 'move'
    ? makeRoom(compact(others), target, ({ y, h }) => y + h / 2 <= target.y)
    : makeRoom(others, target, ({ y, h }) => y + h <= target.y);
}

/** Moves a widget in the reading order. Only those that it passes may change columns. */
function reorder(ordered: Widget[], from: number, target: Cell, rest: Cell[]) {
  const distances = ordered.map((_, index) => {
    const { x, y } = landing(rest.slice(0, index), target, true);
    return Math.hypot(x - target.x, y - target.y);
  });
  const to = distances.indexOf(Math.min(...distances));
  const next = ordered.filter((_, index) => index !== from);
  next.splice(to, 0, ordered[from]);
  return pile(next, (widget, index) => widget !== ordered[index]);
}

function targetOf(shown: Widget, { handle, x, y }: Pull) {
  const { minW, minH } = sizeOf(shown.type);
  const change =
    handle === 'move'
      ? { x: shown.x + x, y: shown.y + y }
      : {
          w: Math.min(Math.max(shown.w + x, minW), COLUMNS - shown.x),
          h: Math.max(shown.h + y, minH),
        };
  return putAt(shown, onGrid({ ...shown, ...change }));
}

/** A widget's stored width changes only if the pull gives it another span. */
function storedWidth(widget: Widget, wanted: number, spans: number[]) {
  const miss = (w: number) =>
    Math.abs(spans[breadthOf({ ...widget, w })] - wanted);
  return STORED_WIDTHS.filter(w => w >= sizeOf(widget.type).minW).reduce(
    (best, w) => (miss(w) < miss(best) ? w : best),
    widget.w,
  );
}

/** The layout to store after a pull in this view. */
export function pulled(widgets: Widget[], view: View, pull: Pull): Widget[] {
  const { spans } = view;
  const ordered = inReadingOrder(widgets);
  const shown = show(ordered, view);
  const index = shown.findIndex(({ id }) => id === pull.id);
  if (index < 0 || (pull.x === 0 && pull.y === 0)) {
    return widgets;
  }
  const target = targetOf(shown[index], pull);
  const isOther = ({ id }: Widget) => id !== pull.id;
  if (!spans) {
    return target === shown[index]
      ? widgets
      : pullOnGrid(shown.filter(isOther), target, pull);
  }
  if (pull.handle === 'move') {
    const rest = reflow(ordered.filter(isOther), spans, view);
    return reorder(ordered, index, target, rest);
  }
  const widget = ordered[index];
  ordered[index] = {
    ...widget,
    w: storedWidth(widget, shown[index].w + pull.x, spans),
    h: pull.y === 0 ? widget.h : target.h,
  };
  return pile(ordered);
}

/** The layout after the least pull in a direction that shows, as an arrow key asks for. */
export function nudged(widgets: Widget[], view: View, step: Pull) {
  const cellIn = (layout: Widget[]) =>
    show(layout, view).filter(({ id }) => id === step.id)[0];
  const before = cellIn(widgets);
  for (let times = 1; times <= MAX_ROWS; times++) {
    const pull = { ...step, x: step.x * times, y: step.y * times };
    const next = pulled(widgets, view, pull);
    if (!sameCell(cellIn(next), before)) {
      return next;
    }
  }
  return widgets;
}
