const NAMES = {
  basic: [
    ['', 'major'],
    ['m', 'minor'],
    ['5', 'power chord'],
    ['dim', 'diminished'],
    ['aug', 'augmented'],
  ],
  seventh: [
    ['7', 'dominant seventh'],
    ['m7', 'minor seventh'],
    ['maj7', 'major seventh'],
    ['m7b5', 'half-diminished'],
    ['dim7', 'diminished seventh'],
    ['mMaj7', 'minor major seventh'],
  ],
  suspended: [
    ['sus4', 'suspended fourth'],
    ['sus2', 'suspended second'],
    ['7sus4', 'seventh suspended fourth'],
    ['9sus4', 'ninth suspended fourth'],
  ],
  added: [
    ['6', 'sixth'],
    ['m6', 'minor sixth'],
    ['add9', 'added ninth'],
    ['madd9', 'minor added ninth'],
    ['6/9', 'six nine'],
    ['m6/9', 'minor six nine'],
    ['add11', 'added eleventh'],
  ],
  extended: [
    ['9', 'dominant ninth'],
    ['m9', 'minor ninth'],
    ['maj9', 'major ninth'],
    ['11', 'dominant eleventh'],
    ['m11', 'minor eleventh'],
    ['13', 'dominant thirteenth'],
    ['m13', 'minor thirteenth'],
    ['maj13', 'major thirteenth'],
    ['mMaj9', 'minor major ninth'],
  ],
  altered: [
    ['7#9', 'seventh sharp nine'],
    ['7b9', 'seventh flat nine'],
    ['7#5', 'seventh sharp five'],
    ['7b5', 'seventh flat five'],
    ['7#11', 'seventh sharp eleven'],
    ['maj7#11', 'major seventh sharp eleven'],
    ['maj7#5', 'major seventh sharp five'],
    ['9#11', 'ninth sharp eleven'],
    ['9#5', 'ninth sharp five'],
    ['13b9', 'thirteenth flat nine'],
    ['7#5#9', 'seventh sharp five sharp nine'],
    ['7#5b9', 'seventh sharp five flat nine'],
  ],
};

export type Family = keyof typeof NAMES;

export interface Quality {
  /** What follows the root: `m7`. */
  symbol: string;
  name: string;
  family: Family;
}

/** The qualities that lists offer, the plainest first. `parseChord` reads many more. */
export const QUALITIES: Quality[] = (Object.keys(NAMES) as Family[]).flatMap(
  family => NAMES[family].map(([symbol, name]) => ({ symbol, name, family })),
);

export const listedQuality = (symbol: string) =>
  QUALITIES.find(quality => quality.symbol === symbol);
