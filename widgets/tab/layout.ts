import { shareOut } from '../../theory/tab/shareOut';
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
  names: string[];
  pieces: Piece[];
  steps: TabStep[];
  signs: Mark[];
  width: number;
  /** The left edge of what is written in a column. */
  xOf(column: number): number;
}

function measure({ bars }: Stave) {
  const inked = new Set<number>();
  const parted = new Set<number>();
  const secondDigits = new Set<number>();
  const ends = new Set<number>();
  for (const bar of bars) {
    parted.add(bar.from);
    for (const { from, to } of bar.steps) {
      inked.add(from).add(to - 1);
      ends.add(to);
      if (ends.has(from)) {
        parted.add(from);
      }
      if (to - from > 1) {
        secondDigits.add(to - 1);
      }
    }
    bar.signs.forEach(sign => inked.add(sign.column));
    if (bar.opensRepeat) {
      inked.add(bar.from);
    }
    if (bar.closesRepeat) {
      inked.add(bar.to - 1);
    }
  }
  const before = (column: number) => (parted.has(column) ? PARTING : 0);
  const widthOf = (column: number, empty: number) =>
    before(column) + (inked.has(column) ? INKED : empty);
  return { inked, before, secondDigits, widthOf };
}

type Ruler = ReturnType<typeof measure>;

function spanOf({ from, to }: Columns, ruler: Ruler, empty: number) {
  let span = PARTING;
  for (let column = from; column < to; column++) {
    span += ruler.widthOf(column, empty);
  }
  return span;
}

/** Cuts a bar that no line can hold into even pieces, between its notes where it can. */
function cut(bar: Bar, ruler: Ruler, room: number): Piece[] {
  if (spanOf(bar, ruler, EMPTY.least) <= room) {
    return [{ bar, from: bar.from, to: bar.to }];
  }
  const whole = spanOf(bar, ruler, EMPTY.usual);
  const share = whole / Math.ceil(whole / (room * 0.9));
  const pieces = [{ bar, from: bar.from, to: bar.to }];
  let used = PARTING;
  for (let column = bar.from; column < bar.to; column++) {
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
  const lefts: number[] = [];
  for (let column = columns.from; column < columns.to; column++) {
    lefts.push(x + ruler.before(column));
    x += ruler.widthOf(column, empty);
  }
  const width = x + PARTING;
  return {
    ...columns,
    pieces,
    width,
    xOf: (column: number) => lefts[Math.max(0, column - columns.from)] ?? width,
  };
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
function wrapped(stave: Stave, room: number): System[] {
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
    names: stave.names,
    steps: steps[index],
    signs: signs[index],
  }));
}

const layouts = new WeakMap<Bar[], { room: number; systems: System[] }>();

/** A stave that an edit left alone has the same bars as before, and gets the same systems. */
export function systemsOf(stave: Stave, room: number) {
  let layout = layouts.get(stave.bars);
  if (layout?.room !== room) {
    layout = { room, systems: wrapped(stave, room) };
    layouts.set(stave.bars, layout);
  }
  return layout.systems;
}
