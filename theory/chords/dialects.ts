import { listedQuality } from './qualities';

type Rewrite = [pattern: RegExp, replacement: string];

const SIGNS: Rewrite[] = [
  [/♮(?=7)/g, 'maj'],
  [/[\u200B-\u200D\uFE0E\uFE0F♮*]/g, ''],
  [/[‐-―−]/g, '-'],
  [/♯|＃|[ -]?sharp/gi, '#'],
  [/♭|[ -]?flat/gi, 'b'],
  [/𝄪/gu, '##'],
  [/𝄫/gu, 'bb'],
  [/\\|／|\s(over|on)\s/gi, '/'],
  [/\schords?\s*$|\s/gi, ''],
  [/^[([](.*)[)\]]$/, '$1'],
];

/** In order. They leave lower-case words, and numbers with their signs in front. */
const WORDS: Rewrite[] = [
  [/second/gi, '2'],
  [/third/gi, '3'],
  [/four(th)?/gi, '4'],
  [/fifth|five|power(chord)?/gi, '5'],
  [/six(th)?/gi, '6'],
  [/seven(th)?/gi, '7'],
  [/ninth|nine/gi, '9'],
  [/eleven(th)?/gi, '11'],
  [/thirteen(th)?/gi, '13'],
  [/(\d)(nd|rd|th)/gi, '$1'],
  [/add(ed)?/gi, 'add'],
  [/sus(pended)?/gi, 'sus'],
  [/omit|no/gi, 'no'],
  [/dom(inant)?(?=\d)/gi, ''],
  [/dom(inant)?/gi, '7'],
  [/alt(ered)?/gi, 'alt'],
  [/aug(mented)?/gi, 'aug'],
  [/dim(inished)?|[°º˚]|^[o0]/gi, 'dim'],
  [/^(half-?dim|[ø∅h])(?=9|11)(\d+)/i, 'm$2b5'],
  [/^(half-?dim|[ø∅h])7?/i, 'm7b5'],
  [/[Δ∆△^](?!\d)/g, 'maj7'],
  [/ma(j(or)?|(?!dd|ug|lt))|[Δ∆△^j]/gi, 'maj'],
  [/mi(n(or)?)?|^-(?!5)/gi, 'm'],
  [/M|#(?=7)/g, 'maj'],
  [/m[-/]maj/, 'mmaj'],
  [/B/g, 'b'],
  // A sign after its number: m7/5b, 5+, 7/9-. But 9+ is an augmented ninth chord.
  [/5([-+b#])(?!\d)/g, '$15'],
  [/([67]\D*)(9|11|13)([-+b#])(?!\d)/g, '$1$3$2'],
  [/^(m?)\+(?=[24])/, '$1add'],
  // Older charts' names for the sharp eleventh and ninth.
  [/([79]\(?)[+#]4/, '$1#11'],
  [/(\d\(?)[-b]10/, '$1#9'],
  [/(.)(\+|aug)(?=5|9|11)/g, '$1#'],
  [/^(\+|aug)5|\+/g, 'aug'],
  [/(\d)dim(?=5)|-(?=5|6|9|13)/g, '$1b'],
  [/^(m?)9\/?6/, '$169'],
  [/sus(2[/,]?4|4[/,]?2)/, 'sus2sus4'],
  [/([(/,])(?=9|11|13)/g, '$1add'],
  [/(add|sus|no)\((?:add)?/g, '$1'],
];

const rewrite = (text: string, rewrites: Rewrite[]) =>
  rewrites.reduce((so, [from, to]) => so.replace(from, to), text);

const NOTE = '([a-h])(##?|bb?)?';
const PARTS = new RegExp(`^${NOTE}(.*?)(?:/${NOTE})?$`, 'i');

/** German charts write H for B. */
const noteFrom = (letter: string, sign = '') =>
  letter.toUpperCase().replace('H', 'B') + sign.toLowerCase();

/** A name as our own lists write it needs no rewriting. */
function splitListed(text: string) {
  const [root] = /^[A-G][#b]?/.exec(text) ?? [''];
  const quality = text.slice(root.length);
  return root && listedQuality(quality)
    ? { root, quality: quality.toLowerCase(), bass: root }
    : undefined;
}

function splitTyped(text: string) {
  const parts = PARTS.exec(rewrite(text, SIGNS));
  // The flat of `♭7` is not the note B.
  if (!parts || /^[\s([]*(♭|flat)/i.test(text)) {
    return undefined;
  }
  const [, letter, sign, quality, bassLetter, bassSign] = parts;
  const root = noteFrom(letter, sign);
  return {
    root,
    quality: rewrite(quality, WORDS),
    bass: bassLetter ? noteFrom(bassLetter, bassSign) : root,
  };
}

/** Splits a name as any chart writes it: `(h-7/5b)` is B and `m7/b5`. */
export const splitName = (text: string) =>
  splitListed(text) ?? splitTyped(text);
