import { midiAt, STRINGS, type Position } from './neck';
import { mod12, pitchClass } from './notes';

export const CAGED_SHAPES = ['C', 'A', 'G', 'E', 'D'] as const;

export type CagedShape = (typeof CAGED_SHAPES)[number];

/** Pentatonic boxes 1 to 5 lie on these shapes. Box 1 starts from the root on string 6. */
const BOX_SHAPES: CagedShape[] = ['E', 'D', 'C', 'A', 'G'];

/**
 * Five frets of each shape, with string 1 on top. R, 3 and 5 are the chord.
 * With the dashes they make its scale box, which holds every pitch once.
 */
const TEMPLATES = {
  major: [
    // C      A       G       E       D
    '3---- | -5--- | ----R | -R--- | ---3-',
    '-R--- | ---3- | -3--- | -5--- | ----R',
    '5---  | ---R  | -R--  | --3-  | ---5 ',
    '--3-- | ---5- | -5--- | ---R- | -R---',
    '---R- | -R--- | ---3- | ---5- | -----',
    '----- | ----- | ----R | -R--- | -----',
  ],
  minor: [
    // Cm     Am      Gm      Em      Dm
    '----- | 5---- | ---R- | -R--- | -3---',
    '-R--- | -3--- | ---5- |  5--- | ---R-',
    '5---  | --R-  | R---  | -3--- | --5- ',
    '-3--- | --5-- | 5---- | ---R- | R----',
    '---R- | R---- | -3--- | ---5- | -----',
    '----- | ----- | ---R- | -R--- | -----',
  ],
};

const PENTATONIC_STEPS = { major: [0, 2, 4, 7, 9], minor: [0, 3, 5, 7, 10] };

export interface Triad {
  root: string;
  quality: keyof typeof TEMPLATES;
}

/** A place in a scale box, in standard tuning. It may lie past the last fret. */
export interface BoxPlace extends Position {
  /** Whether the chord shape holds it down. */
  held?: boolean;
}

/** Moves a template to the lowest frets at which none of the places that it needs is behind the nut or capo. */
function placed(
  shape: CagedShape,
  { root, quality }: Triad,
  capo: number,
  needs: (place: BoxPlace) => unknown,
) {
  const column = CAGED_SHAPES.indexOf(shape);
  const template = TEMPLATES[quality].flatMap((row, index) =>
    [...row.split(' | ')[column]].flatMap((sign, fret) =>
      sign === ' ' ? [] : { string: index + 1, fret, sign },
    ),
  );
  const movedBy = (frets: number) =>
    template.map(({ string, fret, sign }): BoxPlace => ({
      string,
      fret: fret + frets,
      held: sign !== '-',
    }));
  const [anchor] = template.filter(({ sign }) => sign === 'R');
  const shift = pitchClass(root) - midiAt(anchor);
  const lowest = Math.min(
    ...movedBy(shift)
      .filter(needs)
      .map(({ fret }) => fret),
  );
  return movedBy(shift + 12 * Math.ceil((capo - lowest) / 12));
}

/** The same pitch on the next thicker string, if there is one. */
function onThickerString(place: BoxPlace) {
  const string = place.string + 1;
  return STRINGS.includes(string)
    ? { ...place, string, fret: midiAt(place) - midiAt({ string, fret: 0 }) }
    : [];
}

/** The box around a shape's lowest chord. As in any open position, what falls behind the nut changes string. */
export const cagedBox = (shape: CagedShape, triad: Triad, capo = 0) =>
  placed(shape, triad, capo, ({ held }) => held).flatMap(place =>
    place.fret < capo ? onThickerString(place) : place,
  );

/** Box 1 to 5, as low as its two notes a string fit. Box 1 of A minor has them on frets 5 to 8. */
export const pentatonicBox = (box: number, triad: Triad, capo = 0) =>
  placed(BOX_SHAPES[box - 1], triad, capo, place =>
    PENTATONIC_STEPS[triad.quality].includes(
      mod12(midiAt(place) - pitchClass(triad.root)),
    ),
  ).map(({ string, fret }) => ({ string, fret }));
