import fc from 'fast-check';
import { merge } from '../../drawing/merge';
import { middleOf } from '../../drawing/paths';
import { spotAt } from '../../drawing/spots';
import { rootsFor } from '../../theory/keys';
import { TUNINGS } from '../../theory/neck';
import { allScales } from '../../theory/scales';
import { readFrets } from '../../theory/voicings/frets';
import { fretboard } from '.';
import { chartOf } from './chart';

const CARD = { width: 886, height: 254, use: 'screen' };
const PHONE = { ...CARD, width: 288 };

function open(keyText, settings = {}, viewpoint = {}) {
  const [root, ...scale] = keyText.split(' ');
  const key = { root, scale: scale.join(' ') };
  const scene = { key, accidentals: 'sharps', leftHanded: false, ...viewpoint };
  const config = fretboard.schema.parse(settings);
  const { marks } = chartOf(config, scene);
  const fields = fretboard.fields(config, scene);
  return {
    marks,
    places: marks.map(({ string, fret }) => `${string}/${fret}`).sort(),
    notes: [...new Set(marks.map(({ tone }) => tone.note))].sort().join(' '),
    labels: fields.map(({ label }) => label),
    heading: fretboard.heading(config, scene),
    task: fretboard.task(config, scene),
    steps: fretboard.phrase(config, scene).steps,
    draw: (frame = CARD) => fretboard.draw(config, scene, frame),
    afterTap(string, fret) {
      const editor = fields.find(({ kind }) => kind === 'drawing').draw(PHONE);
      return { ...config, ...spotOf(editor, string, fret).actions[1].patch };
    },
  };
}

const spotOf = ({ spots }, string, fret) =>
  spots.find(({ name }) => name.startsWith(`String ${string}, fret ${fret},`));

const soundOf = spot => spot.actions[0].phrase.steps[0].notes[0];

const litBy = (drawing, notes) =>
  drawing
    .overlay({ notes })
    .filter(({ stroke }) => stroke)
    .map(({ d }) => d.match(/[\d.-]+/g).map(Number))
    .map(([x, y, radius]) =>
      spotAt(drawing.spots, { x: x + radius, y }).name.split(', '),
    );

test.each([
  ['G major', 'A B C D E F# G'],
  ['C minor', 'Ab Bb C D Eb F G'],
  ['F# major', 'A# B C# D# E# F# G#'],
])('%s is spelled %s', (key, notes) => {
  expect(open(key).notes).toBe(notes);
});

test('every fret has a spot that names and plays its note', () => {
  const drawing = open('F major').draw();
  expect(drawing.spots).toHaveLength(78);
  expect(soundOf(spotOf(drawing, 5, 3))).toBe(48);
  expect([1, 2, 8].map(fret => spotOf(drawing, 5, fret).name)).toEqual([
    'String 5, fret 1, B flat, marked as degree 4',
    'String 5, fret 2, B, not marked',
    'String 5, fret 8, F, marked as root',
  ]);
});

test('box 1 of A minor is frets 5 to 8, and a phone scrolls to it', () => {
  const box = open('A minor', { pattern: 'box' });
  const drawing = box.draw(PHONE);
  expect(box.places.join(' ')).toBe(
    '1/5 1/8 2/5 2/8 3/5 3/7 4/5 4/7 5/5 5/7 6/5 6/8',
  );
  expect(box.heading).toEqual({ title: 'A minor pentatonic', detail: 'box 1' });
  expect(box.steps).toHaveLength(23);
  expect(spotOf(drawing, 1, 7)).toMatchObject({ x: drawing.focusX, width: 48 });
});

test('a shape that needs a fret above 12 is clipped and marked partial', () => {
  const clipped = open('C major', { pattern: 'caged', shape: 'D' });
  expect(clipped.heading.detail).toBe('D shape · partial');
  expect(clipped.marks.filter(({ faint }) => !faint)).toHaveLength(3);
  expect(clipped.draw().shapes.at(-1).text).toMatch(/^partial/);
  expect(open('A minor', { pattern: 'caged' }).heading.detail).toBe('Em shape');
});

test('a chord stands out from its scale, and is struck before it', () => {
  const { marks, steps } = open('G major', { show: 'both', chord: 'D7' });
  const strong = marks.filter(({ faint }) => !faint).map(it => it.tone.note);
  expect(new Set(strong)).toEqual(new Set(['D', 'F#', 'A', 'C']));
  expect(steps[0]).toMatchObject({
    notes: [50, 57, 60, 66],
    spread: 0.03,
  });
  expect(steps.slice(1, 4).flatMap(({ notes }) => notes)).toEqual([50, 52, 54]);
});

test.each([
  [{ chord: 'C' }, 'x32010'],
  [{ chord: 'Bm' }, 'x24432'],
  [{ chord: 'C9' }, 'x32333'],
  [{ chord: 'D/F#' }, '200232'],
  [{ chord: 'C', frets: [7, 12] }, '8 10 10 9 8 8'],
  [{ chord: 'G', pattern: 'caged' }, '355433'],
  [{ chord: 'G7', pattern: 'caged' }, '353433'],
  [{ chord: 'C', pattern: 'caged', shape: 'G' }, '875558'],
  [{ chord: 'C', pattern: 'caged', shape: 'D' }, 'x x 10 12 x 12'],
  [{ chord: 'D', capo: 2 }, 'x54232'],
  [{ chord: 'D', tuning: 'dropD' }, '000232'],
  [{ chord: 'G', tuning: 'openG' }, 'x00000'],
])('%j is strummed as %s', (settings, shape) => {
  const { notes } = TUNINGS[settings.tuning ?? 'standard'];
  expect(
    open('G major', { show: 'chord', ...settings }).steps[0].notes,
  ).toEqual(
    readFrets(shape).flatMap((fret, at) => (fret < 0 ? [] : notes[at] + fret)),
  );
});

test('another tuning moves the notes and offers no shapes', () => {
  const dropped = open('D major', { tuning: 'dropD', pattern: 'caged' });
  expect(soundOf(spotOf(dropped.draw(), 6, 0))).toBe(38);
  expect(dropped.heading.detail).toBe('Drop D');
  expect(dropped.labels).not.toContain('Position');
});

test('a capo stops every string, and a window limits the marks', () => {
  const { places, draw } = open('C major', {
    capo: 2,
    frets: [0, 5],
    strings: [1, 2],
  });
  expect(places).toEqual(['1/3', '1/5', '2/3', '2/5']);
  expect(soundOf(spotOf(draw(), 6, 0))).toBe(42);
  expect(litBy(draw(), [60])).toHaveLength(1);
});

test('middle C lights its three places, and a high chord all of its tones', () => {
  const drawing = open('E major').draw();
  expect(litBy(drawing, [60]).map(name => name.slice(0, 2).join(' '))).toEqual([
    'String 4 fret 10',
    'String 3 fret 5',
    'String 2 fret 1',
  ]);
  expect(litBy(drawing, [79])).toEqual([]);
  const tones = litBy(drawing, [72, 76, 79]).map(name => name[2]);
  expect(tones.join(' ')).toBe('C E G G G');
});

test.each([PHONE, { ...PHONE, height: 700 }])(
  'left-handed mirrors the board in %j',
  frame => {
    const right = open('G major').draw(frame);
    const left = open('G major', {}, { leftHanded: true }).draw(frame);
    left.spots.forEach((spot, index) => {
      expect(middleOf(spot).x).toBeCloseTo(
        left.width - middleOf(right.spots[index]).x,
      );
      expect(spot.y).toBe(right.spots[index].y);
    });
    expect(left.focusX).toBeCloseTo(left.width - right.focusX);
  },
);

test('own dots keep their shape and degree in other keys', () => {
  const config = [
    [4, 10],
    [3, 9],
    [2, 8],
  ].reduce((soFar, place) => open('C major', soFar).afterTap(...place), {
    show: 'dots',
  });
  expect(open('D major', config).places).toEqual(['2/10', '3/11', '4/12']);
  expect(open('E major', config).places).toEqual(['2/0', '3/1', '4/2']);
  expect(open('A minor', config).notes).toBe('A C E');
  expect(open('C major', config).places).toEqual(['2/8', '3/9', '4/10']);
});

test('a hidden dot stays hidden in every key, until it is tapped again', () => {
  const config = open('A minor', { pattern: 'box' }).afterTap(6, 5);
  for (const root of rootsFor('minor', 'sharps')) {
    const { marks } = open(`${root} minor`, config);
    expect(
      marks.filter(it => it.string === 6 && it.tone.note === root),
    ).toEqual([]);
  }
  expect(open('A minor', config).afterTap(6, 5).own).toBeNull();
});

test('a question leaves the answer out', () => {
  const { draw, task } = open('G major');
  expect(task).toBe('Mark the notes of G major');
  expect(
    draw({ ...CARD, use: 'question' }).shapes.filter(({ layer }) => layer),
  ).toEqual([]);
});

test('the schema refuses what is not on a guitar', () => {
  const bad = [
    { frets: [9, 3] },
    { frets: [0, 13] },
    { capo: 1.5 },
    { tuning: 'constructor' },
  ];
  expect(bad.filter(it => fretboard.schema.safeParse(it).success)).toEqual([]);
});

test('any fretboard is at most 30 elements, and plays only what it shows', () => {
  const from = (min, max) => fc.integer({ min, max });
  const span = (min, max) =>
    fc.oneof(
      fc.constant([min, max]),
      fc
        .tuple(from(min, max), from(min, max))
        .map(ends => ends.sort((a, b) => a - b)),
    );
  const keys = fc.record({
    root: fc.constantFrom(...rootsFor('major', 'flats'), 'F#', 'G#', 'Cb'),
    scale: fc.constantFrom(...allScales()),
  });
  const dots = fc.array(
    fc.record({ string: from(1, 6), fret: from(0, 12), hidden: fc.boolean() }),
  );
  const configs = fc.record({
    show: fc.constantFrom('scale', 'chord', 'both', 'dots'),
    chord: fc.constantFrom(
      undefined,
      'F#m7b5',
      'Bb13',
      'G7alt',
      'Dsus4',
      'C/F#',
    ),
    labels: fc.constantFrom('note', 'degree'),
    pattern: fc.constantFrom('neck', 'caged', 'box'),
    shape: fc.constantFrom(...'CAGED'),
    box: from(1, 5),
    frets: span(0, 12),
    strings: span(1, 6),
    tuning: fc.oneof(
      fc.constant('standard'),
      fc.constantFrom(...Object.keys(TUNINGS)),
    ),
    capo: from(0, 9),
    own: fc.option(fc.record({ key: keys, dots })),
  });
  const frames = fc.record({
    width: from(200, 1400),
    height: from(130, 900),
    use: fc.constantFrom('screen', 'still', 'question', 'thumbnail'),
  });
  fc.assert(
    fc.property(keys, configs, frames, ({ root, scale }, config, frame) => {
      const { draw, marks, steps } = open(`${root} ${scale}`, config);
      const { shapes, width } = draw(frame);
      // The svg element itself is the thirtieth.
      expect(merge(shapes).length).toBeLessThan(30);
      expect(JSON.stringify(shapes)).not.toMatch(/NaN|null|undefined|Infinity/);
      expect(frame.use === 'screen' || width <= frame.width).toBe(true);
      expect(marks.map(({ midi }) => midi)).toEqual(
        expect.arrayContaining(steps.flatMap(({ notes }) => notes)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
