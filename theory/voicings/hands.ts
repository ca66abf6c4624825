/** An ordinary hand spans an octave, and at a pinch a ninth. */
const SPANS = { easy: 12, widest: 14 };

const spanOf = (notes: number[]) =>
  notes.length ? notes[notes.length - 1] - notes[0] : 0;

const fits = (notes: number[], span: number) =>
  notes.length <= 5 && spanOf(notes) <= span;

/** The right hand's fingers for rising notes: 1 3 5 for a triad, and 1 2 5 when its wider gap is on top. */
function rightFingers(notes: number[]) {
  const span = spanOf(notes);
  const topGap = spanOf(notes.slice(-2));
  switch (notes.length) {
    case 2:
      return [1, 2 + [3, 5, 7].filter(reach => span >= reach).length];
    case 3:
      return [
        1,
        topGap <= 2 ? 4 : topGap >= 5 && topGap * 2 >= span ? 2 : 3,
        5,
      ];
    case 4:
      return [1, 2, topGap <= 2 ? 4 : 3, 5];
    default:
      return notes.map((_, index) => index + 1);
  }
}

/** The left hand is the right in a mirror, and takes a lone bass with its little finger. */
const leftFingers = (notes: number[]) =>
  notes.length === 1
    ? [5]
    : rightFingers(notes.map(note => -note).reverse()).reverse();

/** How many of some rising notes the left hand must take: as few as leave the right at ease. */
export function leftShare(notes: number[]) {
  for (const span of [SPANS.easy, SPANS.widest]) {
    const share = notes.findIndex(
      (_, count) =>
        fits(notes.slice(0, count), span) && fits(notes.slice(count), span),
    );
    if (share >= 0) {
      return share;
    }
  }
  return 0;
}

/** A finger for each rising note, or all 0 if the hands cannot hold them. */
export function pianoFingers(notes: number[], left: number) {
  const [low, high] = [notes.slice(0, left), notes.slice(left)];
  return fits(low, SPANS.widest) && fits(high, SPANS.widest)
    ? [...leftFingers(low), ...rightFingers(high)]
    : notes.map(() => 0);
}
