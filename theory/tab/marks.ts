import { midiAt, type Tuning } from '../neck';
import { BEND_SIGNS, turnsAfter } from './bends';
import { splitFrets } from './frets';
import type { Course, Mark, TabNote } from './types';

/** Bracketed digits that are no pluck: the pitch that a fret is brought to, as in `7(9)`, and a count. */
const ASIDES = /\d\(\d\d?\)|\(x\d\d?\)/gi;
/** Semitones above the open string, for the natural harmonics that differ from their fret. */
const HARMONICS: Partial<Record<number, number>> = {
  3: 31,
  4: 28,
  5: 24,
  7: 19,
  9: 28,
};

const masked = (sign: string) => sign[0].padEnd(sign.length, '~');

const isDigit = (character: string) => character >= '0' && character <= '9';

/** Tells the runs of digits that are plucked from the other characters on the strings. */
function scan(courses: Course[]) {
  const runs: Mark[] = [];
  const signs: Mark[] = [];
  for (const { string, text } of courses) {
    const plucked = text
      .replace(BEND_SIGNS, masked)
      .replace(ASIDES, masked)
      .replace(/-o(?=-)/gi, '-0');
    for (const { 0: found, index: column } of plucked.matchAll(/\d+|[^- |]/g)) {
      if (isDigit(found[0])) {
        runs.push({ string, column, text: found });
      } else {
        signs.push({ string, column, text: text[column] });
      }
    }
  }
  return { runs, signs };
}

const byColumn = (a: Mark, b: Mark) => a.column - b.column;

/** All that is written on a stave's strings, from left to right. */
export function marksOf(courses: Course[], tuning: Tuning) {
  const { runs, signs } = scan(courses);
  const notes = splitFrets(runs).map(({ string, column, text }): TabNote => {
    const written = courses[string - courses[0].string].text;
    const fret = Number(text);
    const harmonic = written[column - 1] === '<' && HARMONICS[fret];
    const midi = midiAt({ string, fret: harmonic || fret }, tuning);
    const turns = turnsAfter(written, column + text.length, fret);
    return { string, column, text, fret, midi, turns };
  });
  return { notes: notes.sort(byColumn), signs: signs.sort(byColumn) };
}
