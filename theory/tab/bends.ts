import type { Bend } from '../phrase';
import type { Columns, Turn } from './types';

const WHOLE_STEP = 2;
/** In frets. A number further off is no bend's target: `5(17)` is a tapped harmonic. */
const WIDEST = 6;
/** The most seconds that a bend takes to arrive. */
const GLIDE = 0.12;

/** What holds the note until then, the sign, and its amount if it has one. No vowel follows, as in `ring`. */
const TURN =
  /([-~= )>]*)([ph]?b(?:end)?|r|\^(?=[(¼½¾]|[13]\/[24]|\d?\.\d)|(?=\(\d))(?:\(?(1?[¼½¾]|[13]\/[24]|\d?\.\d+|1\d|2[0-7]|\d|full)|(?![aeiu]))/iy;

const DECIMALS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/** Semitones over the fret, for an amount in steps (`7b1/2`, `7b1.5`, `7b1`) or as the fret that is to sound. */
function semitonesOf(sign: string, written: string, fret: number) {
  const amount = written.replace(/[¼½¾]/, part => DECIMALS[part]);
  const [number, divisor = 1] = amount.split('/').map(Number);
  const inSteps =
    /[/.]/.test(amount) ||
    (sign.includes('b') && (number === 1 || (number === 2 && fret > 4)));
  const semitones = inSteps ? (WHOLE_STEP * number) / divisor : number - fret;
  return Math.abs(semitones) <= WIDEST ? semitones : undefined;
}

/** Where a sign goes if it does not say. */
const USUAL: Partial<Record<string, number>> = { r: 0, hb: 1 };

/** The bends and releases that follow a fret on its string, from the column after it. */
export function turnsAfter(text: string, from: number, fret: number) {
  const turns: Turn[] = [];
  TURN.lastIndex = from;
  for (let match = TURN.exec(text); match; match = TURN.exec(text)) {
    const [, wait, written, amount = 'full'] = match;
    const sign = written.toLowerCase();
    const stated = semitonesOf(sign, amount, fret);
    // Brackets alone are a bend only in `7(9)`. Further on they hold a ghost note.
    if (!sign && (wait || !stated || stated < 0)) {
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
