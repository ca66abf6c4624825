import { GO_BACK } from './jumps';

export interface Word {
  typed: string;
  /** Where it begins in the text. */
  at: number;
}

const SECTION =
  'intro|verse|pre-?chorus|chorus|refrain|bridge|solo|interlude|outro|coda|head|turnaround|tag|vamp';
const HEADING = new RegExp(`\\b(${SECTION})( ?\\d+)?\\b`, 'gi');

/** Several words that are read as one. */
const PHRASE = new RegExp(
  `\\b((${GO_BACK})( *al +[^\\s|])?|to (coda|𝄌)|sub[ -]v)`,
  'gi',
);

/** `[A]`, `A:` or `*A` at the start of a line, unless the next chord is in brackets too. */
const REHEARSAL_LETTER =
  /^ {0,8}(\[[A-D][1-3]?\](?=[^\w[]{0,20}\w)|[A-D][1-3]?:(?!\|)|\*[A-D]\b(?!\S*\*))/gm;

/** Other labels whose letter is no chord. */
const LETTER_LABEL =
  /\b((section|part) [a-d]|[a-d] (section|part)|key( of|:) ?[a-g][#b]?( ?m[a-z]*)?)(?![\w#])/gi;

const DASH = /[-‐-―−]/g;

/** Each keeps the text's length. */
const SIGNS: [pattern: RegExp, replacement: string][] = [
  [DASH, '-'],
  [/♯/g, '#'],
  [/♭/g, 'b'],
  [/[‖│]/g, '|'],
  [/𝄆/gu, '|:'],
  [/𝄇/gu, ':|'],
];

/** A dash before a root or numeral, but not the one in `D-7`, `C-add9`, `B-flat` or `C-b5`. */
const SEPARATING_DASH =
  /--+|-(?=[>A-HIV#]|[Ss]ub)|-(?!add|alt|aug|dim|dom|flat|b[569])(?=[a-hiv])/g;

const BAR_LINE = /:?\|+:?/.source;
const LETTER = /[^\s|,;:%>→·•()[\]]/.source;
const BRACKETS = /\([^()|\nA-H]{0,20}\)/.source;
const INNER_SPACE =
  / (?=[Mm]aj|[Mm]in|[Dd]im|[Aa]ug|sus|add|alt|[Ff]lat|[Ss]harp|7\b)/.source;
/** The b9 of `C7 (b9)` is no chord of B. */
const BEFORE_ALTERATION = / (?=\(?[#b](?:5|9|11|13))(?<=[A-G][^\s|]{0,12}\d )/
  .source;
const WORD = new RegExp(
  `\n|%|𝄋|𝄌|${BAR_LINE}|${LETTER}(?:${LETTER}|${BRACKETS}|${INNER_SPACE}|${BEFORE_ALTERATION})*`,
  'g',
);

/** A dash before a Nashville number, but not the one in `2-11`. */
const NUMBER_DASH = /-(?=[#b]?[1-7])(?!1[13])/g;

/** What is typed without a space, a bar line or a comma. */
const RUN = /[^\s|,;]+/g;

/** A run's only dash, where it may belong to its chord, as in `2-7` and `7m7-5`. */
export const DOUBTFUL_DASH = /^[^-]*(\d-[67](?![md°ºoø])|7-5(?!\w))[^-]*$/;

/** A number that may be no chord: `Intro 1 4 5`, `Capo 2`, `2 times`, but not `Verse 2:`. And `6--4` may be minor. */
const DOUBTFUL_NUMBER = new RegExp(
  [
    `\\b(${SECTION}) [#b]?\\d(?!\\d?(x| *([:\\])]|$)))`,
    /(\b(capo|fret|bar|part|line|section|ending|repeat|x)|×) \d/.source,
    /\b\d (times|bars)\b|\d--(?=[#b]?\d)/.source,
    /\b(intro|outro|tag|turnaround|vamp) \d *$/.source,
  ].join('|'),
  'gim',
);

/** A seventh that a space has parted from its chord: `4maj 7`, `5 (7)`. */
const SPACED_SEVENTH = /maj 7\b|\d \(7\)/gi;

const LINE_NUMBER = /^ *\d+[:)](?!\|)/gm;

const blank = (text: string) => ' '.repeat(text.length);

/** Holds words together until the text is split. */
const tie = (text: string) => text.replace(/[ -]/g, '_');

function split(text: string, prepare: (text: string) => string) {
  const signed = SIGNS.reduce((so, [from, to]) => so.replace(from, to), text);
  const plain = prepare(signed.replace(PHRASE, tie))
    .replace(REHEARSAL_LETTER, blank)
    .replace(LETTER_LABEL, blank)
    .replace(HEADING, blank)
    .replace(SEPARATING_DASH, blank);
  const lines: Word[][] = [[]];
  for (const { 0: found, index: at } of plain.matchAll(WORD)) {
    if (found === '\n') {
      lines.push([]);
    } else if (/[^-.…]|^\.$/.test(found)) {
      // `♭7` keeps its sign, which tells it from the chord `b7`.
      const typed = found
        .replace(/_/g, (_, index) => signed[at + index])
        .replace(/^b(?=\d)/, text[at]);
      lines[lines.length - 1].push({ typed, at });
    }
  }
  return lines;
}

/** Each line's chords, bar lines and repeat marks. Headings and separators are left out. */
export const linesOf = (text: string) => split(text, same => same);

/** The same for a chart in Nashville numbers, where `1-5` and `5 7` are two chords each. */
export const numberLinesOf = (text: string) =>
  split(text, chart =>
    chart
      .replace(LINE_NUMBER, blank)
      .replace(DOUBTFUL_NUMBER, tie)
      .replace(SPACED_SEVENTH, tie)
      .replace(HEADING, blank)
      .replace(RUN, run =>
        DOUBTFUL_DASH.test(run) ? run : run.replace(NUMBER_DASH, ' '),
      )
      .replace(/ (?=7)/g, ','),
  );

/** An edited chart of numbers, with a space for each dash that the edit has put in doubt: `1-4-7` less its 4 is `1 7`. */
export function keptApart(edited: string, original: string) {
  const typed = new Set(original.match(RUN));
  return edited.replace(RUN, run =>
    !typed.has(run) && DOUBTFUL_DASH.test(run.replace(DASH, '-'))
      ? run.replace(DASH, ' ')
      : run,
  );
}
