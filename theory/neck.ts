/** The MIDI numbers of the open strings, from string 6 to string 1. */
export type Tuning = readonly number[];

/** String 1 is the thinnest, and fret 0 the open string. */
export interface Position {
  string: number;
  fret: number;
}

/** Both ends are included. */
export type Span = [from: number, to: number];

export const LAST_FRET = 12;

/** From the thickest to the thinnest, as tunings and chord shapes are written. */
export const STRINGS = [6, 5, 4, 3, 2, 1];

export const STANDARD_TUNING: Tuning = [40, 45, 50, 55, 59, 64];

export const TUNINGS = {
  standard: { name: 'Standard', notes: STANDARD_TUNING },
  dropD: { name: 'Drop D', notes: [38, 45, 50, 55, 59, 64] },
  halfStepDown: { name: 'Half step down', notes: [39, 44, 49, 54, 58, 63] },
  dadgad: { name: 'DADGAD', notes: [38, 45, 50, 55, 57, 62] },
  openG: { name: 'Open G', notes: [38, 43, 50, 55, 59, 62] },
  openD: { name: 'Open D', notes: [38, 45, 50, 54, 57, 62] },
};

/** `midiAt({ string: 5, fret: 3 })` is 48. */
export const midiAt = ({ string, fret }: Position, tuning = STANDARD_TUNING) =>
  tuning[STRINGS.length - string] + fret;

export const within = ([from, to]: Span, value: number) =>
  value >= from && value <= to;

/** `everyIn([5, 8])` is `[5, 6, 7, 8]`. */
export function everyIn([from, to]: Span) {
  const all: number[] = [];
  for (let one = from; one <= to; one++) {
    all.push(one);
  }
  return all;
}

/** `spanOf([7, 5, 8])` is `[5, 8]`. */
export const spanOf = (values: number[]): Span => [
  Math.min(...values),
  Math.max(...values),
];

/** These frets on all six strings, string by string. */
export function positionsIn(span: Span): Position[] {
  const frets = everyIn(span);
  return STRINGS.flatMap(string => frets.map(fret => ({ string, fret })));
}

/** For searching: `positions.some(isAt(position))`. */
export const isAt = (a: Position) => (b: Position) =>
  a.string === b.string && a.fret === b.fret;
