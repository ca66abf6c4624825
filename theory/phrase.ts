import type { Instrument } from './types';

/** A pitch that glides from each of these points to the next. `at` is in seconds from the pluck, and the first is 0. */
export type Bend = { at: number; semitones: number }[];

/** Notes that start together or as one strum. Times are in seconds. */
export interface Step {
  /** From the start of the phrase. */
  at: number;
  /** MIDI numbers, in the order they are struck. None is a rest. */
  notes: number[];
  /** One for each note, if any is bent. */
  bends?: Bend[];
  /** Between one note and the next. */
  spread?: number;
  /** After which the notes are damped. Without it they ring out. */
  length?: number;
  /** Handed back to the widget while this step sounds, to place its cursor. */
  cue?: string;
}

/** Anything that can be heard, from one note to a looped progression. */
export interface Phrase {
  instrument: Instrument;
  steps: Step[];
  /** The length of one pass, if it repeats. */
  loop?: number;
}

/** Seconds between the notes of a chord. */
export const SPREADS = { block: 0, strum: 0.03, slow: 0.3 };

export type Stroke = keyof typeof SPREADS;

/** One note or chord, now. */
export const strike = (
  instrument: Instrument,
  notes: number[],
  stroke: Stroke = 'block',
): Phrase => ({
  instrument,
  steps: [{ at: 0, notes, spread: SPREADS[stroke] }],
});

/** Notes one after another, evenly. Each step's cue is its index. */
export const melody = (
  instrument: Instrument,
  notes: number[],
  pace = 0.35,
): Phrase => ({
  instrument,
  steps: notes.map((note, index) => ({
    at: index * pace,
    notes: [note],
    length: index === notes.length - 1 ? pace * 2 : pace,
    cue: String(index),
  })),
});

/** `upAndDown([1, 2, 3])` is `[1, 2, 3, 2, 1]`. */
export const upAndDown = <T>(rising: T[]) => [
  ...rising,
  ...rising.slice(0, -1).reverse(),
];
