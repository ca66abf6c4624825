import { cached } from '../cached';
import { pitchClass, toneOf } from '../notes';
import type { Chord } from '../types';
import { splitName } from './dialects';
import { degreesOf, INTERVALS, qualityOf } from './formula';

export const CHORD_NAME_LIMIT = 48;

/** The same on every root, so it is read once. */
const readQuality = cached((words: string) => {
  const degrees = degreesOf(words);
  return degrees && degrees.length > 1
    ? { degrees, quality: qualityOf(degrees) }
    : undefined;
});

const read = cached((text: string): Chord | null => {
  const name = splitName(text);
  const formula = name && readQuality(name.quality);
  if (!formula) {
    return null;
  }
  const { degrees, quality } = formula;
  const { root } = name;
  const bass = pitchClass(name.bass) === pitchClass(root) ? root : name.bass;
  const symbol = root + quality + (bass === root ? '' : `/${bass}`);
  const tones = degrees.map(degree => toneOf(root, INTERVALS.get(degree)!));
  const notes = tones.map(tone => tone.note);
  return symbol.length > CHORD_NAME_LIMIT
    ? null
    : { symbol, root, quality, bass, notes, tones };
});

/** A chord name as people type it, or null: `parseChord('b♭-7').symbol` is `Bbm7`. */
export const parseChord = (text: string) =>
  text.length > CHORD_NAME_LIMIT ? null : read(text);
