import { gap, stack, textStrips, type Run } from '../../../drawing/flow';
import { line } from '../../../drawing/paths';
import type { Picture, Size } from '../../../drawing/types';
import { sizeOf } from '../../../model/grid';
import { COLUMNS } from '../../../model/layout';

const GUTTER = 24;
const HALF = COLUMNS / 2;
/** On paper, for each row of a widget's usual card. */
const ROW = 30;
const TALLEST = 320;

/** A widget as a worksheet prints it. */
export interface Item {
  type: string;
  heading: Run[];
  caption?: string;
  draw(room: Size): Picture;
}

/** An item drawn in its columns. */
export interface Block {
  x: number;
  head: Picture;
  body: Picture;
}

/** In columns. Wide cards take the page, and so do tall ones, which then lie on their side. */
function spanOf({ type }: Item) {
  const { w, h } = sizeOf(type);
  return h * ROW > TALLEST ? COLUMNS : Math.min(COLUMNS, Math.floor(w * 1.5));
}

const bodyOf = ({ type, draw }: Item, width: number) =>
  draw({ width, height: Math.min(TALLEST, sizeOf(type).h * ROW) });

function headOf({ heading, caption }: Item, width: number) {
  const lines = (runs: Run[], size: number) =>
    textStrips(runs, { x: 0, width, size });
  return stack(
    [
      { height: 6, draw: () => [{ d: line(0, 0, width, 0), stroke: 'line' }] },
      ...(heading.length > 0 ? lines(heading, 16) : []),
      ...(caption ? lines([{ text: caption, italic: true }], 14) : []),
      gap(2),
    ],
    width,
  );
}

/** Sets items side by side, in their order. Whatever is too long for that has a row to itself. */
export function rowsOf(items: Item[], width: number): Block[][] {
  const column = (width + GUTTER) / COLUMNS;
  const widthOf = (span: number) => span * column - GUTTER;

  const rows: { item: Item; from: number; span: number }[][] = [];
  let used = COLUMNS;
  for (const item of items) {
    let span = spanOf(item);
    if (span === HALF && bodyOf(item, widthOf(HALF)).height > TALLEST) {
      span = COLUMNS;
    }
    if (used + span > COLUMNS) {
      rows.push([]);
      used = 0;
    }
    rows[rows.length - 1].push({ item, from: used, span });
    used += span;
  }

  return rows.map(row =>
    row.map(({ item, from, span }, index) => {
      const fillsRow = item.type === 'text' && index === row.length - 1;
      const room = widthOf(fillsRow ? COLUMNS - from : span);
      return {
        x: from * column,
        head: headOf(item, room),
        body: bodyOf(item, room),
      };
    }),
  );
}
