import { keySignature } from './keys';
import { midiOf, octaveOf } from './notes';
import { scaleRun, scaleTones } from './scales';
import type { Key, Tone } from './types';

// A position counts lines and spaces from a staff's bottom line, 0, to its top line, 8.

export type Clef = 'treble' | 'bass';

export interface WrittenNote extends Tone {
  midi: number;
  position: number;
  /** Before the note, where the signature does not give it. An empty one is a natural. */
  sign?: string;
}

const LETTERS = 'CDEFGAB';
const MIDDLE_C_AT = { treble: -2, bass: 10 };

/** On the treble staff, for each of `LETTERS`. The bass staff has them a line lower. */
const SIGNS_AT = {
  sharps: [5, 6, 7, 8, 9, 3, 4],
  flats: [5, 6, 7, 1, 2, 3, 4],
};

/** A signature's signs from left to right. */
export function writeSignature({ root, scale }: Key, clef: Clef) {
  const { fifths, accidentals } = keySignature(root, scale);
  const positions = SIGNS_AT[fifths > 0 ? 'sharps' : 'flats'];
  return accidentals.map(note => ({
    sign: note.slice(1),
    position: positions[LETTERS.indexOf(note[0])] - (clef === 'bass' ? 2 : 0),
  }));
}

/** One rising octave as a single bar, so that a sign holds for its line until another cancels it. */
export function writeScale(key: Key, clef: Clef): WrittenNote[] {
  const { accidentals } = keySignature(key.root, key.scale);
  const tones = scaleTones(key);
  const bassOctave = 'CDE'.includes(key.root[0]) ? 3 : 2;
  const start = midiOf(key.root, clef === 'treble' ? 4 : bassOctave);
  const inForce = new Map<number, string>();
  return scaleRun(key, start).map((midi, index) => {
    const tone = tones[index % tones.length];
    const [letter] = tone.note;
    const octaves = octaveOf(tone.note, midi) - 4;
    const position = MIDDLE_C_AT[clef] + LETTERS.indexOf(letter) + 7 * octaves;
    const expected =
      inForce.get(position) ??
      accidentals.find(it => it[0] === letter) ??
      letter;
    inForce.set(position, tone.note);
    const sign = tone.note === expected ? undefined : tone.note.slice(1);
    return { ...tone, midi, position, sign };
  });
}
