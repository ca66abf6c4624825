import * as z from 'zod/mini';
import {
  chordRefusal,
  chordRoots,
  parseChord,
  QUALITIES,
} from '../theory/chords';
import { diatonicChords } from '../theory/diatonic';
import { keyName } from '../theory/keys';
import { withSigns } from '../theory/notes';
import { followKey } from '../theory/transpose';
import type { Chord, Key } from '../theory/types';
import type { Field, Scene } from './kind';
import { keySchema } from './schemas';

/** A chord and the key that it was chosen in. Without one, a widget shows its key's tonic chord. */
export interface ChordChoice {
  chord?: string;
  chosenIn?: Key;
}

/** To spread into a widget's `z.object`. */
export const chordChoiceShape = {
  chord: z.optional(
    z.string().check(z.refine(text => parseChord(text) !== null)),
  ),
  chosenIn: z.optional(keySchema),
};

/** The chord to show in a key. Other keys are derived, so going back restores the choice exactly. */
export function chosenChord({ chord, chosenIn }: ChordChoice, key: Key): Chord {
  const followed = chord && parseChord(followKey(chord, chosenIn ?? key, key));
  return followed || diatonicChords(key.root, key.scale, 3)[0];
}

function qualityOptions({ root, quality }: Chord) {
  const listed = QUALITIES.map(({ symbol, name }) => ({
    value: symbol,
    label: `${withSigns(root + symbol)} · ${name}`,
  }));
  return listed.some(({ value }) => value === quality)
    ? listed
    : [{ value: quality, label: withSigns(root + quality) }, ...listed];
}

/** The fields that choose a chord. `alongWith` gives whatever else changes with it. */
export function chordFields<Config extends ChordChoice>(
  config: Config,
  { key, accidentals }: Scene,
  alongWith?: (chord: Chord) => Partial<Config>,
): Field<Config>[] {
  const shown = chosenChord(config, key);
  const choose = (name: string) => {
    const chord = parseChord(name) ?? shown;
    return {
      chord: chord.symbol,
      chosenIn: key,
      ...alongWith?.(chord),
    } as Partial<Config>;
  };
  return [
    {
      kind: 'actions',
      label: `Chords in ${keyName(key)}`,
      options: diatonicChords(key.root, key.scale, 3).map(({ symbol }) => ({
        value: [{ type: 'configure', patch: choose(symbol) }],
        label: withSigns(symbol),
      })),
    },
    {
      kind: 'text',
      format: 'line',
      label: 'Chord name',
      placeholder: 'Am7, D/F#, Bb13…',
      value: shown.symbol,
      refusal: chordRefusal,
      patch: choose,
    },
    {
      kind: 'note',
      label: 'Chord root',
      names: chordRoots(shown.quality, accidentals, key),
      value: shown.root,
      patch: root => choose(root + shown.quality),
    },
    {
      kind: 'choice',
      label: 'Chord quality',
      options: qualityOptions(shown),
      value: shown.quality,
      patch: quality => choose(shown.root + quality),
    },
  ];
}
