import type { Bend, Phrase } from '../../theory/phrase';
import type { Instrument } from '../../theory/types';
import type { Watchable } from '../watchable';
import type { Sample } from './samples';

/** The phone is muted, the app's volume is 0, the browser refuses, or samples could not be loaded. */
export type Silence = 'muted' | 'volume' | 'blocked' | 'missing';

export interface Sounding {
  /** MIDI numbers that were just struck, for widgets to light up. */
  notes: readonly number[];
  /** Whose sequence is playing. One note or chord is no sequence. */
  owner?: string;
  /** The cue of that sequence's current step. */
  cue?: string;
}

export interface Sound {
  /**
   * One step sounds over whatever is playing. Several steps, or a loop, are a
   * sequence, which replaces the one before. `from` is the step to start at.
   */
  play(phrase: Phrase, options?: { owner?: string; from?: number }): void;
  /** Swaps the playing sequence for this one, keeping its place: a new key or tempo. */
  revise(phrase: Phrase): void;
  /** Ends the sequence and damps every note. */
  stop: () => void;
  /** Gets notes ready that are likely to be played, the likeliest first, until the result is called. */
  prepare(instrument: Instrument, notes: readonly number[]): () => void;
  setVolume(volume: number): void;
  sounding: Watchable<Sounding>;
  /** Why nothing can be heard. */
  silence: Watchable<Silence | undefined>;
}

export interface Voice {
  /** Fades out from then, in place of any time given before. At or before its start, it never sounds. */
  endAt(time: number): void;
}

/** What a platform does for the sound. Times are seconds on its own clock. */
export interface Output {
  now(): number;
  /** How many samples it can keep loaded. */
  capacity: number;
  /** Loads these, the first soonest, and lets go of all others. */
  keep(samples: readonly Sample[]): void;
  /** True if these kept samples can start at once. If not, a promise of whether they came to be able to. */
  ready(samples: readonly Sample[]): true | Promise<boolean>;
  /** Whether it can change a note's pitch as it sounds. If not, it is given no bends. */
  glides: boolean;
  start(sample: Sample, at: number, bend?: Bend): Voice;
  setGain(gain: number): void;
  silence: Watchable<Silence | undefined>;
}
