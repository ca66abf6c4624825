import { align } from './align';
import { readBars } from './bars';
import { createMemory } from './memory';
import { strangeSignIn } from './rows';
import { shifted, type Setup } from './setup';
import { stringingOf } from './strings';
import type { Row, Stave } from './types';

/** What some rows say, wherever in a tab they stand. */
export interface Reading extends Pick<
  Stave,
  'names' | 'margin' | 'bars' | 'remark'
> {
  /** How many hyphens an en and an em dash stand for. */
  dashes: number[];
  /** `row` counts from the first row as written. */
  faults: { row: number; cause: string }[];
}

function causeOf({ body }: Row, adrift: boolean) {
  const sign = strangeSignIn(body);
  return sign
    ? `“${sign}” is not a tab sign, so it is not played.`
    : adrift &&
        'its length differs from the other strings, so its notes may be out of step.';
}

function read(written: Row[], setup: Setup): Reading | undefined {
  const stringing = stringingOf(written, setup.tuning);
  if (!stringing) {
    return undefined;
  }
  const { rows, first, names, tuning } = stringing;
  const { aligned, dashes } = align(rows);
  const courses = aligned.map(({ text }, index) => ({
    text,
    string: first + index,
  }));
  return {
    names,
    dashes,
    margin: Math.min(...rows.map(row => row.label.length)),
    bars: readBars(courses, shifted(tuning, setup.capo)),
    remark: [...new Set(rows.flatMap(row => row.remark || []))].join(' '),
    faults: rows.flatMap((row, index) => {
      const cause = causeOf(row, aligned[index].adrift);
      return cause
        ? { row: written.findIndex(it => it.number === row.number), cause }
        : [];
    }),
  };
}

const recall = createMemory<Reading | undefined>();

/** Nothing, if the rows make no stave. Staves that are written alike share one reading, so an edit costs only its own. */
export function readStave(rows: Row[], setup: Setup) {
  const source = [setup.capo, setup.tuning, ...rows.map(row => row.text)];
  return recall(source.join('\n'), () => read(rows, setup));
}
