import type { Bend, Phrase } from '../../theory/phrase';

/** The whole semitones that a bend has reached, so many seconds after the pluck. */
export const reached = (bend: Bend | undefined, seconds: number) =>
  Math.trunc(bend?.findLast(({ at }) => at <= seconds)?.semitones ?? 0);

const topOf = (bend: Bend) =>
  Math.trunc(Math.max(...bend.map(point => point.semitones)));

/** For an output that cannot glide: each bent note is plucked at the top of its bend. */
export const withoutGlides = (phrase: Phrase): Phrase => ({
  ...phrase,
  steps: phrase.steps.map(({ bends, ...step }) =>
    bends
      ? {
          ...step,
          notes: step.notes.map((note, index) => note + topOf(bends[index])),
        }
      : step,
  ),
});
