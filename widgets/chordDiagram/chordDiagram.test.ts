import fc from 'fast-check';
import { pianoVoicings } from '../../theory/voicings';
import { readFrets } from '../../theory/voicings/frets';
import { chordSeed } from '../chordSeed';
import { guitarChord } from '../guitarChord';
import { pianoChord } from '../pianoChord';
import { shownBy } from './config';

const keyOf = (root, scale = 'major') => ({ root, scale });
const C = keyOf('C');
const scene = { key: C, accidentals: 'sharps', leftHanded: false };
const USES = ['screen', 'still', 'question', 'thumbnail'];
const frame = { width: 208, height: 254, use: 'screen' };

const guitar = (chord, frets) =>
  guitarChord.schema.parse({
    chord,
    chosenIn: C,
    shape: { frets: readFrets(frets) },
  });
const texts = drawing => drawing.shapes.flatMap(shape => shape.text || []);
const field = (kind, config, label) =>
  kind.fields(config, scene).find(it => it.label === label);
const after = (config, actions) =>
  Object.assign({}, config, ...actions.map(it => it.patch));

test('a new widget shows its key’s tonic chord', () => {
  const inEMinor = { ...scene, key: keyOf('E', 'minor') };
  expect(guitarChord.heading(guitarChord.schema.parse({}), inEMinor)).toEqual({
    title: 'Em',
    detail: 'i',
  });
});

test.each([
  [
    'the usual shape stays the usual one',
    'F',
    '133211',
    keyOf('G'),
    'C_x32010',
  ],
  ['a chord keeps its degree', 'F', '133211', keyOf('A', 'minor'), 'Dm_xx0231'],
  ['a slash bass follows', 'G/B', 'x20003', keyOf('G'), 'D/F#_200232'],
  ['a triad slides', 'C', 'xxx553', keyOf('D'), 'D_xxx775'],
  [
    'a triad stays one in minor',
    'C',
    'xxx553',
    keyOf('C', 'minor'),
    'Cm_xxx543',
  ],
  ['its own key restores it', 'C', '8x0010', C, 'C_8x0010'],
])('in another key, %s', (_, chord, frets, key, id) => {
  expect(shownBy('guitar', guitar(chord, frets), key).voicing.id).toBe(id);
});

test.each(['C', 'D', 'F#', 'G', 'Bb'])(
  'a piano voicing keeps its kind and its arrows in %s',
  root => {
    const captions = pianoVoicings('Dm9').map(voicing => {
      const config = pianoChord.schema.parse(
        chordSeed('piano', 'Dm9', C, voicing).config,
      );
      return texts(
        pianoChord.draw(config, { ...scene, key: keyOf(root) }, frame),
      ).at(-1);
    });
    expect(captions).toEqual(
      pianoVoicings('Dm9').map(({ form }) =>
        expect.stringContaining(`${form} · `),
      ),
    );
  },
);

test('swiping stores the shape, and wraps at twelve unless all are asked for', () => {
  const config = guitarChord.schema.parse(chordSeed('guitar', 'C', C).config);
  const draw = it => guitarChord.draw(it, scene, frame);
  const back = it => texts(draw(after(it, draw(it).swipe.previous))).at(-1);
  expect(after(config, draw(config).swipe.next).shape.frets).toEqual(
    readFrets('x35553'),
  );
  expect(back(config)).toMatch(/12 of 12$/);
  expect(back({ ...config, all: true })).toMatch(/(\d{3}) of \1$/);
});

test('a shape of one’s own is named, and no swipe can lose it', () => {
  const config = guitar('G', '320003');
  const typed = text => ({
    ...config,
    ...field(guitarChord, config, 'Frets').patch(text),
  });
  expect(guitarChord.heading(typed('xx201x'), scene).title).toBe('C/E');
  expect(guitarChord.heading(typed('xxx740'), scene).title).toBe('Own shape');
  expect(guitarChord.draw(typed('xxx740'), scene, frame).swipe).toBeUndefined();
});

test('a stored name never titles a shape that is not that chord', () => {
  expect(guitarChord.heading(guitar('Am', '320003'), scene).title).toBe(
    'Own shape',
  );
});

test('a fingering can be changed, but not to one that cannot be', () => {
  const fingering = field(guitarChord, guitar('G', '320003'), 'Fingering');
  expect(fingering.refusal('320004')).toBeUndefined();
  expect(fingering.patch('320004').shape.fingers).toEqual([3, 2, 0, 0, 0, 4]);
  expect(fingering.refusal('110002')).toMatch(/two different frets/);
  expect(fingering.refusal('210000')).toMatch(/needs a finger/);
});

test('left-handed mirrors the box', () => {
  const xs = leftHanded =>
    guitarChord
      .draw(guitar('C', 'x35553'), { ...scene, leftHanded }, frame)
      .shapes.flatMap(it => it.x ?? []);
  expect(xs(true).map(x => Math.round(frame.width - x))).toEqual(
    xs(false).map(Math.round),
  );
});

describe.each([
  [
    guitarChord,
    fc.record({
      frets: fc.array(fc.integer({ min: -1, max: 12 }), {
        minLength: 6,
        maxLength: 6,
      }),
    }),
  ],
  [
    pianoChord,
    fc.record({
      notes: fc
        .uniqueArray(fc.integer({ min: 21, max: 108 }), { maxLength: 6 })
        .map(it => it.sort((a, b) => a - b)),
      left: fc.nat(6),
    }),
  ],
])('widget %#', (kind, shapes) => {
  test('a question shows no name, note or role', () => {
    const config = kind.schema.parse({ chord: 'Am7', labels: 'note' });
    const drawing = kind.draw(config, scene, { ...frame, use: 'question' });
    expect(texts(drawing).join('')).not.toMatch(/[A-G]/);
    expect(drawing.shapes.map(it => it.fill)).not.toContain('root');
  });

  test('the schema refuses what it cannot show', () => {
    const bad = [
      { chord: 'Cxyz' },
      { shape: { frets: [99], notes: [64, 60] } },
    ];
    expect(bad.map(it => kind.schema.safeParse(it).success)).toEqual([
      false,
      false,
    ]);
  });

  test('any stored shape fills its frame, in any key', () => {
    fc.assert(
      fc.property(
        shapes,
        fc.constantFrom('C', 'F#', 'Bb'),
        fc.constantFrom(...USES),
        (shape, root, use) => {
          const config = kind.schema.parse({ chord: 'C', chosenIn: C, shape });
          const there = { ...scene, key: keyOf(root) };
          const drawing = kind.draw(config, there, { ...frame, use });
          const editor = kind
            .fields(config, there)
            .find(it => it.draw)
            .draw(frame);
          expect(drawing).toMatchObject({ width: 208, height: 254 });
          expect(
            [...drawing.shapes, ...editor.shapes]
              .map(it => it.d ?? it.x + it.y)
              .join(),
          ).not.toMatch(/NaN|Infinity/);
        },
      ),
      { seed: 3, numRuns: 30 },
    );
  });
});
