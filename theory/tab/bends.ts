import type { Bend } from '../phrase';
import { plainly } from './rows';
import type { Columns, Turn } from './types';

const WHOLE_STEP = 2;
/** In frets. A number further off is no bend's target: `5(17)` is a tapped harmonic. */
const WIDEST = 6;
/** The most seconds that a bend takes to arrive. */
const GLIDE = 0.12;

const FRACTION = '(?:1[- ]?)?[¼½¾]|(?:1[- ])?[13]/[24]|\\d{0,2}\\.\\d+';
const OPENING = `(?:[([{+>]| (?=${FRACTION}))?`;
/** A sign and its amount, if it has one. `^` needs a bracket or a fraction, and no vowel follows, as in `ring`. */
const WRITTEN = `([ph]?b(?:end)?|r|\\^(?=\\(|${FRACTION}))(?:${OPENING}(${FRACTION}|1\\d|2[0-7]|\\d|full)|(?![aeiu]))`;

/** `b10`, `r8`, `b(9)` and `b1/2`, whose digits are no pluck. */
export const BEND_SIGNS = new RegExp(WRITTEN, 'gi');

/** The next sign, after whatever holds the note until then. `7(9)` has an amount and no sign. */
const TURN = new RegExp(`([-~= ()\\]}>]*)${WRITTEN}|\\((\\d\\d?)(?=\\))`, 'iy');

/** `1 1/2` and `1½` are 1.5. */
const valueOf = (amount: string) =>
  plainly(amount.replace(/[¼½¾]/, ' $&'))
    .split(/[- ]/)
    .reduce((sum, part) => {
      const [number, divisor = 1] = part.split('/').map(Number);
      return sum + number / divisor;
    }, 0);

/** Semitones over the fret, for an amount in steps (`7b1/2`, `7b1.5`, `7b1`) or as the fret to sound (`7b9`, `7b7.5`). */
function semitonesOf(sign: string, amount: string | undefined, fret: number) {
  if (!amount || /full/i.test(amount)) {
    return undefined;
  }
  const number = valueOf(amount);
  const inSteps =
    /[^\d.]/.test(amount) ||
    (amount.includes('.') && number < Math.max(fret, 1)) ||
    (sign.includes('b') && (number === 1 || (number === 2 && fret > 4)));
  const semitones = inSteps ? WHOLE_STEP * number : number - fret;
  // Only a release can go below the written fret.
  const lowest = sign === 'r' ? -WIDEST : 0;
  return Math.abs(semitones) <= WIDEST
    ? Math.max(lowest, semitones)
    : undefined;
}

/** Where a sign goes if it does not say. */
const USUAL: Partial<Record<string, number>> = { r: 0, hb: 1 };

/** The bends and releases that follow a fret on its string, from the column after it. */
export function turnsAfter(text: string, from: number, fret: number) {
  const turns: Turn[] = [];
  TURN.lastIndex = from;
  for (let match = TURN.exec(text); match; match = TURN.exec(text)) {
    const [, wait = '', written = '', amount, bracketed] = match;
    const sign = written.toLowerCase();
    const stated = semitonesOf(sign, amount ?? bracketed, fret);
    if (bracketed && !(stated && stated > 0)) {
      break;
    }
    turns.push({
      column: match.index + wait.length,
      semitones: stated ?? USUAL[sign] ?? WHOLE_STEP,
      beforePluck: sign === 'pb' && !wait,
    });
  }
  return turns;
}

/** A note's turns in time. Each arrives at its sign's column, and those after the note's end are not heard. */
export function bendOf(
  turns: Turn[],
  { from, to }: Columns,
  length: number,
): Bend {
  const perColumn = length / (to - from);
  let semitones = turns[0]?.beforePluck ? turns[0].semitones : 0;
  const bend = [{ at: 0, semitones }];
  for (const turn of turns) {
    if (turn.column < to && turn.semitones !== semitones) {
      const at = (turn.column - from) * perColumn;
      bend.push({ at: at - Math.min(GLIDE, perColumn), semitones });
      ({ semitones } = turn);
      bend.push({ at, semitones });
    }
  }
  return bend;
}
