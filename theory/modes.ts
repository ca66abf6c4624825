import { keySignature, noteAtFifths } from './keys';
import { MODES } from './scales';
import type { Key } from './types';

export interface Mode extends Key {
  /** The degree of the major scale that it starts on, from 0. */
  step: number;
  /** The degree that sets it apart from its neighbours. */
  colour: string;
  mood: string;
}

const CHARACTERS: Record<string, Omit<Mode, keyof Key>> = {
  ionian: { step: 0, colour: '7', mood: 'bright, settled' },
  dorian: { step: 1, colour: '6', mood: 'minor, but hopeful' },
  phrygian: { step: 2, colour: 'b2', mood: 'dark, Spanish' },
  lydian: { step: 3, colour: '#4', mood: 'dreamy, floating' },
  mixolydian: { step: 4, colour: 'b7', mood: 'major, but bluesy' },
  aeolian: { step: 5, colour: 'b6', mood: 'sad, settled' },
  locrian: { step: 6, colour: 'b5', mood: 'tense, unresolved' },
};

/** The seven modes from bright to dark: all on the key's root, or all with the notes of its signature. */
export function modesOf(key: Key, sharing: 'root' | 'notes'): Mode[] {
  const { fifths } = keySignature(key.root, key.scale);
  return MODES.map((scale, index) => ({
    root: sharing === 'root' ? key.root : noteAtFifths(fifths - 1 + index),
    scale,
    ...CHARACTERS[scale],
  }));
}
