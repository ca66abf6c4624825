import { cached } from '../cached';
import type { Line, Row } from './types';

const LETTERS: Partial<Record<string, string>> = {
  do: 'C',
  re: 'D',
  mi: 'E',
  fa: 'F',
  sol: 'G',
  la: 'A',
  si: 'B',
  h: 'B',
};
const NAME = /(?:^|[^a-z])(sol|do|re|mi|fa|la|si|[a-h])([#b]?)(?![a-z])/i;
/** Before a bar line, any few words are a label: `high e|`, `1st (E4) |`. */
const LABEL_AT_BAR =
  /^[ >]*(?=[^-–—| >])(?![\dxhpbr/\\~]{2,}\||[\dx]\|)[^-–—|]{1,14}(?=\|)/;
/** Without one, only a note is: `e`, `F#:`, `(B)`, `1 e`, `E2 `. */
const BARE_LABEL =
  /^[ >]*(?:(?:high |low |[1-6][ .)]+|[1-6](?=[ac-g]|b[ :]))?[([]?(?:sol|do|re|mi|fa|la|si|[a-h])[#b]?(?:'|\d(?=[ :]))?[)\]]? *[:.[]? *)?/i;
const NO_NOTATION = /[^-–—|\d hpbrstvxo/\\~^*•.,':()<>[\]{}=_+¼½¾]{1,12}/i;
const TECHNIQUES = /let ring|full|hold|bend|slide|tap|harm|[anp]\.?h|p\.?m/gi;
const TRAILING_COUNT = /[([]?[x×]\d{1,2}[)\]]?$/i;
const TAB_STOP = 8;

/** The markup that tab sites, ChordPro and chats put around tab. */
const WRAPPERS =
  /\[\/?(?:tab|ch)\]|\{(?:sot|eot|(?:start|end)_of_tab)\}|^```\w*/gim;

const expandTabs = (text: string) =>
  text
    .split('\t')
    .reduce(
      (left, right) =>
        left + ' '.repeat(TAB_STOP - (left.length % TAB_STOP)) + right,
    );

export const linesOf = (text: string): Line[] =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\uFEFF\u200B\u00AD]/g, '')
    .replace(WRAPPERS, '')
    .replace(/[^\S\n\t ]/g, ' ')
    .split('\n')
    .map((line, index) => ({
      number: index + 1,
      text: (line.includes('\t') ? expandTabs(line) : line).trimEnd(),
    }));

/** Look-alikes as the characters they stand for. Long dashes stay, since their width is still open. */
export const plainly = (text: string) =>
  /[^ -~]/.test(text)
    ? text
        .normalize('NFKC')
        .replace(/[‐‒−─━]/g, '-')
        .replace(/―/g, '—')
        .replace(/[│┃¦‖├┤┼]/g, '|')
        .replace(/♯/g, '#')
        .replace(/♭/g, 'b')
        .replace(/⁄/g, '/')
    : text;

function nameIn(label: string) {
  const [, letter, sign] = NAME.exec(label.toLowerCase()) ?? [];
  return letter && (LETTERS[letter] ?? letter.toUpperCase()) + sign;
}

/** The string itself, without a remark after its closing bar line or last dash. */
function bodyOf(rest: string) {
  const barred = rest.slice(0, rest.lastIndexOf('|') + 1);
  const tail = rest.slice(barred.length);
  const closed = /[-–—]/.test(barred) && !/^(?:\S*[-–—]|\d+$)/.test(tail);
  const [open] = /^\S*(?:[ \d]*[-–—]\S*)*/.exec(closed ? '' : tail) ?? [''];
  return barred + open.replace(TRAILING_COUNT, '');
}

const partsOf = cached((written: string) => {
  // A fraction stays one column wide, or the notes after it would slip.
  const text = written
    .replace(/[^¼½¾]+/g, plainly)
    .replace(/(^ *[a-gA-G]? ?|[-\d])[I!l](?=[-\d]|$)/g, '$1|');
  const [label] = LABEL_AT_BAR.exec(text) ?? BARE_LABEL.exec(text) ?? [''];
  const name = nameIn(label);
  const body = bodyOf(text.slice(label.length));
  const dashes = body.replace(/[^-–—]/g, '').length;
  const isRow =
    (name && body.startsWith('|') && (dashes > 0 || !label.endsWith(' '))) ||
    ((dashes > 0 || /^\d{7}/.test(body)) && !NO_NOTATION.test(body)) ||
    (dashes > body.length / 3 && !NO_NOTATION.test(body.slice(0, 3)));
  const remark = text.slice(label.length + body.length).trim();
  return isRow ? { label, name, body, remark } : undefined;
});

/** Reads a line as one string of a stave, if it could be one. Its neighbours decide whether it is. */
export function readRow(line: Line): Row | undefined {
  const parts = partsOf(line.text);
  return parts && { number: line.number, text: line.text, ...parts };
}

/** The first characters on a string that mean nothing in tab. */
export const strangeSignIn = (body: string) =>
  NO_NOTATION.exec(body.replace(TECHNIQUES, ''))?.[0];
