import { readable } from '../chartSpelling';
import { parseChord } from '../chords';
import { chordKey } from '../diatonic';
import { readNumeral } from '../roman';
import type { Chord, Key } from '../types';
import { linesOf, type Word } from './words';

export const MOST_CHORDS = 256;

const NO_CHORD = /^n\.?c\.?$/i;
const SAME_BEAT = /^[/.]$/;
const SAME_BAR = /^(%|𝄎|\.\/\.)$/u;
const TIMES = /^(?:[x×](\d\d?)|(\d\d?)[x×])$/i;
const ENDING = /^(?:([12])\.|N([12]))$/;

export interface Entry extends Word {
  /** Null for the silence of `N.C.` */
  chord: Chord | null;
  /** The `%` or `/` that stands for it here. */
  mark?: Word;
}

export interface Progression {
  /** With repeats written out. The chords of a bar share it equally. */
  bars: Entry[][];
  /** The words that are neither chord nor numeral. */
  unread: string[];
  /** Whether the text goes on past `MOST_CHORDS`. */
  tooLong: boolean;
}

export function readChord(typed: string, key: Key) {
  const numbered = readNumeral(typed, chordKey(key));
  return numbered ? readable(numbered, key) : parseChord(typed);
}

export const chordsIn = (entries: Entry[]) =>
  entries.flatMap(({ chord }) => chord ?? []);

export const isRepeatMark = (typed: string) =>
  SAME_BAR.test(typed) || TIMES.test(typed);

const isBarLine = ({ typed }: Word) => typed.includes('|');

const numberIn = (pattern: RegExp, typed: string) =>
  Number(pattern.exec(typed)?.slice(1).join(''));

/** `C Am | F G | %` is three bars of two chords, and `I-vi-IV-V` four bars of one. */
export function readProgression(text: string, key: Key): Progression {
  const bars: Entry[][] = [];
  const unread: string[] = [];
  let bar: Entry[] = [];
  /** The bars that `:|` plays again. They stop short of a first ending. */
  let repeat: { from: number; to?: number } = { from: 0 };
  /** Where the bars that `x3` counts begin, and how often they have been played. */
  let passage = { from: 0, played: 1 };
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
      passage = { from: bars.length, played: 2 };
      bars.slice(repeat.from, repeat.to).forEach(add);
    }
    if (line.includes(':')) {
      repeat = { from: bars.length };
    }
  }
  function play(times: number) {
    endBar();
    const again = bars.slice(passage.from);
    for (let played = passage.played; played < times; played++) {
      again.forEach(add);
    }
    passage = { from: bars.length, played: 1 };
  }
  function take(word: Word) {
    const { typed } = word;
    const chord = readChord(typed, key);
    const copy = (entry: Entry) => ({ ...entry, mark: word });
    if (chord || NO_CHORD.test(typed)) {
      if (passage.played > 1) {
        passage = { from: bars.length, played: 1 };
      }
      bar.push({ ...word, chord });
    } else if (isBarLine(word)) {
      endBar(typed);
    } else if (SAME_BEAT.test(typed)) {
      bar.push(...bar.slice(-1).map(copy));
    } else if (SAME_BAR.test(typed) && count + bar.length > 0) {
      endBar();
      add(bars.at(-1)?.map(copy) ?? []);
    } else if (TIMES.test(typed) && bars.length + bar.length > passage.from) {
      play(numberIn(TIMES, typed));
    } else if (numberIn(ENDING, typed) === 1) {
      repeat.to = bars.length;
    } else if (!ENDING.test(typed)) {
      unread.push(typed);
    }
  }

  for (const words of linesOf(text)) {
    passage = { from: bars.length, played: 1 };
    const groups = words.some(isBarLine) ? [words] : words.map(word => [word]);
    for (const group of groups) {
      group.forEach(take);
      endBar();
    }
  }
  return { bars, unread, tooLong: count > MOST_CHORDS };
}
