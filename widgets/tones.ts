import { Interval } from 'tonal';
import { cached } from '../theory/cached';
import { mod12, spoken, toneOf, withSigns } from '../theory/notes';
import type { Tone } from '../theory/types';

export const TONE_LABELS = { note: 'Notes', degree: 'Degrees', none: 'None' };

/** A note from outside a scale or chord, so without a role: `toneAbove('C', 'Eb')` is the `b3`. */
export const toneAbove = cached((root: string, note: string): Tone => ({
  ...toneOf(root, Interval.distance(root, note)),
  role: 'other',
}));

/** The tone that a MIDI note is, in whichever octave. */
export const toneAt = (tones: Tone[], midi: number) =>
  tones.find(({ pitchClass }) => pitchClass === mod12(midi));

/** What a marker reads. */
export const labelOf = (tone: Tone, labels: keyof typeof TONE_LABELS) =>
  labels === 'none' ? '' : withSigns(tone[labels]);

/** A key change asks for the same few names on every fret. */
export const aloud = cached(spoken);

/** What a screen reader says of a marker, or of its absence. */
export const markingOf = (tone?: Tone) =>
  tone
    ? `marked as ${tone.role === 'root' ? 'root' : `degree ${aloud(tone.degree)}`}`
    : 'not marked';
