import { cached } from '../cached';
import { inHyphens } from './align';
import type { Reading } from './stave';
import type { Ending, Line } from './types';

/** A chord line and a blank may stand between the labels and their stave. */
const MOST_LINES_ABOVE = 3;
const ORDINALS = ['first', 'second', 'third', 'fourth'];
const NUMBER = `(?:[1-9](?:st|nd|rd|th)?|${ORDINALS.join('|')})`;
/** `1.`, `1, 2.`, `1-3.`, `2nd time`, `First ending`, `Ending 2`. */
const LABEL = new RegExp(
  `(ending #?)?(${NUMBER}(?:(?:\\.? ?(?:[-,&+]|and) ?|\\.)${NUMBER})*)(\\.? (?:ending|time))?`,
  'gi',
);
const COUNTED = new RegExp(`(-?) ?(${NUMBER})`, 'gi');

function passesIn(list: string) {
  const passes: number[] = [];
  for (const [, dash, word] of list.toLowerCase().matchAll(COUNTED)) {
    const last = ORDINALS.indexOf(word) + 1 || parseInt(word, 10);
    const first = dash ? passes[passes.length - 1] + 1 : last;
    for (let pass = first; pass <= last; pass++) {
      passes.push(pass);
    }
  }
  return passes;
}

/** The labels on a line that holds nothing else but their brackets. */
export const endingLabelsIn = cached((text: string) =>
  /[a-z\d]/i.test(text.replace(LABEL, ''))
    ? []
    : [...text.matchAll(LABEL)].flatMap(label => {
        const [{ length }, before, list, after] = label;
        const column = label.index;
        const worded = Boolean(before ?? after);
        // Bare numbers count beats or bars.
        const bracketed =
          /[-|[_─┌]/.test(text.charAt(column - 1)) ||
          /[.)_]/.test(text.charAt(column + length));
        return worded || bracketed
          ? { column, worded, passes: passesIn(list) }
          : [];
      }),
);

/** The endings that the lines of text before a stave put on its bars. */
export const endingsOver = (
  { bars, margin, dashes }: Reading,
  before: Line[],
): Ending[] =>
  before
    .slice(-MOST_LINES_ABOVE)
    .flatMap(line => endingLabelsIn(inHyphens(line.text, dashes)))
    .map(({ column, worded, passes }) => ({
      bar: bars.findIndex(({ to }) => to > column - margin + 1),
      worded,
      passes,
    }))
    .filter(({ bar }) => bar >= 0);
