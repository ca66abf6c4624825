import { midiAt, type Tuning } from '../neck';
import { splitFrets } from './frets';
import type { Bar, Mark, TabNote, TabStep } from './types';

/** Digits that are no pluck: where a bend or release goes (`8b10r8`, `7b(9)`, `7(9)`, `7b1/2`), and a count. */
const UNPLUCKED =
  /[br^]\(?(?:[13]\/[24]|\d?\.\d+)|[br]\(?(?:1\d|2[0-7]|\d)|[\d^]\(\d\d?\)|\(x\d\d?\)/gi;
const REPEAT_DOT = /[*:o•]/;
/** Semitones above the open string, for the natural harmonics that differ from their fret. */
const HARMONICS: Partial<Record<number, number>> = {
  3: 31,
  4: 28,
  5: 24,
  7: 19,
  9: 28,
};

/** One string of a stave, lined up with the others. */
export interface Course {
  string: number;
  text: string;
}

function digitRuns({ string, text }: Course): Mark[] {
  const plucked = text
    .replace(UNPLUCKED, target => target[0].padEnd(target.length))
    .replace(/-o(?=-)/gi, '-0');
  return [...plucked.matchAll(/\d+/g)].map(run => ({
    string,
    column: run.index,
    text: run[0],
  }));
}

function notesOf(courses: Course[], tuning: Tuning): TabNote[] {
  const texts = new Map(courses.map(({ string, text }) => [string, text]));
  return splitFrets(courses.flatMap(digitRuns)).map(mark => {
    const { string, column, text } = mark;
    const fret = Number(text);
    const harmonic = texts.get(string)?.[column - 1] === '<' && HARMONICS[fret];
    return {
      ...mark,
      fret,
      midi: midiAt({ string, fret: harmonic || fret }, tuning),
    };
  });
}

/** Frets sound together if they begin or end in one column. */
function stepsOf(notes: TabNote[]) {
  const steps: TabStep[] = [];
  for (const note of notes.sort((a, b) => a.column - b.column)) {
    const [from, to] = [note.column, note.column + note.text.length];
    const last = steps.at(-1);
    if (
      (last?.from === from || last?.to === to) &&
      last.notes.every(({ string }) => string !== note.string)
    ) {
      last.notes.push(note);
      last.to = Math.max(last.to, to);
    } else {
      steps.push({ from, to, notes: [note] });
    }
  }
  steps.forEach(step => step.notes.sort((a, b) => b.string - a.string));
  return steps;
}

/** Cuts a stave at the columns where most strings have a bar line. */
export function readBars(courses: Course[], tuning: Tuning): Bar[] {
  const length = Math.max(...courses.map(({ text }) => text.length));
  const columns = Array.from({ length }, (): Mark[] => []);
  for (const { string, text } of courses) {
    for (const sign of text.matchAll(/[^- ]/g)) {
      columns[sign.index].push({ string, column: sign.index, text: sign[0] });
    }
  }
  const outline = columns
    .map(marks =>
      marks.filter(({ text }) => '|:+'.includes(text)).length >
      courses.length / 2
        ? '|'
        : '-',
    )
    .join('');
  const notes = notesOf(courses, tuning);
  for (const note of notes) {
    for (const column of [note.column, note.column + note.text.length - 1]) {
      columns[column] = columns[column].filter(
        ({ string }) => string !== note.string,
      );
    }
  }
  const stepAt = new Map(stepsOf(notes).map(step => [step.from, step]));
  /** Dots stand just inside a bar, or on every string as part of its line. */
  const dotted = (edge: number, outward: number) =>
    courses.some(
      ({ text }) =>
        REPEAT_DOT.test(text.charAt(edge)) ||
        (text[edge + outward] === ':' && text[edge + 2 * outward] === '|'),
    );
  return [...outline.matchAll(/-+/g)]
    .map(({ index: from, 0: span }) => {
      const to = from + span.length;
      const isDot = ({ column, text }: Mark) =>
        (column === from || column === to - 1) && REPEAT_DOT.test(text);
      return {
        from,
        to,
        steps: [...span].flatMap((_, index) => stepAt.get(from + index) ?? []),
        signs: columns
          .slice(from, to)
          .flat()
          .filter(mark => !isDot(mark) && mark.text !== '|'),
        opensRepeat: dotted(from, -1),
        closesRepeat: dotted(to - 1, 1),
      };
    })
    .filter(
      bar => bar.to - bar.from > 2 || bar.steps.length + bar.signs.length > 0,
    );
}
