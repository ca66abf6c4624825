import { STRINGS } from '../neck';
import { commonest } from './commonest';
import { endingLabelsIn } from './endings';
import { readRow } from './rows';
import type { Line, Row } from './types';

/** A line of text, or the rows of one stave. */
export type Section = Line | Row[];

type Rows = (Row | undefined)[];

/** One letter a line, so that patterns can find the staves: `r` a row, `_` blank, `t` text. */
const outlineOf = (lines: Line[], rows: Rows) =>
  lines
    .map(({ text }, index) => (rows[index] ? 'r' : text ? 't' : '_'))
    .join('');

/** Leaves out the underlines and brackets that touch a stave: they are unnamed, and unlike its strings. */
function withoutStrays(run: Row[]): Rows {
  const named = run.filter(row => row.name).length > run.length / 2;
  const barred =
    run.filter(row => row.body.includes('|')).length > run.length / 2;
  const width = commonest(run.map(row => row.body.length));
  const fits = ({ body }: Row) =>
    !named &&
    (run.length < STRINGS.length ||
      (body.includes('|') === barred && Math.abs(body.length - width) < 3));
  const isEndings = (row: Row) =>
    row === run[0] &&
    /\d\./.test(row.text) &&
    endingLabelsIn(row.text).length > 0;
  return run.map(row =>
    row.name || (fits(row) && !isEndings(row)) ? row : undefined,
  );
}

/** A paste may put blank lines inside a stave, or none between two. */
function stavesIn(run: Row[]): Row[][] {
  const names = run.map(row => row.name ?? '').join('');
  const indices = run.map((_, index) => index);
  const afterBlanks = indices.filter(
    index => run[index].number - 1 !== run[index - 1]?.number,
  );
  const whole =
    run.length % STRINGS.length === 0 &&
    ([1, STRINGS.length].includes(afterBlanks.length) ||
      /^(?:EBGDA[ED])?$/.test(names));
  const starts = whole
    ? indices.filter(index => index % STRINGS.length === 0)
    : afterBlanks;
  return starts.map((start, index) => run.slice(start, starts[index + 1]));
}

export function sectionsOf(lines: Line[]): Section[] {
  const rows = lines.map(readRow);
  const rowsIn = (match: RegExpExecArray) =>
    rows
      .slice(match.index, match.index + match[0].length)
      .flatMap(row => row ?? []);
  for (const run of outlineOf(lines, rows).matchAll(/r+/g)) {
    if (run[0].length % STRINGS.length) {
      withoutStrays(rowsIn(run)).forEach((row, index) => {
        rows[run.index + index] = row;
      });
    }
  }
  return [
    ...outlineOf(lines, rows).matchAll(/r(?:_?r){5}(?!r)|r+|t|_+/g),
  ].flatMap<Section>(match =>
    rows[match.index] ? stavesIn(rowsIn(match)) : lines[match.index],
  );
}
