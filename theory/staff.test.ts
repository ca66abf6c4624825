import { writeScale, writeSignature } from './staff';

const LINES = {
  treble: 'E4 F4 G4 A4 B4 C5 D5 E5 F5 G5'.split(' '),
  bass: { '-1': 'F2', ...'G2 A2 B2 C3 D3 E3 F3 G3'.split(' ') },
};

test.each([
  ['C#', 'treble', 'F5 C5 G5 D5 A4 E5 B4'],
  ['C#', 'bass', 'F3 C3 G3 D3 A2 E3 B2'],
  ['Cb', 'treble', 'B4 E5 A4 D5 G4 C5 F4'],
  ['Cb', 'bass', 'B2 E3 A2 D3 G2 C3 F2'],
])('the signs of %s major stand on the %s staff at %s', (root, clef, at) => {
  const signs = writeSignature({ root, scale: 'major' }, clef);
  expect(signs.map(it => LINES[clef][it.position]).join(' ')).toBe(at);
});

test('Cb4 is written on middle C’s line and sounds MIDI 59', () => {
  const [first] = writeScale({ root: 'Cb', scale: 'major' }, 'treble');
  expect(first).toMatchObject({ midi: 59, position: -2, sign: undefined });
});

test.each([
  ['C', 'harmonic minor', ['B']],
  ['G#', 'melodic minor', ['E#', 'F##']],
  ['A', 'blues', ['Eb', 'E']],
  ['E', 'dorian', []],
])('%s %s needs signs before %j', (root, scale, notes) => {
  const signed = writeScale({ root, scale }, 'bass').filter(
    it => it.sign !== undefined,
  );
  expect(signed.map(({ note, sign }) => note[0] + sign)).toEqual(notes);
});
