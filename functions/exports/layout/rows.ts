import { gap, stack, textStrips, type Run } from '../../../drawing/flow';
import { line } from '../../../drawing/paths';
import type { Picture, Size } from '../../../drawing/types';
import { sizeOf } from '../../../model/grid';
import { COLUMNS } from '../../../model/layout';
import { cached } from '../../../theory/cached';

const GUTTER = 24;
/** A quarter, a third and half of the page, in columns. */
const SHARES = [3, 4, 6];
/** On paper, for each row of a widget's usual card. */
const ROW = 29;
const TALLEST = 320;
/** How far a wide drawing may shrink in order to share a row. */
const SHRINK = 0.85;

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

const isText = ({ type }: Item) => type === 'text';

/** Text comes with a card's margin, which hangs outside its columns here. */
const overhang = (item: Item) => (isText(item) ? 16 : 0);

const bodyOf = (item: Item, width: number) =>
  item.draw({
    width: width + 2 * overhang(item),
    height: Math.min(TALLEST, sizeOf(item.type).h * ROW),
  });

function headOf(item: Item, width: number) {
  const { heading, caption } = item;
  const lines = (runs: Run[], size: number) =>
    textStrips(runs, { x: 0, width, size });
  return stack(
    [
      { height: 6, draw: () => [{ d: line(0, 0, width, 0), stroke: 'line' }] },
      ...(heading.length > 0 ? lines(heading, 16) : []),
      ...(caption ? lines([{ text: caption, italic: true }], 14) : []),
      gap(2 - overhang(item)),
    ],
    width,
  );
}

/** Sets items side by side, in their order. Text takes whatever its row has to spare. */
export function rowsOf(items: Item[], width: number): Block[][] {
  const column = (width + GUTTER) / COLUMNS;
  const widthOf = (span: number) => span * column - GUTTER;

  /** An item gets the least share that suits it and keeps it short, or else the whole width. */
  function cellOf(item: Item) {
    const body = cached((span: number) => bodyOf(item, widthOf(span)));
    const usual = isText(item) ? 0 : Math.floor(sizeOf(item.type).w * 1.5);
    // A keyboard of one octave needs less than its kind usually does.
    const least =
      usual < COLUMNS ? usual : (body(COLUMNS).width * SHRINK) / column;
    const suits = (span: number) =>
      span >= least && body(span).height < TALLEST;
    return { item, body, span: SHARES.find(suits) ?? COLUMNS };
  }

  const rows: { cells: ReturnType<typeof cellOf>[]; spare: number }[] = [];
  for (const cell of items.map(cellOf)) {
    if (cell.span > (rows.at(-1)?.spare ?? 0)) {
      rows.push({ cells: [], spare: COLUMNS });
    }
    const row = rows[rows.length - 1];
    row.cells.push(cell);
    row.spare -= cell.span;
  }

  return rows.map(({ cells, spare }) => {
    const texts = cells.filter(({ item }) => isText(item));
    for (let left = spare; left > 0 && texts.length > 0; left--) {
      texts.sort((a, b) => a.span - b.span)[0].span++;
    }
    let used = 0;
    return cells.map(({ item, body, span }) => {
      const x = used * column;
      used += span;
      return { x, head: headOf(item, widthOf(span)), body: body(span) };
    });
  });
}
