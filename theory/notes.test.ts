import {
  frequency,
  midiOf,
  octaveOf,
  plainName,
  spoken,
  toneOf,
  withSigns,
} from './notes';

test('the octave belongs to the letter', () => {
  expect([midiOf('Cb', 4), midiOf('B#', 3), midiOf('C', 3)]).toEqual([
    59, 60, 48,
  ]);
  expect([octaveOf('Cb', 59), octaveOf('B', 59)]).toEqual([4, 3]);
});

test('frequencies are equal-tempered from A 440', () => {
  expect(frequency(69)).toBe(440);
  expect(frequency(48)).toBeCloseTo(130.81, 2);
});

test('a pitch without context is named by the setting', () => {
  expect([plainName(61, 'sharps'), plainName(61, 'flats')]).toEqual([
    'C#',
    'Db',
  ]);
});

test.each([
  ['3m', 'Eb', 'b3', 'third'],
  ['5d', 'Gb', 'b5', 'fifth'],
  ['7d', 'Bbb', 'bb7', 'seventh'],
  ['9A', 'D#', '#9', 'other'],
])('%s above C is %s', (interval, note, degree, role) => {
  expect(toneOf('C', interval)).toMatchObject({ note, degree, role });
});

test('signs are shown and spoken', () => {
  expect(['Bb7#9', 'F##', 'Bbb', 'bVII'].map(withSigns)).toEqual([
    'B♭7♯9',
    'F𝄪',
    'B𝄫',
    '♭VII',
  ]);
  expect(spoken('Bb7#9')).toBe('B flat 7 sharp 9');
});
