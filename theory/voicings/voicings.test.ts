import { guitarVoicing, guitarVoicings, isPlayable, pianoVoicings } from '.';
import { parseChord } from '../chords';
import { fretsRefusal, readFrets, writeFrets } from './frets';

const written = ({ frets, fingers }) =>
  `${writeFrets(frets)} ${fingers.join('')}`;

describe('guitar', () => {
  test.each([
    ['C', 'x32010 032010'],
    ['A', 'x02220 001230'],
    ['E', '022100 023100'],
    ['Dm', 'xx0231 000231'],
    ['F', '133211 134211'],
    ['Bb', 'x13331 012341'],
    ['Bm', 'x24432 013421'],
    ['F#m', '244222 134111'],
    ['C#m', 'x46654 013421'],
    ['B7', 'x21202 021304'],
    ['C7', 'x32310 032410'],
    ['Fmaj7', 'xx3210 003210'],
    ['Bm7b5', 'x2323x 013240'],
    ['E7#9', 'x7678x 021340'],
    ['G7alt', '3x3444 102333'],
    ['C7#5#9', 'x32344 021344'],
    ['G5', '355xxx 134000'],
    ['G/B', 'x20003 010002'],
  ])('%s opens on %s', (symbol, shape) => {
    expect(written(guitarVoicings(symbol)[0])).toBe(shape);
  });

  test.each([
    ['Cmaj7', 'x3545x', 'drop 2'],
    ['G7', '3x343x', 'drop 3'],
    ['G7', '3x34xx', 'shell'],
    ['C9', 'xx2333', 'rootless'],
    ['C', 'x35x5x', 'spread triad'],
  ])('%s has %s, a %s', (symbol, frets, form) => {
    expect(
      guitarVoicings(symbol).find(it => writeFrets(it.frets) === frets).form,
    ).toBe(form);
  });

  test('a triad has its three inversions on each set of three strings', () => {
    const found = guitarVoicings('C')
      .filter(({ form }) => form === 'triad')
      .map(({ startingString, inversion }) => `${startingString} ${inversion}`);
    expect(new Set(found).size).toBe(12);
  });

  test('the best dozen hold barres, triads and inversions', () => {
    const best = guitarVoicings('C').slice(0, 12);
    expect(best.map(it => it.form)).toEqual(
      expect.arrayContaining(['open', 'barre', 'triad']),
    );
    expect(new Set(best.map(it => it.inversion)).size).toBe(3);
  });

  test('a listed shape is the same voicing when it is typed, on every root', () => {
    const listed = ['E7', 'F7', 'Bb7', 'Am9', 'C#m9', 'D/F#'].flatMap(symbol =>
      guitarVoicings(symbol),
    );
    expect(
      listed.map(({ name, frets }) => guitarVoicing(parseChord(name), frets)),
    ).toEqual(listed);
  });

  test.each([
    ['C', 199],
    ['Em7', 508],
    ['G6/9', 188],
    ['E11', 870],
  ])('%s has %i voicings', (symbol, count) => {
    expect(guitarVoicings(symbol)).toHaveLength(count);
  });

  test('a shape that no hand holds gets no fingers', () => {
    expect(
      isPlayable(guitarVoicing(parseChord('C'), readFrets('x32018'))),
    ).toBe(false);
  });

  test.each([
    ['X 3 2 O 1 O', 'x32010'],
    ['x-3-2-0-1-0', 'x32010'],
    ['[-1, 3, 2, 0, 1, 0]', 'x32010'],
    ['8(10)(10)988', '8-10-10-9-8-8'],
    ['8 10 10 9 8 8', '8-10-10-9-8-8'],
  ])('typed frets %s are %s', (text, frets) => {
    expect([writeFrets(readFrets(text)), fretsRefusal(text)]).toEqual([
      frets,
      undefined,
    ]);
  });

  test.each([
    ['81010988', /six strings, not 8/],
    ['x 10 9 8 8', /six strings, not 5/],
    ['x3201q', /numbers for frets/],
    ['x 13 15 15 15 13', /up to 12/],
  ])('typed frets %s are refused', (text, reason) => {
    expect(fretsRefusal(text)).toMatch(reason);
  });
});

describe('piano', () => {
  const ofForm = (symbol, form) =>
    pianoVoicings(symbol)
      .filter(it => it.form === form)
      .map(({ notes, fingers }) => `${notes} ${fingers.join('')}`);

  test('inversions climb, with the usual fingers', () => {
    expect(ofForm('C', 'close')).toEqual([
      '60,64,67 135',
      '64,67,72 125',
      '67,72,76 135',
    ]);
  });

  test('a ninth has its two rootless voicings for the left hand', () => {
    expect(ofForm('Dm9', 'rootless')).toEqual([
      '53,57,60,64 5321',
      '60,64,65,69 5321',
    ]);
  });

  test('a slash bass is always lowest', () => {
    expect(new Set(pianoVoicings('C/D').map(({ notes }) => notes[0]))).toEqual(
      new Set([50]),
    );
  });
});
