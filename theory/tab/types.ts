import type { Position } from '../neck';

/** Text at a column of its stave or line. */
export interface Word {
  column: number;
  text: string;
}

/** One string of a stave, lined up with the others. */
export interface Course {
  string: number;
  text: string;
}

/** Something written on a string. */
export interface Mark extends Word {
  string: number;
}

/** A bend or a release. */
export interface Turn {
  column: number;
  /** Where it arrives, over the fretted note. */
  semitones: number;
  beforePluck: boolean;
}

export interface TabNote extends Mark, Position {
  /** As fretted. */
  midi: number;
  turns: Turn[];
}

/** Columns, the last one left out. */
export interface Columns {
  from: number;
  to: number;
}

/** Notes struck together, the lowest string first. */
export interface TabStep extends Columns {
  notes: TabNote[];
}

export interface Bar extends Columns {
  steps: TabStep[];
  /** What is shown but not plucked, a character each: `h`, `x`, a bend's target. */
  signs: Mark[];
  opensRepeat: boolean;
  closesRepeat: boolean;
}

/** A label such as `1.` or `2nd ending`. Those around it decide whether it is one. */
export interface Ending {
  /** The index of the bar under it. */
  bar: number;
  /** The times round that it is played, from 1. */
  passes: number[];
  /** It says what it is, which a number alone does not. */
  worded: boolean;
}

export interface Stave {
  kind: 'stave';
  /** From string 1 to string 6. */
  names: string[];
  /** How many characters of each line come before column 0. */
  margin: number;
  /** Shared between staves that are written alike. */
  bars: Bar[];
  endings: Ending[];
  /** Lines of chords, lyrics or hints that are lined up with it. */
  above: Word[][];
  below: Word[][];
  /** What stands beside it, such as `x4`. */
  remark: string;
}

export interface Prose {
  kind: 'heading' | 'text';
  text: string;
  /** The chord line over a line of lyrics. */
  chords?: Word[];
}

export interface Problem {
  kind: 'problem';
  /** The line numbers and the cause. */
  message: string;
  lines: string[];
}

export type Block = Stave | Prose | Problem;

export interface Tab {
  blocks: Block[];
  /** As written: repeats are not spelled out. */
  steps: TabStep[];
}

export interface Line {
  /** Counted from 1. */
  number: number;
  text: string;
}

/** A line that may be one string of a stave. */
export interface Row extends Line {
  /** All that comes before the body. */
  label: string;
  /** The note in the label. */
  name?: string;
  body: string;
  remark: string;
}
