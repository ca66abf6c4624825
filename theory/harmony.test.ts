import { parseChord, QUALITIES } from './chords';
import { chordKey, diatonicChords } from './diatonic';
import { pitchClass } from './notes';
import { numeralOf, originIn } from './numerals';
import { readNumeral } from './roman';
import { allScales, COMMON_SCALES } from './scales';
import { followKey, transposeChord } from './transpose';

const ROOTS = [...'CDEFGAB'].flatMap(it => [it, `${it}#`, `${it}b`]);

const keyOf = name => {
  const [root, ...scale] = name.split(' ');
  return { root, scale: scale.join(' ') };
};
const sound = chord => chord?.notes.map(pitchClass).sort().join();

test.each([
  ['D major', 3, 'I D,ii Em,iii F#m,IV G,V A,vi Bm,vii° C#dim'],
  ['A minor pentatonic', 3, 'i Am,ii° Bdim,III C,iv Dm,v Em,VI F,VII G'],
  [
    'C major',
    4,
    'Imaj7 Cmaj7,ii7 Dm7,iii7 Em7,IVmaj7 Fmaj7,V7 G7,vi7 Am7,viiø7 Bm7b5',
  ],
  ['A harmonic minor', 3, 'i Am,ii° Bdim,III+ Caug,iv Dm,V E,VI F,vii° G#dim'],
  ['A blues', 3, 'I7 A7,IV7 D7,V7 E7'],
])('the chords of %s, with %i notes', (name, size, expected) => {
  const { root, scale } = keyOf(name);
  const chords = diatonicChords(root, scale, size);
  expect(chords.map(it => `${it.numeral} ${it.symbol}`).join()).toBe(expected);
});

test('in every key, a diatonic symbol sounds the stacked notes', () => {
  const wrong = allScales()
    .flatMap(scale =>
      ROOTS.flatMap(root =>
        [3, 4].flatMap(size => diatonicChords(root, scale, size)),
      ),
    )
    .filter(chord => sound(parseChord(chord.symbol)) !== sound(chord));
  expect(wrong.map(it => `${it.symbol} ${it.notes}`)).toEqual([]);
});

test.each([
  ['C major', 'D7', 'V7/V secondary'],
  ['C major', 'E', 'V/vi secondary'],
  ['C major', 'C#dim7', 'vii°7/ii secondary'],
  ['C major', 'C7 F', 'V7/IV secondary'],
  ['C major', 'C7 F7', 'I7 chromatic'],
  ['C major', 'Cm6', 'i6 borrowed'],
  ['C major', 'Fm', 'iv borrowed'],
  ['C major', 'A#', 'bVII borrowed'],
  ['C major', 'Db7', 'bII7 chromatic'],
  ['C major', 'G7b9', 'V7b9 diatonic'],
  ['C minor', 'Dm7b5', 'iiø7 diatonic'],
  ['C minor', 'G', 'V diatonic'],
  ['C minor', 'Bdim7', 'vii°7 diatonic'],
  ['C minor', 'Cm6', 'i6 diatonic'],
  ['A minor', 'D', 'IV borrowed'],
  ['A minor', 'F#m7b5', '#viø7 chromatic'],
  ['A blues', 'A7 D7', 'I7 diatonic'],
])('in %s, %s begins with %s', (name, symbols, expected) => {
  const [chord, next] = symbols.split(' ').map(parseChord);
  const args = [chord, keyOf(name), next];
  expect(`${numeralOf(...args)} ${originIn(...args)}`).toBe(expected);
});

test('a numeral reads back as its chord', () => {
  const chords = ROOTS.flatMap(root =>
    QUALITIES.map(({ symbol }) => parseChord(root + symbol)),
  );
  const wrong = COMMON_SCALES.flatMap(scale => {
    const key = { root: 'D', scale };
    return chords
      .map(chord => [chord, numeralOf(chord, key)])
      .filter(
        ([chord, it]) => sound(readNumeral(it, chordKey(key))) !== sound(chord),
      )
      .map(([chord, it]) => `${scale} ${chord.symbol} ${it}`);
  });
  expect(wrong).toEqual([]);
});

test.each([
  ['Amaj7/C#', 'A', 'C', 'Cmaj7/E'],
  ['Bb', 'C', 'D', 'C'],
  ['A#', 'C', 'D', 'C'],
  ['F#m', 'D', 'F#', 'A#m'],
  ['Db7', 'C', 'Db', 'D7'],
  ['E7/G#', 'Am', 'Cm', 'G7/B'],
])('%s from %s to %s is %s', (symbol, from, to, expected) => {
  expect(transposeChord(symbol, from, to)).toBe(expected);
});

test.each([
  ['C F G', 'C major', 'D major', 'D G A'],
  ['C F G', 'C major', 'A minor', 'Am Dm Em'],
  ['C/E C/B Dm7 Bb D7/F#', 'C major', 'A minor', 'Am/C Am/G Bm7b5 G B7/D#'],
  ['C/E F G Am', 'C major', 'A blues', 'A7/C# D7 E7 F'],
  [
    'Dm9 G13 Cmaj9 C6/9 Fmaj7#11 Am9',
    'C major',
    'C minor',
    'Dm7b5 G13 Cm9 Cm6/9 Fm7 Abmaj9',
  ],
  [
    'Dm7b5 G7b9 Cm6 CmMaj7 Fm9',
    'C minor',
    'F major',
    'Gm7 C7b9 F6 Fmaj7 Bbmaj9',
  ],
  ['Cadd9 Gsus4', 'C major', 'A minor', 'Amadd9 Esus4'],
  ['A7 D7 Am', 'A blues', 'E blues', 'E7 A7 Em'],
  ['Dm7b5 G7b9 Cm6', 'C minor', 'E minor', 'F#m7b5 B7b9 Em6'],
])('%s in %s follows to %s as %s', (symbols, from, to, expected) => {
  const moved = symbols
    .split(' ')
    .map(symbol => followKey(symbol, keyOf(from), keyOf(to)));
  expect(moved.join(' ')).toBe(expected);
});
