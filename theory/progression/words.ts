export interface Word {
  typed: string;
  /** Where it begins in the text. */
  at: number;
}

const HEADING =
  /\b(intro|verse|pre-?chorus|chorus|refrain|bridge|solo|interlude|outro|coda|head|turnaround|tag|vamp)( ?\d+)?\b/gi;

/** `[A]`, `A:` or `*A` at the start of a line, unless the next chord is in brackets too. */
const REHEARSAL_LETTER =
  /^ {0,8}(\[[A-D][1-3]?\](?=[^\w[]{0,20}\w)|[A-D][1-3]?:(?!\|)|\*[A-D]\b(?!\S*\*))/gm;

/** Other labels whose letter is no chord. */
const LETTER_LABEL =
  /\b((section|part) [a-d]|[a-d] (section|part)|key( of|:) ?[a-g][#b]?( ?m[a-z]*)?)(?![\w#])/gi;

/** Each keeps the text's length. */
const SIGNS: [pattern: RegExp, replacement: string][] = [
  [/[‐-―−]/g, '-'],
  [/♯/g, '#'],
  [/♭/g, 'b'],
  [/[‖│]/g, '|'],
  [/𝄆/gu, '|:'],
  [/𝄇/gu, ':|'],
];

/** A dash before a root or numeral, but not the one in `D-7`, `C-add9`, `B-flat` or `C-b5`. */
const SEPARATING_DASH =
  /--+|-(?=[>A-HIV#])|-(?!add|alt|aug|dim|dom|flat|b[569])(?=[a-hiv])/g;

const BAR_LINE = /:?\|+:?/.source;
const LETTER = /[^\s|,;:%>→·•()[\]]/.source;
const BRACKETS = /\([^()|\nA-H]{0,20}\)/.source;
const INNER_SPACE =
  / (?=[Mm]aj|[Mm]in|[Dd]im|[Aa]ug|sus|add|alt|[Ff]lat|[Ss]harp|7\b)/.source;
/** The b9 of `C7 (b9)` is no chord of B. */
const BEFORE_ALTERATION = / (?=\(?[#b](?:5|9|11|13))(?<=[A-G][^\s|]{0,12}\d )/
  .source;
const WORD = new RegExp(
  `\n|%|${BAR_LINE}|${LETTER}(?:${LETTER}|${BRACKETS}|${INNER_SPACE}|${BEFORE_ALTERATION})*`,
  'g',
);

const blank = (text: string) => ' '.repeat(text.length);

/** Each line's chords, bar lines and repeat marks. Headings and separators are left out. */
export function linesOf(text: string) {
  const plain = SIGNS.reduce((so, [from, to]) => so.replace(from, to), text)
    .replace(REHEARSAL_LETTER, blank)
    .replace(LETTER_LABEL, blank)
    .replace(HEADING, blank)
    .replace(SEPARATING_DASH, blank);
  const lines: Word[][] = [[]];
  for (const { 0: typed, index: at } of plain.matchAll(WORD)) {
    if (typed === '\n') {
      lines.push([]);
    } else if (/[^-.…]|^\.$/.test(typed)) {
      lines[lines.length - 1].push({ typed, at });
    }
  }
  return lines;
}
