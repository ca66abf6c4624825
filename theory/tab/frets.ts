import type { Mark } from './types';

const FRET = /1\d|2[0-4]|\d/g;
const PADDED = /^0[5-9]$/;
const WHOLE = /\d+/g;
const DIGIT = /\d/g;
/** How many frets a hand spans, low on the neck and from fret 10 up. */
const REACH = { low: 5, high: 7 };

const split = (run: Mark, pattern: RegExp): Mark[] =>
  [...run.text.matchAll(pattern)].map(match => ({
    string: run.string,
    column: run.column + match.index,
    text: match[0],
  }));

const fretsOf = (run: Mark) => run.text.match(FRET)?.map(Number) ?? [];

/** `12`, `1012` and `810` can hold two-digit frets. `35` cannot, and no hand would play `0230` so. */
function mayBeHigh(run: Mark) {
  const frets = [...new Set(fretsOf(run))];
  const [low, high] = [Math.min(...frets), Math.max(...frets)];
  return high > 9 && high - low <= REACH[low > 9 ? 'high' : 'low'];
}

/** Cuts a stave's runs of digits into frets, telling `12` from a 1 and a 2 by what is around it. */
export function splitFrets(runs: Mark[]): Mark[] {
  const long = runs.filter(run => run.text.length > 1);
  if (long.length === 0) {
    return runs;
  }
  const high = new Set(long.filter(mayBeHigh));
  const joins = (run: Mark) =>
    [...run.text.slice(1)].map((_, index) => run.column + index);
  const wide = new Set([...high].flatMap(joins));
  const isPadded = (run: Mark) => PADDED.test(run.text) && wide.has(run.column);
  const squashed = new Set(
    long.filter(run => !high.has(run) && !isPadded(run)).flatMap(joins),
  );
  const climbs = [...high].some(run => fretsOf(run).some(fret => fret < 20));
  const isHigh = (run: Mark) =>
    high.has(run) &&
    !joins(run).some(column => squashed.has(column)) &&
    (climbs || (squashed.size === 0 && run.text.length === 2));
  return runs.flatMap(run =>
    run.text.length === 1
      ? run
      : split(run, isPadded(run) ? WHOLE : isHigh(run) ? FRET : DIGIT),
  );
}
