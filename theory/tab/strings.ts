import { STANDARD_TUNING, STRINGS, TUNINGS, type Tuning } from '../neck';
import { mod12, pitchClass, plainName } from '../notes';
import { runUpward, tuningOf } from './setup';
import type { Row } from './types';

/** Digits before six rows that are string numbers or octaves, and no frets. */
const NUMBERINGS = ['123456', '654321', '433322'];

/** Which string each row is. */
interface Stringing {
  /** From the thinnest string down. */
  rows: Row[];
  /** The string of the first row. */
  first: number;
  tuning: Tuning;
  /** Of all six strings, from string 1. */
  names: string[];
}

const reversed = <T>(items: readonly T[]) => [...items].reverse();

const namesOf = (tuning: Tuning) =>
  reversed(tuning).map(open =>
    plainName(open, mod12(tuning[5]) === pitchClass('Eb') ? 'flats' : 'sharps'),
  );

function allSix(written: Row[], stated: Tuning): Stringing | undefined {
  const numbering = written
    .map(row => /^[^-–—|\d]*(\d)/.exec(row.label + row.body)?.[1])
    .join('');
  const labels = written.flatMap(row => row.name ?? []);
  const named = labels.length === written.length;
  const upward = named ? runUpward(labels) : numbering === STRINGS.join('');
  const rows = (upward ? reversed(written) : written).map(row => {
    const unread = NUMBERINGS.includes(numbering) && !/\d/.test(row.label);
    const [number = ''] = (unread && /^\(?\d[).:]? */.exec(row.body)) || [];
    return {
      ...row,
      label: row.label + number,
      body: row.body.slice(number.length),
    };
  });
  const names = upward ? reversed(labels) : labels;
  const tuning = named ? tuningOf(reversed(names)) : STANDARD_TUNING;
  // Writers keep the usual labels under a line that retunes the guitar.
  if (tuning.join() === STANDARD_TUNING.join()) {
    return { rows, first: 1, tuning: stated, names: namesOf(stated) };
  }
  return new Set(tuning).size > 3
    ? { rows, first: 1, tuning, names }
    : undefined;
}

/** A lick on a few neighbouring strings, which their names place. */
function someOf(written: Row[], stated: Tuning): Stringing | undefined {
  if (!written.every(({ body }) => /--|[–—]|^\|.*-/.test(body))) {
    return undefined;
  }
  // Alone, a small e is string 1 and a capital string 6.
  const firsts = written[0].label.includes('e') ? reversed(STRINGS) : STRINGS;
  return [stated, TUNINGS.dropD.notes]
    .flatMap(tuning =>
      [written, reversed(written)].flatMap(rows =>
        firsts.map(first => ({ rows, first, tuning, names: namesOf(tuning) })),
      ),
    )
    .find(({ rows, first, names }) =>
      rows.every(({ name }, index) => {
        const open = names[first - 1 + index];
        return name && open && pitchClass(name) === pitchClass(open);
      }),
    );
}

export const stringingOf = (rows: Row[], stated: Tuning) =>
  rows.length === STRINGS.length ? allSix(rows, stated) : someOf(rows, stated);
