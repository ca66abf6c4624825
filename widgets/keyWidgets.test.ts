import { originOf, textWidth } from '../drawing/measure';
import { rootsFor } from '../theory/keys';
import { allScales, COMMON_SCALES } from '../theory/scales';
import { kindOf } from '.';
import { keySchema } from './schemas';

const C = { root: 'C', scale: 'major' };

function open(type, key = C, stored = {}, frame = {}) {
  const kind = kindOf(type);
  const args = [kind.schema.parse(stored), { key, accidentals: 'sharps' }];
  const drawing = kind.draw(...args, {
    width: 434,
    height: 400,
    use: 'screen',
    ...frame,
  });
  const labels = drawing.shapes.filter(shape => shape.text);
  return {
    ...drawing,
    labels,
    text: labels.map(({ text }) => text).join(' '),
    tap: name => drawing.spots.find(spot => spot.name === name).actions,
    phrase: () => kind.phrase(...args),
    commands: () => kind.commands(...args),
  };
}

function faultsOf({ labels, spots, width, height }) {
  const boxes = labels.map(label => {
    const { x, y } = originOf(label);
    const right = x + textWidth(label.text, label.size, label.weight);
    return { ...label, left: x, right, top: 2 * label.y - y, bottom: y };
  });
  const meet = (a, b) =>
    a !== b &&
    a.left < b.right &&
    b.left < a.right &&
    a.top < b.bottom &&
    b.top < a.bottom;
  const inside = it =>
    it.left >= 0 && it.top >= 0 && it.right <= width && it.bottom <= height;
  const keys = spots.flatMap(({ actions }) =>
    actions.flatMap(it => it.key ?? []),
  );
  return [
    ...boxes
      .filter(a => a.size < 7 || !inside(a) || boxes.some(b => meet(a, b)))
      .map(it => it.text),
    ...keys.filter(key => !keySchema.safeParse(key).success).map(it => it.root),
  ];
}

test.each(['circleOfFifths', 'scaleWheel', 'keySignature', 'modeTable'])(
  '%s keeps its labels whole and apart in every scale',
  type => {
    const { w, h, minW, minH } = kindOf(type).size;
    const frames = [
      { width: w * 113 - 18, height: h * 40 - 66 },
      { width: minW * 113 - 18, height: minH * 40 - 66 },
      { width: 288, height: h * 40 - 66 },
      { width: 1360, height: 800 },
      { width: 300, height: 300, use: 'still' },
      { width: 520, height: 300, use: 'question' },
      { width: 360, height: 270, use: 'thumbnail' },
    ];
    const keys = allScales().flatMap((scale, turn) =>
      rootsFor(scale, turn % 2 ? 'flats' : 'sharps')
        .filter(
          (_, pitch) => COMMON_SCALES.includes(scale) || pitch === turn % 12,
        )
        .map(root => ({ root, scale })),
    );
    const faults = keys.flatMap((key, turn) =>
      faultsOf(open(type, key, {}, frames[turn % frames.length])).map(
        fault => `${key.root} ${key.scale}: ${fault}`,
      ),
    );
    expect(faults).toEqual([]);
  },
);

test.each([
  ['circleOfFifths', 'Em'],
  ['scaleWheel', 'F♯'],
  ['keySignature', 'F♯'],
  ['modeTable', 'F♯'],
])('a %s question leaves out %s', (type, answer) => {
  const key = { root: 'G', scale: 'major' };
  expect(open(type, key, {}, { use: 'still' }).text).toContain(answer);
  expect(open(type, key, {}, { use: 'question' }).text).not.toContain(answer);
});

test('the wheel shows its steps, and only the degrees played so far', () => {
  const wheel = open('scaleWheel', { root: 'A', scale: 'harmonic minor' });
  expect(wheel.text).toContain('W H W W H W+H H');
  const shown = wheel
    .overlay({ notes: [72], cue: '2' })
    .flatMap(it => it.text ?? []);
  expect(shown.join(' ')).toBe('W H A 1 B 2 C ♭3 C minor third');
});

test('the mode table marks each colour note, on one root or with the same notes', () => {
  const marked = ({ labels }) =>
    labels
      .filter(it => it.fill === 'page')
      .map(it => it.text)
      .join(' ');
  expect(marked(open('modeTable'))).toBe('F♯ B B♭ A A♭ D♭ G♭');
  const relatives = open('modeTable', C, { sharing: 'notes', order: 'degree' });
  expect(marked(relatives)).toBe('B B F B F F F');
  const [{ phrase }] = relatives.tap('Play D Dorian');
  expect(phrase.steps.flatMap(it => it.notes)).toEqual([
    62, 64, 65, 67, 69, 71, 72, 74,
  ]);
});

describe('the circle of fifths', () => {
  const typed = { progression: 'C | F G | C', typedIn: C };
  const D = { root: 'D', scale: 'major' };

  test('names the key that a pentatonic takes its chords from', () => {
    const { text } = open('circleOfFifths', {
      root: 'A',
      scale: 'minor pentatonic',
    });
    expect(text).toContain('CHORDS FROM A MINOR i Am ii° B°');
  });

  test('times every chord from the start of the loop', () => {
    const { steps, loop } = open('circleOfFifths', C, {
      ...typed,
      tempo: 90,
      beats: 3,
      loop: true,
    }).phrase();
    expect([steps.map(it => it.at), loop]).toEqual([[0, 2, 3, 4], 6]);
  });

  test('adds a tapped chord in the key that is shown', () => {
    const [, { patch }] = open('circleOfFifths', D, {
      ...typed,
      editing: true,
    }).tap('Add, vi Bm');
    expect(patch).toEqual({ progression: 'D | G A | D | Bm', typedIn: D });
  });

  test('lays out each different chord once', () => {
    const [{ value }] = open('circleOfFifths', D, {
      ...typed,
      instrument: 'guitar',
    }).commands();
    expect(value[0].seeds.map(it => `${it.type} ${it.config.chord}`)).toEqual([
      'guitarChord D',
      'guitarChord G',
      'guitarChord A',
    ]);
  });
});
