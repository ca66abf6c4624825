import fc from 'fast-check';
import { middleOf } from '../../drawing/paths';
import { spotAt } from '../../drawing/spots';
import { QUALITIES } from '../../theory/chords';
import { rootsFor } from '../../theory/keys';
import { allScales } from '../../theory/scales';
import { piano } from '.';

const CARD = { width: 358, height: 214, use: 'screen' };

function open(root, scale, settings = {}, frame = CARD) {
  const scene = {
    key: { root, scale },
    accidentals: 'sharps',
    leftHanded: false,
  };
  const config = piano.schema.parse(settings);
  const drawing = piano.draw(config, scene, frame);
  const { steps } = piano.phrase(config, scene);
  return {
    ...drawing,
    steps,
    played: steps.flatMap(({ notes }) => notes),
    marked: drawing.spots
      .map(({ name }) => name)
      .filter(name => name.includes('marked as')),
    fields: piano.fields(config, scene),
    heading: piano.heading(config, scene),
    task: piano.task(config, scene),
  };
}

const soundOf = spot => spot.actions[0].phrase.steps[0].notes[0];

test.each([
  ['its own pitch', [60, 64, 67]],
  ['another octave', [36, 40, 43]],
])('a key lit by %s keeps its marker above the light', (_, notes) => {
  const shapes = open('C', 'major').overlay({ notes });
  expect(shapes.flatMap(({ text }) => text ?? [])).toEqual(['C', 'E', 'G']);
});

test('middle C is named under its key and aloud', () => {
  const { shapes, spots } = open('C', 'major');
  expect(shapes.map(({ text }) => text)).toContain('Middle C');
  expect(spots[0].name).toBe('C 4, middle C, marked as root');
  expect(soundOf(spots[0])).toBe(60);
});

test('Cb4 sounds MIDI 59', () => {
  const { spots } = open('Gb', 'major', { register: 3 });
  expect(soundOf(spots.find(({ name }) => name.startsWith('C flat 4')))).toBe(
    59,
  );
});

test('a scale is played up and down from its root', () => {
  expect(open('A', 'minor pentatonic').played).toEqual([
    69, 72, 74, 76, 79, 81, 79, 76, 74, 72, 69,
  ]);
});

test.each([
  [0, 'root position', [60, 64, 67]],
  [1, '1st inversion', [64, 67, 72]],
  [2, '2nd inversion', [67, 72, 76]],
  [3, 'root position', [60, 64, 67]],
])('inversion %i of a triad is its %s', (inversion, detail, notes) => {
  const chord = open('C', 'major', {
    show: 'chord',
    inversion,
    stroke: 'strum',
  });
  expect(chord.heading).toEqual({ title: 'C chord', detail });
  expect(chord.steps).toEqual([{ at: 0, notes, spread: 0.03 }]);
  expect(chord.marked).toHaveLength(3);
});

test('finger numbers run from root to root, where there is a standard', () => {
  const settings = { labels: 'finger', hand: 'left', octaves: 1 };
  expect(
    open('B', 'major', settings)
      .marked.map(name => name.at(-1))
      .join(''),
  ).toBe('43214321');
  const blues = open('B', 'blues', settings);
  expect(blues.marked.join()).not.toContain('finger');
  expect(blues.fields.map(({ label }) => label)).not.toContain('Hand');
});

test('a question leaves the answer out and fits the page', () => {
  const { shapes, task, width } = open(
    'G',
    'major',
    {},
    { ...CARD, use: 'question' },
  );
  expect(task).toBe('Mark the notes of G major (two octaves)');
  expect(shapes.filter(({ layer }) => layer)).toEqual([]);
  expect(width).toBeLessThanOrEqual(CARD.width);
});

test('every key is on a real piano and can be hit, and what plays is on view', () => {
  const configs = fc.record({
    show: fc.constantFrom('scale', 'chord', 'keys'),
    chord: fc.constantFrom(
      'C/F#',
      'Am/E',
      ...QUALITIES.map(({ symbol }) => `B${symbol}`),
    ),
    form: fc.constantFrom('close', 'two hands', 'open', 'shell', 'rootless'),
    inversion: fc.nat(6),
    labels: fc.constantFrom('note', 'degree', 'finger'),
    register: fc.integer({ min: 1, max: 6 }),
    octaves: fc.integer({ min: 1, max: 4 }),
  });
  const roots = fc.constantFrom(...rootsFor('major', 'sharps'), 'Cb');
  fc.assert(
    fc.property(
      roots,
      fc.constantFrom(...allScales()),
      configs,
      (root, scale, config) => {
        const { spots, played, shapes, heading } = open(root, scale, config);
        const keys = spots.map(soundOf);
        expect(keys.filter(midi => midi < 21 || midi > 108)).toEqual([]);
        expect(keys).toEqual(expect.arrayContaining(played));
        expect(
          spots.filter(spot => spotAt(spots, middleOf(spot)) !== spot),
        ).toEqual([]);
        expect(JSON.stringify([shapes, heading.detail])).not.toMatch(
          /NaN|null|undefined/,
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
