import {
  keyName,
  keySignature,
  nameInKey,
  parentKey,
  relativeKey,
  rootsFor,
} from './keys';
import { allScales, isScale, scaleNotes, scaleRun, scaleTones } from './scales';

test.each([
  ['C', 'minor', 'C D Eb F G Ab Bb'],
  ['F#', 'major', 'F# G# A# B C# D# E#'],
  ['G#', 'harmonic minor', 'G# A# B C# D# E F##'],
  ['A', 'blues', 'A C D Eb E G'],
])('%s %s is %s', (root, scale, notes) => {
  expect(scaleNotes(root, scale).join(' ')).toBe(notes);
});

test('a blue note is not coloured as the fifth', () => {
  const roles = scaleTones({ root: 'A', scale: 'blues' }).map(it => it.role);
  expect(roles.join(' ')).toBe('root third other other fifth seventh');
});

test('only names are scales', () => {
  expect([...allScales(), 'ionian'].every(isScale)).toBe(true);
  expect(['', '2773', '101011010101', '__proto__'].some(isScale)).toBe(false);
});

test('a run ends on the root above', () => {
  expect(scaleRun({ root: 'A', scale: 'minor pentatonic' }, 45, 2)).toEqual([
    45, 48, 50, 52, 55, 57, 60, 62, 64, 67, 69,
  ]);
});

test.each([
  ['D', 'major', 'F# C#'],
  ['Cb', 'major', 'Bb Eb Ab Db Gb Cb Fb'],
  ['G#', 'major', 'C# G# D# A# E# B# F##'],
  ['D', 'dorian', ''],
  ['C', 'lydian', 'F#'],
  ['C', 'melodic minor', 'Bb Eb Ab'],
  ['E', 'blues', 'F#'],
  ['F', 'major blues', 'Bb'],
])('the signature of %s %s is "%s"', (root, scale, signs) => {
  expect(keySignature(root, scale).accidentals.join(' ')).toBe(signs);
});

test('parents and relatives', () => {
  expect(
    [
      parentKey({ root: 'G', scale: 'phrygian' }),
      parentKey({ root: 'A', scale: 'minor pentatonic' }),
      relativeKey({ root: 'E', scale: 'major' }),
      relativeKey({ root: 'G', scale: 'harmonic minor' }),
    ].map(keyName),
  ).toEqual(['E♭ major', 'A minor', 'C♯ minor', 'B♭ major']);
});

test('a key name has signs only where they are meant', () => {
  expect(keyName({ root: 'Bb', scale: 'bebop' })).toBe('B♭ bebop');
  expect(keyName({ root: 'C', scale: 'lydian #5p pentatonic' })).toBe(
    'C lydian ♯5 pentatonic',
  );
  expect(keyName({ root: 'C', scale: 'dorian b2' })).toBe('C dorian ♭2');
});

test('roots take the shorter signature, and the setting breaks ties', () => {
  expect(rootsFor('major', 'sharps').join(' ')).toBe(
    'C Db D Eb E F F# G Ab A Bb B',
  );
  expect(rootsFor('minor', 'flats').join(' ')).toBe(
    'C C# D Eb E F F# G G# A Bb B',
  );
  expect(rootsFor('major', 'flats')[6]).toBe('Gb');
  expect(rootsFor('minor', 'sharps')[3]).toBe('D#');
});

test('the key spells its own notes, and the setting the rest', () => {
  const key = { root: 'F', scale: 'major pentatonic' };
  expect([70, 61].map(it => nameInKey(it, key, 'sharps'))).toEqual([
    'Bb',
    'C#',
  ]);
});
