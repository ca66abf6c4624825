import { parseChord } from '../chords';
import { numeralOf } from '../numerals';
import { followKey } from '../transpose';
import type { Chord, Key } from '../types';
import { readChord, readProgression, type Entry } from './read';

/** The same word if it still means the chord, and otherwise one of its kind. */
function reword(typed: string, chord: Chord, key: Key) {
  const words = parseChord(typed) ? [typed] : [typed, numeralOf(chord, key)];
  const means = (word: string) => readChord(word, key)?.symbol === chord.symbol;
  return words.find(means) ?? chord.symbol;
}

/** The text for another key, with its chords unchanged unless `change` is given. Its layout is kept. */
export function restate(
  text: string,
  from: Key,
  to: Key,
  change = (chord: Chord) => chord,
) {
  const entries = [...new Set(readProgression(text, from).bars.flat())];
  return entries.reduceRight(
    (so, { typed, at, chord }) =>
      so.slice(0, at) +
      reword(text.slice(at, at + typed.length), change(chord), to) +
      so.slice(at + typed.length),
    text,
  );
}

/** `C-Am | IV` in C major is `D-Bm | IV` in D major. */
export const transposeText = (text: string, from: Key, to: Key) =>
  restate(
    text,
    from,
    to,
    chord => parseChord(followKey(chord.symbol, from, to)) ?? chord,
  );

/** The text with one more bar. */
export function withBar(text: string, symbol: string) {
  const kept = text.trimEnd();
  const lastLine = kept.slice(kept.lastIndexOf('\n') + 1);
  const open = lastLine.includes('|') && !lastLine.endsWith('|');
  return `${kept}${open ? ' |' : ''} ${symbol}`.trimStart();
}

/** The text of these bars, less the chord at `index` of them all. */
export function withoutChord(bars: Entry[][], index: number) {
  let place = 0;
  const kept = bars
    .map(bar => bar.filter(() => place++ !== index).map(({ typed }) => typed))
    .filter(bar => bar.length > 0);
  return kept.some(bar => bar.length > 1)
    ? `| ${kept.map(bar => bar.join(' ')).join(' | ')} |`
    : kept.join(' ');
}
