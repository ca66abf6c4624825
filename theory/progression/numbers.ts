import { parseChord } from '../chords';
import { degreeOf, readNumeral, ROMAN } from '../roman';
import type { Chord, Key } from '../types';
import { DOUBTFUL_DASH, linesOf, numberLinesOf, type Word } from './words';

// Nashville numbers. They count as numerals do, but a chord is major unless it says otherwise.

const NUMBER = /^(##?|[b♭])?([1-7])(?![IViv])(.*)$/;
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const ANY_KEY = { root: 'C', scale: 'major' };

export const TIME_SIGNATURE = /^([2-7]\/4|[23]\/2|\d\d?\/8)$/;

/** The one time signature that is a common chord too. */
export const FIVE_OVER_FOUR = '5/4';

export const looksLikeNumber = (typed: string) => NUMBER.test(typed);

/** `57`, `2-7` and `1/4/5` could each be one chord or several. */
export const runsTogether = (typed: string) =>
  looksLikeNumber(typed) &&
  (/^\D*\d(\.?\d|\/\d.)|--/.test(typed) || DOUBTFUL_DASH.test(typed));

/** In C major, `6m` is Am, `5⁷` is G7 and `1/3` is C/E. Null if the word could mean anything else. */
export function readNumber(typed: string, key: Key) {
  const [, sign = '', degree, suffix] = NUMBER.exec(typed) ?? [];
  const isMetre = TIME_SIGNATURE.test(typed) && typed !== FIVE_OVER_FOUR;
  if (!degree || isMetre || runsTogether(typed) || suffix.includes('.')) {
    return null;
  }
  const quality = suffix.replace(/[⁰¹²³⁴-⁹]/g, it => `${RAISED.indexOf(it)}`);
  const numeral = sign.replace('♭', 'b') + ROMAN[Number(degree) - 1];
  return readNumeral(numeral + quality, key);
}

/** In a key of seven notes, and never open to doubt: Bb7 in C major is `♭7⁷`. */
export function writeNumber({ root, quality, bass }: Chord, key: Key) {
  const over = bass === root ? '' : `/${degreeOf(bass, '', key)}`;
  const degree = degreeOf(root, quality, key).replace('b', '♭');
  const suffix = quality.replace(/^\d+/, digits =>
    Array.from(digits, digit => RAISED[Number(digit)]).join(''),
  );
  const plain = degree + suffix + over;
  return TIME_SIGNATURE.test(plain) ? `${degree}maj${over}` : plain;
}

/** A number that is no chord name too, as `b7` is. */
export const isSureNumber = ({ typed }: Word) =>
  !!readNumber(typed, ANY_KEY) && !parseChord(typed);

const isSureName = ({ typed }: Word) =>
  !/^b\d/.test(typed) && !!(parseChord(typed) ?? readNumeral(typed, ANY_KEY));

/** A text's lines of words, and whether it is a chart in numbers. Beside a name or numeral, a number is more likely a count or a capo. */
export function chartOf(text: string) {
  const lines = linesOf(text);
  const numbers = lines.flat().some(isSureName) ? [] : numberLinesOf(text);
  const words = numbers.flat();
  const numbered = words.some(isSureNumber) && !words.some(isSureName);
  return { lines: numbered ? numbers : lines, numbered };
}
