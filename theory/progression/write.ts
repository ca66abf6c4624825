import { inStep } from '../chartSpelling';
import { parseChord } from '../chords';
import { chordKey } from '../diatonic';
import { pitchClass } from '../notes';
import { numeralOf } from '../numerals';
import { followKey } from '../transpose';
import type { Chord, Key } from '../types';
import { chartOf, isSureNumber, writeNumber } from './numbers';
import { chordsIn, readChord, readProgression, type Entry } from './read';
import { keptApart, type Word } from './words';

const SEPARATOR_AFTER = /^ *(?:[,;→]|[-–—]+>?)? *(?=[\w#♭♯%[(])/;
const SEPARATOR_BEFORE = /(?:[-–—]{1,2}>?|(?: [-–—]{1,2}>?| ?[,;→])? ?)$/;

const around = (text: string, { at, typed }: Word) => [
  text.slice(0, at),
  text.slice(at + typed.length),
];

const soundOf = (chord: Chord | null) =>
  chord &&
  [pitchClass(chord.root), chord.quality, pitchClass(chord.bass)].join();

/** The same word if it still means the chord, and otherwise one of its kind. */
function reword(typed: string, chord: Chord, key: Key, numbered: boolean) {
  const means = (it: string) =>
    soundOf(readChord(it, key, numbered)) === soundOf(chord);
  if (numbered) {
    return means(typed) ? typed : writeNumber(chord, chordKey(key));
  }
  const named = parseChord(typed);
  if (named) {
    return named.symbol === chord.symbol ? typed : chord.symbol;
  }
  return [typed, numeralOf(chord, key)].find(means) ?? chord.symbol;
}

/** The text for another key, with its chords unchanged unless `change` is given. Its layout is kept. */
export function restate(
  text: string,
  from: Key,
  to: Key,
  change = (chords: Chord[]) => chords,
) {
  const { bars, numbered } = readProgression(text, from);
  const written = [...new Set(bars.flat())].filter(
    ({ chord, mark }) => chord && !mark,
  );
  const chords = change(chordsIn(written));
  const edited = written.reduceRight((so, word, index) => {
    const typed = reword(word.typed, chords[index], to, numbered);
    return typed === word.typed ? so : around(so, word).join(typed);
  }, text);
  return numbered ? keptApart(edited, text) : edited;
}

/** `C-Am | IV` in C major is `D-Bm | IV` in D major. */
export function transposeText(text: string, from: Key, to: Key) {
  const follow = (chord: Chord) =>
    parseChord(followKey(chord.symbol, from, to)) ?? chord;
  return from.root === to.root && from.scale === to.scale
    ? text
    : restate(text, from, to, chords => inStep(chords.map(follow), to));
}

/** The text with one more bar, as a number in a chart of numbers. */
export function withBar(text: string, chord: Chord, key: Key) {
  const symbol = chartOf(text).numbered
    ? writeNumber(chord, chordKey(key))
    : chord.symbol;
  const kept = text.trimEnd();
  const lastLine = kept.slice(kept.lastIndexOf('\n') + 1);
  const open = lastLine.includes('|') && !lastLine.endsWith('|');
  const joined = `${kept}${open ? ' |' : ''} ${symbol}`.trimStart();
  // After a heading it could be taken for that heading's number or letter.
  const isRead = readProgression(joined, key)
    .bars.flat()
    .some(it => it.chord && it.at === joined.length - symbol.length);
  return isRead ? joined : `${kept}\n${symbol}`;
}

/** A word goes with its brackets and one separator, or with the line of a bar that it leaves empty. */
function erase(text: string, word: Word) {
  let [before, after] = around(text, word);
  if (/[[(]$/.test(before) && /^[\])]/.test(after)) {
    [before, after] = [before.slice(0, -1), after.slice(1)];
  }
  const emptiesBar = /\|:? ?$/.test(before) && /^ *\|(?![|:])/.test(after);
  const trailing = emptiesBar ? /^ *\| ?/ : SEPARATOR_AFTER;
  return trailing.test(after)
    ? before + after.replace(trailing, '')
    : before.replace(SEPARATOR_BEFORE, '') + after;
}

/** Puts chords by name in the place of a word. */
function writeOut(text: string, word: Word, entries: Entry[]) {
  const [before, after] = around(text, word);
  const names = entries.map(({ typed }) => typed).join(' ');
  return names
    ? before.replace(/\S$/, '$& ') + names + after.replace(/^\S/, ' $&')
    : erase(text, word);
}

/** Without another number beside it `b7` would be B7, so it takes a real flat. */
const withRealFlats = (text: string) =>
  text.replace(/(^|[^\w/])b(?=[1-7])/g, '$1♭');

/** The text less one entry of its bars. A `%` or `/` that copied it is written out, and all else stays as typed. */
export function withoutChord(text: string, bars: Entry[][], gone: Entry) {
  const entries = [...new Set(bars.flat())];
  const standingFor = (mark?: Word) =>
    entries.filter(it => mark && it.mark === mark && it !== gone);
  const copy = entries
    .slice(entries.indexOf(gone) + 1)
    .find(({ at }) => at === gone.at)?.mark;
  const kept = copy ? writeOut(text, copy, standingFor(copy)) : text;
  const edited = writeOut(kept, gone.mark ?? gone, standingFor(gone.mark));
  if (entries.some(it => it !== gone && isSureNumber(it))) {
    return keptApart(edited, text);
  }
  return isSureNumber(gone) ? withRealFlats(edited) : edited;
}
