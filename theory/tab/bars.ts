import type { Tuning } from '../neck';
import { marksOf } from './marks';
import { shareOut } from './shareOut';
import type { Bar, Columns, Course, Mark, TabNote, TabStep } from './types';

const BAR_LINE = /[|:+]/g;
const REPEAT_DOT = /[*:o•]/;

/** Frets sound together if they begin or end in one column. */
function stepsOf(notes: TabNote[]) {
  const steps: TabStep[] = [];
  for (const note of notes) {
    const from = note.column;
    const to = from + note.text.length;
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

/** The stretches between the columns where most strings have a bar line. A fret on a line opens the next bar. */
function spansOf(courses: Course[], steps: TabStep[]): Columns[] {
  const counts = new Map<number, number>();
  const ends = [Math.max(...courses.map(({ text }) => text.length))];
  const most = Math.floor(courses.length / 2) + 1;
  for (const { text } of courses) {
    for (const { index } of text.matchAll(BAR_LINE)) {
      counts.set(index, (counts.get(index) ?? 0) + 1);
      if (counts.get(index) === most) {
        ends.push(index);
      }
    }
  }
  const plucked = new Set(steps.map(step => step.from));
  const after = (end: number) => (plucked.has(end) ? end : end + 1);
  return ends
    .sort((a, b) => a - b)
    .map((to, index) => ({ from: index && after(ends[index - 1]), to }))
    .filter(({ from, to }) => from < to);
}

export function readBars(courses: Course[], tuning: Tuning): Bar[] {
  const marks = marksOf(courses, tuning);
  const allSteps = stepsOf(marks.notes);
  const spans = spansOf(courses, allSteps);
  const steps = shareOut(allSteps, step => step.from, spans);
  const signs = shareOut(marks.signs, sign => sign.column, spans);
  /** Dots stand just inside a bar, or on every string as part of its line. */
  const dotted = (edge: number, outward: number) =>
    courses.some(
      ({ text }) =>
        REPEAT_DOT.test(text.charAt(edge)) ||
        (text[edge + outward] === ':' && text[edge + 2 * outward] === '|'),
    );
  return spans
    .map(({ from, to }, index) => {
      const isDot = ({ column, text }: Mark) =>
        (column === from || column === to - 1) && REPEAT_DOT.test(text);
      const within = (column: number) => column >= from && column < to;
      return {
        from,
        to,
        steps: steps[index],
        signs: signs[index].filter(sign => within(sign.column) && !isDot(sign)),
        opensRepeat: dotted(from, -1),
        closesRepeat: dotted(to - 1, 1),
      };
    })
    .filter(
      bar => bar.to - bar.from > 2 || bar.steps.length + bar.signs.length > 0,
    );
}
