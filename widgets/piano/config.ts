import * as z from 'zod/mini';
import { chordChoiceShape } from '../chordChoice';
import { oneOf, STROKE_LABELS, wholeNumber } from '../fields';
import { TONE_LABELS } from '../tones';

export const SHOW_LABELS = {
  scale: 'Scale',
  chord: 'Chord',
  keys: 'Bare keys',
};
export const HAND_LABELS = { left: 'Left hand', right: 'Right hand' };
export const KEY_LABELS = { ...TONE_LABELS, finger: 'Fingers' };

export const REGISTER_RANGE = { min: 1, max: 6 };
export const OCTAVES_RANGE = { min: 1, max: 4 };

export const schema = z.object({
  show: z._default(oneOf(SHOW_LABELS), 'scale'),
  /** The octave of the lowest C. Middle C is 4. */
  register: z._default(wholeNumber(REGISTER_RANGE), 4),
  octaves: z._default(wholeNumber(OCTAVES_RANGE), 2),
  labels: z._default(oneOf(KEY_LABELS), 'note'),
  hand: z._default(oneOf(HAND_LABELS), 'right'),
  ...chordChoiceShape,
  /** A voicing's form, and which of that form's voicings. One that the chord lacks gives its first. */
  form: z._default(z.string().check(z.maxLength(20)), 'close'),
  inversion: z._default(wholeNumber({ min: 0, max: 6 }), 0),
  stroke: z._default(oneOf(STROKE_LABELS), 'block'),
});

export type Config = z.infer<typeof schema>;
