import * as z from 'zod/mini';
import { parseChord } from '../../theory/chords';
import { pitchClass } from '../../theory/notes';
import { originIn } from '../../theory/numerals';
import { COMMON_SCALES } from '../../theory/scales';
import type { Chord, Key } from '../../theory/types';
import { BEATS } from '../../widgets/circleOfFifths/config';
import { wholeNumber } from '../../widgets/fields';
import {
  instrumentSchema,
  noteSchema,
  tempoSchema,
} from '../../widgets/schemas';
import type { Task } from './ask';

const listOf = <Item>(item: z.ZodMiniType<Item>, most: number) =>
  z.array(item).check(z.minLength(1), z.maxLength(most));

const symbolSchema = z
  .string()
  .check(
    z.refine(
      symbol => !/\S\s+[A-G]/.test(symbol) && parseChord(symbol),
      'This must be one chord symbol, such as Am7.',
    ),
  );

const briefSchema = z.object({
  title: z.string(),
  key: z.object({ root: noteSchema, scale: z.enum(COMMON_SCALES) }),
  tempo: tempoSchema,
  beats: wholeNumber(BEATS),
  instrument: instrumentSchema,
  level: z.enum(['beginner', 'intermediate', 'advanced']),
  sections: listOf(
    z.object({ name: z.string(), bars: listOf(listOf(symbolSchema, 4), 32) }),
    6,
  ),
  tips: z.array(z.string()),
});

/** All that a model has a say in. */
export type Brief = z.infer<typeof briefSchema>;

/** Each different chord, in the order of first use. */
export const chordsOf = ({ sections }: Brief) =>
  [...new Set(sections.flatMap(({ bars }) => bars.flat()))].flatMap(
    symbol => parseChord(symbol) ?? [],
  );

export const sameRoot = (a: Key | Chord, b: { root: string }) =>
  pitchClass(a.root) === pitchClass(b.root);

function suitsItsKey(brief: Brief) {
  const chords = chordsOf(brief);
  const atHome = chords.filter(it => originIn(it, brief.key) === 'diatonic');
  return (
    chords.some(chord => sameRoot(chord, brief.key)) ||
    atHome.length > chords.length / 2
  );
}

export const BRIEF: Task<Brief> = {
  name: 'brief',
  instructions: `You plan a practice page for a guitarist or pianist, from a description ("prompt") and perhaps a song and its artist.
- title: a few words.
- key: the one asked for, if any. A blues on dominant sevenths has the scale "blues", and a minor blues "minor".
- tempo is in beats a minute, and beats is how many are in a bar.
- instrument and level: guitar and intermediate, unless the description suggests otherwise.
- sections: each different part once, with a short name. A bar lists its chord symbols, usually one: [["C"], ["Am7"], ["F", "G/B"]]. Keep any chords that were typed.
- tips: two to four short sentences of practice advice, in plain text. Call chords by Roman numerals. Give no frets, capo, tab, lyrics or links.`,
  answer: briefSchema.check(
    z.refine(suitsItsKey, {
      error: 'The chords are not in the key.',
      when: ({ issues }) => issues.length === 0,
    }),
  ),
};

export const CHORD: Task<string> = {
  name: 'chord',
  instructions:
    'Give the symbol of the one chord that "prompt" names or describes, such as Cmaj7, F#m7b5 or D/F#.',
  answer: symbolSchema,
};
