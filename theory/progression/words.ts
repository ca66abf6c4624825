export interface Word {
  typed: string;
  /** Where it begins in the text. */
  at: number;
}

const HEADING =
  /\b(intro|verse|pre-?chorus|chorus|refrain|bridge|solo|interlude|outro|coda)( ?\d+)?\b/gi;

/** A dash before a root or numeral, but not the one in `D-7`, `C-add9`, `B-flat` or `C-b5`. */
const SEPARATING_DASH =
  /--+|-(?=[>A-HIV#])|-(?!add|alt|aug|dim|dom|flat|b[569])(?=[a-hiv])/g;

const BAR_LINE = /:?\|+:?/.source;
const LETTER = /[^\s|,;:%>→·•()[\]]/.source;
const BRACKETS = /\([^()|\nA-H]{0,20}\)/.source;
const INNER_SPACE =
  / (?=[Mm]aj|[Mm]in|[Dd]im|[Aa]ug|sus|add|[Ff]lat|[Ss]harp|7\b)/.source;
const WORD = new RegExp(
  `\n|%|${BAR_LINE}|${LETTER}(?:${LETTER}|${BRACKETS}|${INNER_SPACE})*`,
  'g',
);

const blank = (text: string) => ' '.repeat(text.length);

/** Each line's chords, bar lines and repeat marks. Headings and separators are left out. */
export function linesOf(text: string) {
  const plain = text
    .replace(/[‐-―−]/g, '-')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b')
    .replace(HEADING, blank)
    .replace(SEPARATING_DASH, blank);
  const lines: Word[][] = [[]];
  for (const { 0: typed, index: at } of plain.matchAll(WORD)) {
    if (typed === '\n') {
      lines.push([]);
    } else if (/[^-.…]/.test(typed)) {
      lines[lines.length - 1].push({ typed, at });
    }
  }
  return lines;
}
