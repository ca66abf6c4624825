import type {
  Bar,
  Columns,
  Mark,
  Stave,
  TabStep,
} from '../../theory/tab/types';

/** The width of a column with something written in it. */
export const INKED = 9;
/** Between frets that were typed without a dash. */
const PARTING = 6;
/** Empty columns give and take, so that bars fill the card. */
const EMPTY = { least: 3, usual: 5, most: 22 };

/** A bar, or as much of it as fits a line. */
export interface Piece extends Columns {
  bar: Bar;
}

/** One drawn line of a stave. */
export interface System extends Columns {
  pieces: Piece[];
  steps: TabStep[];
  signs: Mark[];
  width: number;
  /** The left edge of what is written in a column. */
  xOf(column: number): number;
}

function measure({ bars }: Stave) {
  const steps = bars.flatMap(bar => bar.steps);
  const ends = new Set(steps.map(step => step.to));
  const inked = new Set([
    ...steps.flatMap(step => [step.from, step.to - 1]),
    ...bars.flatMap(bar => bar.signs.map(sign => sign.column)),
    ...bars.flatMap(bar => (bar.opensRepeat ? bar.from : [])),
    ...bars.flatMap(bar => (bar.closesRepeat ? bar.to - 1 : [])),
  ]);
  const parted = new Set([
    ...steps.map(step => step.from).filter(column => ends.has(column)),
    ...bars.map(bar => bar.from),
  ]);
  const before = (column: number) => (parted.has(column) ? PARTING : 0);
  return {
    inked,
    before,
    secondDigits: new Set(
      steps.filter(step => step.to - step.from > 1).map(step => step.to - 1),
    ),
    widthOf: (column: number, empty: number) =>
      before(column) + (inked.has(column) ? INKED : empty),
  };
}

type Ruler = ReturnType<typeof measure>;

const columnsOf = ({ from, to }: Columns) =>
  Array.from({ length: to - from }, (_, index) => from + index);

const spanOf = (columns: Columns, ruler: Ruler, empty: number) =>
  columnsOf(columns).reduce(
    (sum, column) => sum + ruler.widthOf(column, empty),
    PARTING,
  );

/** Cuts a bar that no line can hold into even pieces, between its notes where it can. */
function cut(bar: Bar, ruler: Ruler, room: number): Piece[] {
  if (spanOf(bar, ruler, EMPTY.least) <= room) {
    return [{ bar, from: bar.from, to: bar.to }];
  }
  const whole = spanOf(bar, ruler, EMPTY.usual);
  const share = whole / Math.ceil(whole / (room * 0.9));
  const pieces = [{ bar, from: bar.from, to: bar.to }];
  let used = PARTING;
  for (const column of columnsOf(bar)) {
    const between = !ruler.inked.has(column) || ruler.before(column) > 0;
    const full = used > room - 2 * INKED - PARTING;
    if (
      used > PARTING &&
      !ruler.secondDigits.has(column) &&
      (full || (between && used > share + PARTING))
    ) {
      pieces[pieces.length - 1].to = column;
      pieces.push({ bar, from: column, to: bar.to });
      used = PARTING;
    }
    used += ruler.widthOf(column, EMPTY.usual);
  }
  return pieces;
}

function justify(pieces: Piece[], ruler: Ruler, room: number) {
  const columns = { from: pieces[0].from, to: pieces[pieces.length - 1].to };
  const fixed = spanOf(columns, ruler, 0);
  const empties = Math.max(1, spanOf(columns, ruler, 1) - fixed);
  const most = ruler.inked.size ? EMPTY.most : Infinity;
  const empty = Math.min(most, Math.max(0, room - fixed) / empties);
  let x = 0;
  const lefts = columnsOf(columns).map(column => {
    const left = x + ruler.before(column);
    x += ruler.widthOf(column, empty);
    return left;
  });
  const width = x + PARTING;
  return {
    ...columns,
    pieces,
    width,
    xOf: (column: number) => lefts[Math.max(0, column - columns.from)] ?? width,
  };
}

/** Deals items, which are in order, to the lines that they stand in. The last line takes the rest. */
export function shareOut<Item>(
  items: Item[],
  columnOf: (item: Item) => number,
  lines: { to: number }[],
) {
  const shares = lines.map((): Item[] => []);
  let index = 0;
  for (const item of items) {
    while (index < lines.length - 1 && columnOf(item) >= lines[index].to) {
      index++;
    }
    shares[index]?.push(item);
  }
  return shares;
}

function pack(pieces: Piece[], ruler: Ruler, room: number, most = Infinity) {
  const lines: Piece[][] = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    const joins = line && line.length < most && piece.from === piece.bar.from;
    if (
      joins &&
      spanOf({ from: line[0].from, to: piece.to }, ruler, EMPTY.usual) <= room
    ) {
      line.push(piece);
    } else {
      lines.push([piece]);
    }
  }
  return lines;
}

/** Wraps a stave at its bar lines: four bars as two and two, sooner than three and one. */
export function systemsOf(stave: Stave, room: number): System[] {
  const ruler = measure(stave);
  const all = stave.bars.flatMap(bar => cut(bar, ruler, room));
  const tight = pack(all, ruler, room);
  const even = pack(all, ruler, room, Math.ceil(all.length / tight.length));
  const lines = even.length > tight.length ? tight : even;
  const systems = lines.map(pieces => justify(pieces, ruler, room));
  const steps = shareOut(
    stave.bars.flatMap(bar => bar.steps),
    step => step.from,
    systems,
  );
  const signs = shareOut(
    stave.bars.flatMap(bar => bar.signs),
    sign => sign.column,
    systems,
  );
  return systems.map((system, index) => ({
    ...system,
    steps: steps[index],
    signs: signs[index],
  }));
}
