import { commonest } from './commonest';
import type { Row } from './types';

/** How many hyphens an en and an em dash stand for: as typed, from a phone keyboard, a word processor or a blog. */
const DASH_WIDTHS = [
  [1, 1],
  [1, 2],
  [2, 2],
  [2, 3],
];

/** Past this many columns, a string's notes cannot be trusted to line up with the others'. */
const SMALL_SLIP = 3;

/** How far each line's length is from the usual one. */
function slipsOf(bodies: string[]) {
  const usual = commonest(bodies.map(body => body.length));
  return bodies.map(body => Math.abs(body.length - usual));
}

const raggedness = (bodies: string[]) =>
  slipsOf(bodies).reduce((sum, slip) => sum + slip);

/** Pads each bar to its longest string, so that a slip in one bar does not shift the next. */
function evenBars(bodies: string[]) {
  const bars = bodies.map(body => body.replace(/\|$/, '').split('|'));
  if (bars.some(row => row.length !== bars[0].length)) {
    return bodies;
  }
  const widths = bars[0].map((_, index) =>
    Math.max(...bars.map(row => row[index].length)),
  );
  return bars.map(row =>
    row.map((bar, index) => `${bar.padEnd(widths[index], '-')}|`).join(''),
  );
}

export const inHyphens = (text: string, [en, em]: number[]) =>
  text.replace(/[–—]/g, dash => '-'.repeat(dash === '–' ? en : em));

/** The rows' bodies in plain hyphens, read in whichever way lines them up best. */
function bestReading(rows: Row[]) {
  const reading = (written: string[], dashes: number[]) => ({
    dashes,
    bodies: written.map(body => inHyphens(body, dashes)),
  });
  const fromLabels = rows.map(row => row.body);
  const [{ length }] = fromLabels;
  if (fromLabels.every(body => body.length === length)) {
    return reading(fromLabels, DASH_WIDTHS[0]);
  }
  const margin = Math.min(...rows.map(row => row.label.length));
  const fromMargin = rows.map(
    row => '-'.repeat(row.label.length - margin) + row.body,
  );
  const readings = DASH_WIDTHS.flatMap(dashes =>
    [fromLabels, fromMargin].map(bodies => reading(bodies, dashes)),
  );
  const costs = readings.map(({ bodies }) => raggedness(bodies));
  return readings[costs.indexOf(Math.min(...costs))];
}

/** Each row's text, lined up with the others, and whether it is too far out to be trusted. */
export function align(rows: Row[]) {
  const { bodies: best, dashes } = bestReading(rows);
  const slips = slipsOf(best);
  const shared = best.filter(body => /\d/.test(body)).length > 1;
  const aligned = evenBars(best).map((text, index) => ({
    text,
    adrift:
      shared &&
      slips[index] > SMALL_SLIP &&
      best[index].endsWith('|') &&
      /\d/.test(text),
  }));
  return { aligned, dashes };
}
