import { Interval, Note } from 'tonal';
import { cached } from './cached';
import type { Accidentals, Role, Tone } from './types';

const NAMES: Record<Accidentals, string[]> = {
  sharps: 'C C# D D# E F F# G G# A A# B'.split(' '),
  flats: 'C Db D Eb E F Gb G Ab A Bb B'.split(' '),
};
const ROLES: Partial<Record<number, Role>> = {
  1: 'root',
  3: 'third',
  5: 'fifth',
  7: 'seventh',
};
const SIGNS: Record<string, [shown: string, spoken: string]> = {
  '#': ['♯', 'sharp'],
  '##': ['𝄪', 'double sharp'],
  b: ['♭', 'flat'],
  bb: ['𝄫', 'double flat'],
};
const SIGN = /##?|bb?/g;

export const MIDDLE_C = 60;

/** Folds semitones into 0 to 11: `mod12(-1)` is 11, `mod12(61)` is 1. */
export const mod12 = (semitones: number) => ((semitones % 12) + 12) % 12;

/** `pitchClass('Cb')` is 11. */
export const pitchClass = cached((note: string) => Note.get(note).chroma);

/** `midiOf('Cb', 4)` is 59: the octave belongs to the letter. */
export const midiOf = (note: string, octave: number) =>
  Note.get(note + octave).height;

/** `octaveOf('Cb', 59)` is 4. */
export const octaveOf = (note: string, midi: number) =>
  (midi - midiOf(note, 0)) / 12;

/** `frequency(69)` is 440. */
export const frequency = (midi: number) => 440 * 2 ** ((midi - 69) / 12);

/** Names a pitch that has no context: `plainName(61, 'flats')` is `Db`. */
export const plainName = (pitch: number, accidentals: Accidentals) =>
  NAMES[accidentals][mod12(pitch)];

/** `toneOf('C', '3m')` is Eb, the `b3`. Intervals go by tonal's names. */
export const toneOf = cached((root: string, interval: string): Tone => {
  const { num, alt, semitones } = Interval.get(interval);
  const note = Note.transpose(root, interval);
  return {
    note,
    pitchClass: pitchClass(note),
    degree: (alt < 0 ? 'b' : '#').repeat(Math.abs(alt)) + num,
    semitones,
    role: ROLES[num] ?? 'other',
  };
});

/** Real signs for a note, degree, numeral or chord symbol, not for prose: `Bb7#9` is `B♭7♯9`. */
export const withSigns = (symbol: string) =>
  symbol.replace(SIGN, sign => SIGNS[sign][0]);

/** The same in words, for screen readers: `Bb7#9` is `B flat 7 sharp 9`. */
export const spoken = (symbol: string) =>
  symbol
    .replace(SIGN, sign => ` ${SIGNS[sign][1]} `)
    .replace(/ +/g, ' ')
    .trim();
