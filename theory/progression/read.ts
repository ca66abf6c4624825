import { parseChord } from '../chords';
import { chordKey } from '../diatonic';
import { readNumeral } from '../roman';
import type { Chord, Key } from '../types';
import { linesOf, type Word } from './words';

export const MOST_CHORDS = 256;

export interface Entry extends Word {
  chord: Chord;
}

export interface Progression {
  /** With repeats written out. The chords of a bar share it equally. */
  bars: Entry[][];
  /** The words that are neither chord nor numeral. */
  unread: string[];
  /** Whether the text goes on past `MOST_CHORDS`. */
  tooLong: boolean;
}

export const readChord = (typed: string, key: Key) =>
  readNumeral(typed, chordKey(key)) ?? parseChord(typed);

const isBarLine = ({ typed }: Word) => typed.includes('|');

/** `C Am | F G | %` is three bars of two chords, and `I-vi-IV-V` four bars of one. */
export function readProgression(text: string, key: Key): Progression {
  const bars: Entry[][] = [];
  const unread: string[] = [];
  let bar: Entry[] = [];
  let repeatFrom = 0;
  let count = 0;

  function add(entries: Entry[]) {
    count += entries.length;
    if (entries.length > 0 && count <= MOST_CHORDS) {
      bars.push(entries);
    }
  }
  function endBar(line = '|') {
    add(bar);
    bar = [];
    if (line.startsWith(':')) {
      bars.slice(repeatFrom).forEach(add);
    }
    if (line.includes(':')) {
      repeatFrom = bars.length;
    }
  }
  function take(word: Word) {
    const chord = readChord(word.typed, key);
    if (chord) {
      bar.push({ ...word, chord });
    } else if (isBarLine(word)) {
      endBar(word.typed);
    } else if (word.typed === '/') {
      bar.push(...bar.slice(-1));
    } else if (word.typed === '%' && count + bar.length > 0) {
      endBar();
      bars.slice(-1).forEach(add);
    } else {
      unread.push(word.typed);
    }
  }

  for (const words of linesOf(text)) {
    const groups = words.some(isBarLine) ? [words] : words.map(word => [word]);
    for (const group of groups) {
      group.forEach(take);
      endBar();
    }
  }
  return { bars, unread, tooLong: count > MOST_CHORDS };
}
