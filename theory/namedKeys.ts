import { COMMON_SCALES } from './scales';

/** "In A" names no scale. */
export interface NamedKey {
  root: string;
  scale?: string;
}

const SHORT_NAMES: Partial<Record<string, string>> = {
  m: 'minor',
  min: 'minor',
  aeolian: 'minor',
  maj: 'major',
  ionian: 'major',
};

const SCALE = [...COMMON_SCALES, ...Object.keys(SHORT_NAMES)]
  .sort((a, b) => b.length - a.length)
  .join('|');

const MENTION = new RegExp(
  `(?<![\\p{L}\\d'’#/])([a-g])([#b]|[ -]?sharp|[ -]?flat)?(?:[ -]?(${SCALE}))?(7)?(?![\\p{L}\\d#&]|['’.]\\p{L}|-\\p{L}{2})`,
  'giu',
);

const LEADS_IN =
  /(\bin|\bkey(?: of| is| ?[:=])?|\btranspos\w+ [^.,]*\bto) ?["“'(]?$/i;
const DENIED = /(\bnot|n['’]t|\bthan|\binstead of) in (the key of )?$/i;
const OTHER_THING =
  /^ (tuning|standard|shape|position|string|(barre |power )?chord|section|part)s?\b/i;
/** Keys only after "in": "get em", "BB King", "play a blues". */
const DOUBTFUL = /^([a-g][bm]|[A-G][BM]|[Aa] [Bb]lues)$/;
/** What may follow a key but not the article: "in a with a shuffle", "in a hurry". */
const PHRASE_END =
  /^ ?($|[,.;:!?()\n–—-]|\d+ ?bpm|(and|at|but|for|like|on|over|please|scale|so|that|to|using|with)\b)/i;

function readMention(text: string, match: RegExpExecArray) {
  const [typed, letter, sign = '', scale, seventh] = match;
  const before = text.slice(0, match.index);
  const after = text.slice(match.index + typed.length);
  const led = LEADS_IN.test(before);
  // A capital tells the note from the article only in the midst of small letters.
  const standsOut =
    letter === 'A' && /\b[a-z]+,? $/.test(before) && !/^ [A-Z]/.test(after);
  const isWord =
    /^(a( |$)|am$)/i.test(typed) && !standsOut && !PHRASE_END.test(after);
  if (isWord || DENIED.test(before) || OTHER_THING.test(after)) {
    return [];
  }
  const name = scale?.toLowerCase();
  const key: NamedKey = {
    root: letter.toUpperCase() + (sign && (/#|sharp/i.test(sign) ? '#' : 'b')),
    scale: SHORT_NAMES[name] ?? name,
  };
  const suffices =
    (sign || scale) && !seventh && (standsOut || !DOUBTFUL.test(typed));
  return { key, led, suffices };
}

/**
 * The keys that English prose names: "in A", "key of B flat", "in a minor",
 * but not "in a hurry". A bare "F♯m" counts unless it is one chord of several.
 */
export function namedKeys(prose: string): NamedKey[] {
  const text = prose
    .replace(/[♯＃]\uFE0F?/g, '#')
    .replace(/♭\uFE0F?/g, 'b')
    .replace(/[^\S\n]+/g, ' ');
  const mentions = [...text.matchAll(MENTION)].flatMap(match =>
    readMention(text, match),
  );
  return mentions
    .filter(({ led, suffices }) => led || (suffices && mentions.length === 1))
    .map(({ key }) => key);
}
