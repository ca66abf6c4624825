import { CAGED_SHAPES, cagedBox, pentatonicBox } from './caged';
import { everyIn, midiAt, spanOf, STRINGS } from './neck';
import { mod12, plainName } from './notes';

const TRIADS = { major: [0, 4, 7], minor: [0, 3, 7] };
const PENTATONICS = { major: [0, 2, 4, 7, 9], minor: [0, 3, 5, 7, 10] };

const gripOf = box =>
  STRINGS.map(
    string => box.find(it => it.held && it.string === string)?.fret ?? 'x',
  ).join(' ');

test.each([
  ['C', 'C', 'major', 'x 3 2 0 1 0'],
  ['A', 'A', 'major', 'x 0 2 2 2 0'],
  ['G', 'G', 'major', '3 2 0 0 0 3'],
  ['E', 'E', 'major', '0 2 2 1 0 0'],
  ['D', 'D', 'major', 'x x 0 2 3 2'],
  ['C', 'C', 'minor', 'x 3 1 0 1 x'],
  ['A', 'A', 'minor', 'x 0 2 2 1 0'],
  ['G', 'G', 'minor', '3 1 0 0 3 3'],
  ['E', 'E', 'minor', '0 2 2 0 0 0'],
  ['D', 'D', 'minor', 'x x 0 2 3 1'],
  ['E', 'G', 'major', '3 5 5 4 3 3'],
  ['E', 'A', 'minor', '5 7 7 5 5 5'],
  ['D', 'C', 'major', 'x x 10 12 13 12'],
])('the %s shape of %s %s is %s', (shape, root, quality, frets) => {
  expect(gripOf(cagedBox(shape, { root, quality }))).toBe(frets);
});

describe.each(['major', 'minor'])(
  'on every %s root, with or without a capo',
  quality => {
    const cases = everyIn([0, 11]).flatMap(pitch =>
      [0, 3].map(capo => ({
        capo,
        triad: { root: plainName(pitch, 'flats'), quality },
        stepOf: place => mod12(midiAt(place) - pitch),
      })),
    );

    test.each(CAGED_SHAPES)(
      'the %s shape holds the triad, in a box with every pitch once',
      shape => {
        for (const { triad, capo, stepOf } of cases) {
          const box = cagedBox(shape, triad, capo);
          const grip = box.filter(({ held }) => held);
          const pitches = box.map(place => midiAt(place)).sort((a, b) => a - b);
          expect(new Set(grip.map(stepOf))).toEqual(new Set(TRIADS[quality]));
          expect(pitches).toEqual(everyIn(spanOf(pitches)));
          expect(box.filter(({ fret }) => fret < capo)).toEqual([]);
          expect(grip.some(({ fret }) => fret < capo + 12)).toBe(true);
        }
      },
    );

    test.each([1, 2, 3, 4, 5])(
      'box %i starts on that note of the scale and has two a string',
      number => {
        const steps = PENTATONICS[quality];
        for (const { triad, capo, stepOf } of cases) {
          const notes = pentatonicBox(number, triad, capo).filter(
            place => steps.includes(stepOf(place)) && place.fret >= capo,
          );
          const strings = STRINGS.map(string =>
            notes.filter(it => it.string === string),
          );
          expect(strings.map(({ length }) => length)).toEqual([
            2, 2, 2, 2, 2, 2,
          ]);
          expect(stepOf(strings[0][0])).toBe(steps[number - 1]);
        }
      },
    );
  },
);
