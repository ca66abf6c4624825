import { cached } from './cached';
import { parseChord } from './chords';
import { qualityOf } from './chords/formula';
import { parentKey, writable } from './keys';
import { mod12 } from './notes';
import { writeNumeral } from './roman';
import { scaleTones } from './scales';
import type { Chord, Key, Tone } from './types';

export interface DiatonicChord extends Chord {
  numeral: string;
}

const DEGREES = '1 b2 2 b3 3 4 b5 5 #5 6 b7 7'.split(' ');
const BLUES_STEPS = [0, 3, 4];

export const isBlues = (scale: string) => scale.endsWith('blues');

/** The key whose chords a scale uses: itself, or its parent if it has not seven notes. */
export const chordKey = (key: Key) =>
  scaleTones(key).length === 7 ? key : parentKey(key);

/** By sound, since the thirds of a rare scale can be spelled as no chord is. */
function symbolOf(stack: Tone[]) {
  const degrees = stack
    .map(tone => DEGREES[mod12(tone.pitchClass - stack[0].pitchClass)])
    .join(' ')
    .replace('b3 b5 6', 'b3 b5 bb7');
  return writable(stack[0].note) + qualityOf(degrees.split(' '));
}

/** Thirds stacked on each of the seven degrees of `chordKey`. */
export const stackedChords = cached(
  (root: string, scale: string, size: 3 | 4) => {
    const key = chordKey({ root, scale });
    return scaleTones(key).map((_, step, tones): DiatonicChord => {
      const stack = [0, 2, 4, 6].slice(0, size).map(n => tones[(step + n) % 7]);
      const chord = parseChord(symbolOf(stack))!;
      const notes = stack.map(({ note }) => note);
      return {
        ...chord,
        notes,
        numeral: writeNumeral(stack[0].note, chord.quality, key),
      };
    });
  },
);

/** The chords that a key offers: I ii iii IV V vi vii° in major, and I7 IV7 V7 in a blues. */
export function diatonicChords(root: string, scale: string, size: 3 | 4) {
  const chords = stackedChords(root, scale, size);
  if (!isBlues(scale)) {
    return chords;
  }
  return BLUES_STEPS.map((step): DiatonicChord => {
    const chord = parseChord(`${chords[step].root}7`)!;
    const key = chordKey({ root, scale });
    return { ...chord, numeral: writeNumeral(chord.root, '7', key) };
  });
}
