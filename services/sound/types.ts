import type { Phrase } from '../../theory/phrase';
import type { Instrument } from '../../theory/types';
import type { Watchable } from '../watchable';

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
  silence: Watchable<'muted' | 'volume' | 'blocked' | undefined>;
}
