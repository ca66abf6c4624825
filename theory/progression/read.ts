import { readable } from '../chartSpelling';
import { parseChord } from '../chords';
import { chordKey } from '../diatonic';
import { readNumeral } from '../roman';
import type { Chord, Key } from '../types';
import { jumpSpan, signOf, type Places } from './jumps';
import { chartOf, FIVE_OVER_FOUR, readNumber } from './numbers';
import type { Word } from './words';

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
  /** Whether the chart is in Nashville numbers. */
  numbered: boolean;
  /** Whether the text goes on past `MOST_CHORDS`. */
  tooLong: boolean;
}

export function readChord(typed: string, key: Key, numbered: boolean) {
  const onDegree = (numbered ? readNumber : readNumeral)(typed, chordKey(key));
  if (onDegree) {
    return readable(onDegree, key);
  }
  return numbered ? null : parseChord(typed);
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
  const { lines, numbered } = chartOf(text);
  // Among numbers, `1.` is an ending only if something repeats.
  const hasEndings = !numbered || /:[|‖│]|𝄇/u.test(text);
  const bars: Entry[][] = [];
  const unread: string[] = [];
  let bar: Entry[] = [];
  /** The bars that `:|` plays again. They stop short of a first ending. */
  let repeat: { from: number; to?: number } = { from: 0 };
  /** Where the bars that `x3` counts begin, and how often they have been played. */
  let passage = { from: 0, played: 1 };
  const places: Places = {};
  const firstEndings: Entry[][] = [];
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
      firstEndings.push(...bars.slice(repeat.to ?? bars.length));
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
  /** After D.C. or D.S., nothing repeats and the last ending is taken. */
  function goBack(from: number, to: number) {
    endBar();
    bars
      .slice(from, to)
      .filter((it, index) => bars.indexOf(it) === from + index)
      .filter(it => !firstEndings.includes(it))
      .forEach(add);
    passage = { from: bars.length, played: 1 };
  }
  /** Endings, signs and jumps. Any other word is unread. */
  function follow(typed: string) {
    const end = bars.length + Math.sign(bar.length);
    const sign = signOf(typed);
    const span = jumpSpan(typed, places, end);
    if (sign) {
      places[sign] = sign === 'segno' ? bars.length : end;
    } else if (span) {
      goBack(span.from, span.to);
    } else if (!hasEndings || !ENDING.test(typed)) {
      unread.push(typed);
    } else if (numberIn(ENDING, typed) === 1) {
      repeat.to = bars.length;
    }
  }
  function take(word: Word) {
    const { typed } = word;
    const isMetre = typed === FIVE_OVER_FOUR && count + bar.length === 0;
    const chord = isMetre ? null : readChord(typed, key, numbered);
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
    } else {
      follow(typed);
    }
  }

  for (const words of lines) {
    passage = { from: bars.length, played: 1 };
    const groups = words.some(isBarLine) ? [words] : words.map(word => [word]);
    for (const group of groups) {
      group.forEach(take);
      endBar();
    }
  }
  return { bars, unread, numbered, tooLong: count > MOST_CHORDS };
}
