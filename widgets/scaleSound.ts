import type { Heard } from '../drawing/types';
import { mod12 } from '../theory/notes';
import { strike } from '../theory/phrase';
import type { Instrument } from '../theory/types';
import type { Action } from './kind';

export const playNote = (instrument: Instrument, midi: number): Action[] => [
  { type: 'play', phrase: strike(instrument, [midi]) },
];

/** Whether a pitch sounds, in any octave. */
export const sounds = ({ notes }: Heard, pitch: number) =>
  notes.some(note => mod12(note - pitch) === 0);
