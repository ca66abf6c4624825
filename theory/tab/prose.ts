import { cached } from '../cached';
import { parseChord } from '../chords';
import type { Block, Prose, Stave, Word } from './types';

const PART =
  /^(?:intro|verse|(?:pre-?)?chorus|bridge|solo|outro|interlude|riff|lick|exercise|ending|coda)(?: \w{1,2})?:?$/i;
const FILLER = /^(?:[^a-z\d]+|n\.?c\.?|\(?x\d+\)?)$/i;
const COUNT_ALONE =
  /^ *[([]?(?:(?:repeat|play) )?(?:[x×] ?\d+|\d+ ?(?:[x×]|times))[)\]]?$/i;
const MOST_LINES_BESIDE = 2;

const wordsOf = (text: string, pattern: RegExp, margin = 0): Word[] =>
  [...text.matchAll(pattern)].map(word => ({
    column: word.index - margin,
    text: word[0],
  }));

const isChordLine = cached((text: string) => {
  const words = text.split(' ').filter(word => word && !FILLER.test(word));
  return (
    words.length > 0 &&
    words.every(word => /^[A-H]/.test(word) && parseChord(word))
  );
});

export function readProse(text: string): Prose {
  const words = text.trim();
  const [, marked] =
    /^\[([^\]]+)\]$/.exec(words) ?? /^#+ (.+)/.exec(words) ?? [];
  return marked || PART.test(words)
    ? { kind: 'heading', text: marked ?? words }
    : { kind: 'text', text };
}

/** Whether a line was spaced out to stand over or under particular columns. */
const isLinedUp = (block?: Block): block is Prose =>
  block?.kind === 'text' &&
  !block.chords &&
  (block.text.includes('  ') || isChordLine(block.text));

/** Chords and counts stand each at its own column, and a phrase stays whole. */
const beside = ({ text }: Prose, { margin }: Stave) =>
  wordsOf(
    text,
    isChordLine(text) || !/[a-z]{3}/i.test(text) ? /\S+/g : /\S+(?: \S+)*/g,
    margin,
  );

/** Joins chord lines, lyrics and counts to the stave or words that they belong to. */
export function attachProse(blocks: Block[]) {
  const joined: Block[] = [];
  blocks.forEach((block, index) => {
    let last = joined.at(-1);
    if (block.kind === 'stave') {
      while (isLinedUp(last) && block.above.length < MOST_LINES_BESIDE) {
        block.above.unshift(beside(last, block));
        joined.pop();
        last = joined.at(-1);
      }
    }
    if (block.kind !== 'text' || !block.text) {
      joined.push(block);
      return;
    }
    const { text } = block;
    const leadsOn = isChordLine(text) && blocks[index + 1]?.kind === 'stave';
    if (last?.kind === 'stave' && COUNT_ALONE.test(text)) {
      last.remark = `${last.remark} ${text.trim()}`.trim();
    } else if (
      last?.kind === 'stave' &&
      last.below.length < MOST_LINES_BESIDE &&
      !leadsOn &&
      isLinedUp(block)
    ) {
      last.below.push(beside(block, last));
    } else if (
      last?.kind === 'text' &&
      !last.chords &&
      isChordLine(last.text) &&
      !isChordLine(text) &&
      blocks[index + 1]?.kind !== 'stave'
    ) {
      Object.assign(last, { text, chords: wordsOf(last.text, /\S+/g) });
    } else {
      joined.push(block);
    }
  });
  return joined;
}
