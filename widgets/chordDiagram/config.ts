import * as z from 'zod/mini';
import { nameChord } from '../../theory/chords';
import { nameInKey } from '../../theory/keys';
import type { Stroke } from '../../theory/phrase';
import type { Chord, Instrument, Key } from '../../theory/types';
import {
  carryOver,
  shapeOf,
  voicingFrom,
  voicingsOf,
  type HandShape,
  type Voicing,
} from '../../theory/voicings';
import {
  chordChoiceShape,
  chosenChord,
  type ChordChoice,
} from '../chordChoice';
import { oneOf, STROKE_LABELS } from '../fields';
import type { Scene } from '../kind';

export const BEST_COUNT = 12;

export const LABELS = { finger: 'Fingers', note: 'Notes', degree: 'Degrees' };

export type Labels = keyof typeof LABELS;

export interface ChordConfig extends ChordChoice {
  /** As it was in the key of the choice, so that a later ranking never changes a saved lesson. */
  shape?: HandShape;
  labels: Labels;
  stroke: Stroke;
  /** Whether swiping goes on past the best dozen. */
  all: boolean;
}

export const chordSchema = (shape: z.ZodMiniType<HandShape>, stroke: Stroke) =>
  z.object({
    ...chordChoiceShape,
    shape: z.optional(shape),
    labels: z._default(oneOf(LABELS), 'finger'),
    stroke: z._default(oneOf(STROKE_LABELS), stroke),
    all: z._default(z.boolean(), false),
  });

/** What a widget shows in a key. There is no voicing if the instrument cannot hold the chord. */
export function shownBy(instrument: Instrument, config: ChordConfig, key: Key) {
  const chord = chosenChord(config, key);
  const chosen = chosenChord(config, config.chosenIn ?? key);
  const voicing: Voicing | undefined = config.shape
    ? carryOver(voicingFrom(chosen, config.shape), chosen, chord)
    : voicingsOf(instrument, chord.symbol)[0];
  return { chord, voicing };
}

/** The voicings that swiping moves through, and this one's place among them: -1 for a user's own. */
export function placeOf({ instrument, name, id }: Voicing, all: boolean) {
  const ranked = voicingsOf(instrument, name);
  const index = ranked.findIndex(other => other.id === id);
  const offered =
    all || index >= BEST_COUNT ? ranked : ranked.slice(0, BEST_COUNT);
  return { offered, index, total: ranked.length };
}

export const withVoicing = (
  voicing: Voicing,
  key: Key,
): Partial<ChordConfig> => ({
  chord: voicing.name,
  chosenIn: key,
  shape: shapeOf(voicing),
});

/** Stores a user's shape under its plainest name, or the present one if that fits. One with no name goes by its bass. */
export function withOwnShape(
  shape: HandShape,
  chord: Chord,
  { key, accidentals }: Scene,
): Partial<ChordConfig> {
  const { notes } = voicingFrom(chord, shape);
  const names = nameChord(notes, accidentals, key);
  const keepsName = notes.length === 0 || names.includes(chord.symbol);
  const symbol = keepsName
    ? chord.symbol
    : (names[0] ?? nameInKey(Math.min(...notes), key, accidentals));
  return { chord: symbol, chosenIn: key, shape };
}
