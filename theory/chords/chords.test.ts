import fc from 'fast-check';
import { chordRefusal, chordRoots, nameChord, parseChord, QUALITIES } from '.';
import { midiOf, withSigns } from '../notes';
import { fullName, homeKeys } from './about';
import { spells } from './tones';

const SEEDED = { seed: 3, numRuns: 3000 };
const midis = text =>
  text
    .split(' ')
    .map(note => midiOf(note.slice(0, -1), Number(note.slice(-1))));

describe('reading a name', () => {
  test.each([
    ['C', ['c', ' C ', 'CM', 'Cmaj', 'C major', '(C)', '[C]', 'C*', 'C/C']],
    ['Am', ['am', 'A-', 'Ami', 'AMIN', 'a minor', 'a minor chord', 'A–']],
    ['Bb7#9', ['B♭7♯9', 'Bb7(#9)', 'bb7+9', 'B flat 7 sharp 9', 'Bb7/9+']],
    [
      'Cmaj7',
      ['CM7', 'CMAJ7', 'C7M', 'CΔ', 'C^7', 'Cma7', 'Cj7', 'C major 7th'],
    ],
    [
      'CmMaj7',
      ['CmM7', 'Cm(maj7)', 'Cm7M', 'C-Δ7', 'Cm#7', 'Cm(♮7)', 'Cmin/maj7'],
    ],
    [
      'Cm7b5',
      ['Cm7-5', 'Cø', 'CØ7', 'Ch7', 'Cm7/5b', 'Cm7(5-)', 'C half-diminished'],
    ],
    ['Cdim7', ['Cº7', 'C°7', 'Co7', 'C07', 'C diminished seventh']],
    ['Caug', ['C+', 'C+5', 'C5+', 'C(#5)', 'C augmented']],
    ['C7#5', ['C7+', 'C+7', 'Caug7', 'C7+5']],
    ['C6/9', ['C69', 'C6add9', 'C6(9)', 'C9/6']],
    ['Csus4', ['C4', 'Csus', 'CSUS4', 'C(sus4)']],
    ['C7sus4', ['C7sus', 'C7/4', 'Csus7', 'C7(4)']],
    ['Cadd9', ['C(add9)', 'C(9)', 'Cadd(9)', 'CMadd9']],
    ['Cmadd4', ['Cm4', 'Cm(add4)']],
    ['C9', ['C7/9', 'C7(9)', 'Cdom9']],
    ['C13b9', ['C7(b9,13)']],
    ['C5', ['C(no3)', 'C power chord']],
    ['C(b5)', ['C-5', 'CMb5']],
    ['C7alt', ['Calt', 'Calt7']],
    ['Cmaj7#11', ['Cmaj7+4', 'CΔ7(#4)', 'C^7#11']],
    ['C7#9', ['C7(b10)', 'C7-10']],
    ['B7', ['H7']],
    ['G/B', ['G/H', 'g/b', 'G over B', 'G\\B']],
    ['C6/9/E', ['C69/E']],
  ])('%s', (symbol, spellings) => {
    for (const text of [symbol, ...spellings]) {
      expect([text, parseChord(text)?.symbol]).toEqual([text, symbol]);
    }
  });

  test.each([
    ['Cdim7', 'C Eb Gb Bbb'],
    ['Bb7#9', 'Bb D F Ab C#'],
    ['D#maj9', 'D# F## A# C## E#'],
    ['G13', 'G B D F A E'],
    ['C7b13', 'C E Bb Ab'],
    ['A2', 'A B C# E'],
    ['Ab5', 'Ab Eb'],
    ['C/D', 'C E G'],
  ])('%s is %s', (symbol, notes) => {
    expect(parseChord(symbol).notes.join(' ')).toBe(notes);
  });

  test.each([
    '',
    'Cxyz',
    'X7',
    'G14',
    'C77',
    'Cadd',
    'dom7',
    '♭7',
    'A/C#m',
    'C G',
    'Am Dm',
    'Cdimaug',
    'constructor',
    'C'.padEnd(49, '('),
  ])('refuses “%s”', text => {
    expect(parseChord(text)).toBeNull();
    expect(chordRefusal(text)).toMatch(/chord/);
  });

  test('a refusal offers the nearest names', () => {
    expect(chordRefusal('Cmja7')).toMatch(
      /^Can’t read “Cmja7” as a chord. Did you mean Cmaj7/,
    );
    expect(chordRefusal('F#su4')).toMatch(/Did you mean F♯sus4/);
    expect(chordRefusal('Am7')).toBeUndefined();
  });

  test('every listed quality is in our own spelling, and reads from its full name too', () => {
    for (const { symbol } of QUALITIES) {
      for (const root of chordRoots(symbol, 'flats')) {
        const chord = parseChord(root + symbol);
        expect(chord).toMatchObject({ root, quality: symbol });
        expect(parseChord(fullName(chord))).toEqual(chord);
      }
    }
  });

  test('any text is refused or read, and what is read reads back the same', () => {
    const word = fc.constantFrom(
      ...'m M maj dim aug sus add no alt ø + - b # ( ) / 2 3 4 5 6 7 9 11 13 b5 #5 b9 #9 #11 b13 add9 add3 no3 no5 /E'.split(
        ' ',
      ),
    );
    const plausible = fc
      .tuple(fc.constantFrom('C', 'Bb', 'f#'), fc.array(word, { maxLength: 5 }))
      .map(([root, words]) => root + words.join(''));
    fc.assert(
      fc.property(
        fc.oneof(plausible, plausible, fc.string({ unit: 'binary' })),
        text => {
          const chord = parseChord(text);
          expect(chord && parseChord(withSigns(chord.symbol))).toEqual(chord);
        },
      ),
      SEEDED,
    );
  });
});

describe('naming notes', () => {
  test.each([
    ['E3 G3 C4', 'C/E'],
    ['C3 E3 A3', 'Am/C'],
    ['C3 E3 G3 A3', 'C6'],
    ['A2 C3 E3 G3', 'Am7'],
    ['C3 D3 G3', 'Csus2'],
    ['G2 C3 D3', 'Gsus4'],
    ['D3 C4 E4 G4', 'C/D'],
    ['C3 E3 Bb3', 'C7'],
    ['F3 G3 B3 D4', 'G7/F'],
    ['B2 F3 A3 D4', 'Bm7b5'],
    ['G2 F3 B3 E4', 'G13'],
    ['A2 G3 C4 D4', 'Am11'],
    ['E3 G#3 D4 G4', 'E7#9'],
    ['G#3 B3 D4 F4', 'G#dim7'],
    ['Eb3 G3 Bb3', 'Eb'],
    ['F#2 D3 A3', 'D/F#'],
    ['E2 B2 E3', 'E5'],
  ])('%s is %s', (notes, symbol) => {
    expect(nameChord(midis(notes))[0]).toBe(symbol);
  });

  test('one note has no name', () => {
    expect([nameChord([]), nameChord([48, 60])]).toEqual([[], []]);
  });

  test('every name given reads back as those notes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 40, max: 76 }), { maxLength: 6 }),
        notes =>
          nameChord(notes).every(
            name =>
              parseChord(name).symbol === name &&
              spells(parseChord(name), notes),
          ),
      ),
      { ...SEEDED, numRuns: 500 },
    );
  });
});

test('a chord belongs to the keys that hold all its notes', () => {
  const keysOf = symbol =>
    homeKeys(parseChord(symbol)).map(({ root, scale }) => `${root} ${scale}`);
  expect(keysOf('G7')).toEqual(['C major', 'A minor']);
  expect(keysOf('Am')[0]).toBe('A minor');
  expect(keysOf('E7b9')).toEqual(['A harmonic minor']);
});
