import { commonest } from './commonest';
import type { Row } from './types';

/** How many hyphens an en and an em dash stand for: as typed, from a phone keyboard, a word processor or a blog. */
const DASH_WIDTHS = [
  [1, 1],
  [1, 2],
  [2, 2],
  [2, 3],
];

function raggedness(bodies: string[]) {
  const usual = commonest(bodies.map(body => body.length));
  return bodies.reduce((sum, body) => sum + Math.abs(body.length - usual), 0);
}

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

/** The rows' bodies in plain hyphens, read in whichever way lines them up best. */
export function align(rows: Row[]) {
  const margin = Math.min(...rows.map(row => row.label.length));
  const fromLabels = rows.map(row => row.body);
  const fromMargin = rows.map(
    row => '-'.repeat(row.label.length - margin) + row.body,
  );
  const readings = DASH_WIDTHS.flatMap(([en, em]) =>
    [fromLabels, fromMargin].map(bodies =>
      bodies.map(body =>
        body.replace(/–/g, '-'.repeat(en)).replace(/—/g, '-'.repeat(em)),
      ),
    ),
  );
  const costs = readings.map(raggedness);
  return evenBars(readings[costs.indexOf(Math.min(...costs))]);
}
