import type { Listing } from './card';

/** The dashboard's fields that Community sorts by, the highest first. */
export const ORDERS = ['updatedAt', 'copyCount'] as const;

export interface Search {
  text: string;
  order: (typeof ORDERS)[number];
  tag?: string;
}

const LONGEST_WORD = 20;
const MOST_WORDS = 40;

/** What Unicode does not take apart into a plain letter and an accent. */
const PLAIN: Record<string, string> = {
  '♯': '#',
  '♭': 'b',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

const folded = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^ -~]/g, sign => PLAIN[sign] ?? sign)
    // Chinese and Japanese have no spaces, so each character counts as a word.
    .replace(/[\u3040-\u30ff\u4e00-\u9fff]/g, ' $& ');

const withSigns = (text: string) =>
  text
    .replace(/\b([a-g])[ -]sharp\b/g, '$1#')
    .replace(/\b([a-g])[ -]flat\b/g, '$1b');

/** Each word as its characters. */
const wordsOf = (text: string) =>
  (text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}#]*/gu) ?? []).map(word =>
    [...word].slice(0, LONGEST_WORD),
  );

/** A letter from A to G is a note: "G" finds neither "guitar" nor "G#". */
const beginnings = (word: string[]) =>
  word
    .map((_, last) => word.slice(0, last + 1).join(''))
    .filter(start => word.length === 1 || !/^[a-g]$/.test(start));

const tagKey = (tag: string) => `tag:${tag}`;

/** Every key that finds a listing. */
export function keysOf({
  title,
  authorName,
  tags,
}: Pick<Listing, 'title' | 'authorName' | 'tags'>) {
  const text = folded([title, authorName, ...tags].join('\n'));
  const words = [text, withSigns(text)].flatMap(wordsOf);
  return [...words.flatMap(beginnings), ...tags.map(tagKey)];
}

/** The keys that a listing must all have to match. */
export function keysFor({ text, tag }: Omit<Search, 'order'>) {
  const words = wordsOf(withSigns(folded(text))).map(word => word.join(''));
  const keys = [...new Set(words)].sort().slice(0, MOST_WORDS);
  return tag ? [...keys, tagKey(tag)] : keys;
}
