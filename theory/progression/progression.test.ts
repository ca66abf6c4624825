import fc from 'fast-check';
import { parseChord } from '../chords';
import { keyName } from '../keys';
import { pitchClass } from '../notes';
import { allScales } from '../scales';
import { followKey } from '../transpose';
import { likeliestKey } from './likeliestKey';
import { chordsIn, MOST_CHORDS, readProgression } from './read';
import { wordRefusal } from './refusal';
import { voiceChords } from './voiceLeading';
import { restate, transposeText, withBar, withoutChord } from './write';

const C = { root: 'C', scale: 'major' };
const D = { root: 'D', scale: 'major' };
const Am = { root: 'A', scale: 'minor' };

const chordsOf = (text, key = C) =>
  chordsIn(readProgression(text, key).bars.flat());

function barsOf(text, key = C) {
  const { bars, unread } = readProgression(text, key);
  const read = bars.map(bar =>
    bar.map(({ chord }) => chord?.symbol ?? '_').join(' '),
  );
  return [...read, ...unread.map(word => `?${word}`)].join('|');
}

test.each([
  ['Dm7b5 G7b9 Cm6', 'Dm7b5|G7b9|Cm6'],
  ['ii7 V7 Imaj7', 'Dm7|G7|Cmaj7'],
  ['C-Am-F-G', 'C|Am|F|G'],
  ['c-am-f-g', 'C|Am|F|G'],
  ['C – Am — F → G, Em; A7 -> D', 'C|Am|F|G|Em|A7|D'],
  ['D-7 G7-C-7 C-add9 F- E-7b5', 'Dm7|G7|Cm7|Cmadd9|Fm|Em7b5'],
  ['I–♭VII–iv-#iv°7', 'C|Bb|Fm|F#dim7'],
  [
    'IIm7 ii-7 iim7 viiø7 viio III+ vi5 Vsus4 I6/9',
    'Dm7|Dm7|Dm7|Bm7b5|Bdim|Eaug|A5|Gsus4|C6/9',
  ],
  ['V7/V V/vi vii°7/ii I/3 G/B', 'D7|E|C#dim7|C/E|G/B'],
  ['C Am | F G | % |', 'C Am|F G|F G'],
  ['C % F\r\n| G / / G7 |', 'C|C|F|G G G G7'],
  ['C |: F | G :| Am', 'C|F|G|F|G|Am'],
  [
    'Verse 1: [C] (G) A minor\n[Chorus]\nB-flat C7(b9, #11)',
    'C|G|Am|Bb|C7b9#11',
  ],
  ['% C xyz G', 'C|G|?%|?xyz'],
  ['C G x2\nF (3x) Am ×2', 'C|G|C|G|F|F|F|Am|Am'],
  ['F |: C | G :| x3', 'F|C|G|C|G|C|G'],
  ['Chorus x2', '?x2'],
  ['| C | N.C. | % | G nc |', 'C|_|_|G _'],
  ['|: C | 1. G :| 2. F |', 'C|G|C|F'],
  ['𝄆 C │ 𝄎 |\n| N1 G 𝄇\nN2 F | ./. ‖', 'C|C|G|C|C|F|F'],
  ['| C . . G |', 'C C C G'],
  ['Key: G minor\n[A]\n| C |\nB: F\n*A C\nB section: G', 'C|F|C|G'],
  ['[A] [D]\n[B7] E\n|: D\nA:|', 'A|D|B7|E|D|A|D|A'],
  ['C7 (b9) F7 alt Am7 b5 D7 #9 e5 b5', 'C7b9|F7alt|Am7b5|D7#9|E5|B5'],
  ['ii7-subV7-I subV7/ii Sub V9/V', 'Dm7|Db7|C|Eb7|Ab9'],
  ['I VII flat', 'C|?VII flat'],
  ['1 4 5 6m', 'C|F|G|Am'],
  ['1-5-6m-4 2m7-5-1 1-7-b6', 'C|G|Am|F|Dm7|G|C|C|B|Ab'],
  ['1/3 5/7 2/#4 1/b7 5/4', 'C/E|G/B|D/F#|C/Bb|G/F'],
  ['5⁷ 5(7) 4maj7 6- 2-11 5 7°', 'G7|G7|Fmaj7|Am|Dm11|G|Bdim'],
  ['b7 4 1', 'Bb|F|C'],
  ['♭7', 'Bb'],
  ['b7', 'B7'],
  ['e7 b7 2', 'E7|B7|?2'],
  ['Verse 1: 1 4 2x\nChorus 2\n1) 5 NC', 'C|F|C|F|G|_'],
  ['|: 1 | 1. 4 :| 2. 5 |', 'C|F|C|G'],
  ['C F Fine G D.C. al Fine', 'C|F|G|C|F'],
  ['1 4 fine 5 (da capo)', 'C|F|G|C|F'],
  ['C G x2 D.C. F', 'C|G|C|G|C|G|F'],
  ['C Segno F To Coda G D. S. al Coda\nCoda: Am', 'C|F|G|F|Am'],
  ['| C |𝄋F | G 𝄌 | Am D.S. al 𝄌 |\n𝄌 | E |', 'C|F|G|Am|F|G|E'],
  ['|: C | 1. G :| 2. F Fine |\nAm DC al fine', 'C|G|C|F|Am|C|F'],
  ['|: C | 𝄋 F :| G | % | D.S.', 'C|F|C|F|G|G|F|G|G'],
  ['1 4maj 7 5 (7)', 'C|Fmaj7|G7'],
  ['', ''],
])('%j is read as %s', (text, bars) => {
  expect(barsOf(text)).toBe(bars);
});

test.each([
  ['1 57', '57', /one chord or several/],
  ['1 145', '145', /one chord or several/],
  ['2-7 1', '2-7', /one chord or several/],
  ['7m7-5 1', '7m7-5', /one chord or several/],
  ['1 6--4', '6--4', /one chord or several/],
  ['1 1/4/5', '1/4/5', /one chord or several/],
  ['1 3/4', '3/4', /time signature.*3maj\/4/],
  ['5/4 1', '5/4', /time signature/],
  ['6/8 C', '6/8', /time signature. Set Beats per bar.$/],
  ['Intro 4 1', 'Intro 4', /Can’t tell/],
  ['1\nOutro 1', 'Outro 1', /Can’t tell/],
  ['1\nRepeat 2', 'Repeat 2', /Can’t tell/],
  ['Capo 2\n1', 'Capo 2', /Can’t tell/],
  ['1 2.', '2.', /as a number chord/],
  ['C 4', '4', /without chord names/],
  ['C ♭7', '♭7', /without chord names/],
  ['C D.S.', 'D.S.', /Segno/],
  ['C D.C. al Coda', 'D.C. al Coda', /To Coda/],
  ['C Fine D.C. al 2nd', 'D.C. al 2nd', /Can’t follow/],
  ['C DC', 'DC', /as a chord/],
])('%j plays only C, and says why not %j', (text, word, reason) => {
  expect(barsOf(text)).toBe(`C|?${word}`);
  expect(wordRefusal(word, readProgression(text, C).numbered)).toMatch(reason);
});

test('numerals in minor take either usual spelling', () => {
  expect(barsOf('i VII bVII VI bVI V7 vii°7 iiø7', Am)).toBe(
    'Am|G|G|F|F|E7|G#dim7|Bm7b5',
  );
});

test('repeats count towards the limit', () => {
  expect(readProgression('C '.repeat(256), C).tooLong).toBe(false);
  const over = readProgression(`C${' %'.repeat(256)}`, C);
  expect([over.tooLong, over.bars.length]).toEqual([true, 256]);
});

test('another key keeps the layout, and numerals stay numerals', () => {
  expect(transposeText('Verse: c-Am | IV  G/B | %', C, D)).toBe(
    'Verse: D-Bm | IV  A/C# | %',
  );
  expect(transposeText('I vi B♭', C, Am)).toBe('i VI G');
  expect(transposeText('b♭-7  a minor', C, C)).toBe('b♭-7  a minor');
  expect(restate('vi Dm E7', C, Am)).toBe('i Dm E7');
});

test('numbers stay numbers, and directions stay as typed', () => {
  const chart = '1-5⁷ Fine ♭7 6- D.C. al Fine';
  expect(transposeText(chart, C, D)).toBe(chart);
  expect(barsOf(chart, D)).toBe('D|A7|C|Bm|D|A7');
  expect(transposeText('C sub V7/ii D.C.', C, D)).toBe('D sub V7/ii D.C.');
  expect(transposeText('1-4-6m b7 2-6m', C, Am)).toBe('1m-4m-6 b7 2 6');
  expect(restate('6m 3(7) 4/2 b7', C, Am)).toBe('1m 5⁷ 6maj/4 ♭2');
  expect(withBar('1 4', parseChord('G7'), C)).toBe('1 4 5⁷');
});

test('adding a chord leaves the other bars alone', () => {
  expect(
    ['', 'C', 'C G | F', '| C G |', '1 4\nChorus'].map(it =>
      barsOf(withBar(it, parseChord('Am'), C)),
    ),
  ).toEqual(['Am', 'C|Am', 'C G|F|Am', 'C G|Am', 'C|F|Am']);
});

test.each([
  ['Verse: |: C | Am | F G :| x3 oops', 1, 'Verse: |: C | F G :| x3 oops'],
  ['|: C | Am :|', 2, '|: Am :|'],
  ['| C Am | F |', 1, '| C | F |'],
  ['C-G-F', 2, 'C-G'],
  ['C-G-F', 1, 'C-F'],
  ['C- F- G7', 2, 'C- F-'],
  ['[C], [G], [F]', 0, '[G], [F]'],
  ['C F % G', 1, 'C F G'],
  ['C % % %', 3, 'C % %'],
  ['| C G | % | % |', 3, '| C G | C | C G |'],
  ['| G / / N.C. |', 0, '| G / N.C. |'],
  ['C F Fine G D.C. al Fine', 3, 'F Fine G D.C. al Fine'],
  ['1-5-6m-4', 1, '1-6m-4'],
  ['1-4-7 2-7', 1, '1 7 2-7'],
  ['b6-b7-1', 2, '♭6-♭7'],
])('%j without chord %i is %j', (text, index, expected) => {
  const { bars } = readProgression(text, C);
  expect(withoutChord(text, bars, bars.flat()[index])).toBe(expected);
});

const GIANT_STEPS = 'B^7 D7 G^7 Bb7 Eb^7 A-7 D7 G^7 F-7 Bb7 Eb^7';

test.each([
  [
    GIANT_STEPS,
    'B',
    'Db',
    'Dbmaj7 E7 Amaj7 C7 Fmaj7 Bm7 E7 Amaj7 Gm7 C7 Fmaj7',
  ],
  [
    GIANT_STEPS,
    'B',
    'E',
    'Emaj7 G7 Cmaj7 Eb7 Abmaj7 Dm7 G7 Cmaj7 Bbm7 Eb7 Abmaj7',
  ],
  ['Gm7 Gb7 Fm7 E7 Ebmaj7', 'Bb', 'G', 'Em7 Eb7 Dm7 Db7 Cmaj7'],
  ['Gm7 Gb7 Fmaj7 bII7', 'F', 'Eb', 'Fm7 E7 Ebmaj7 bII7'],
  ['Am7 D7 Gmaj7', 'Ab', 'G', 'G#m7 C#7 F#maj7'],
  ['C B7 Em C#dim7 Dm', 'C', 'E', 'E D#7 G#m E#dim7 F#m'],
  ['B7 Emaj7 C B7', 'C', 'B', 'Bb7 Ebmaj7 B Bb7'],
  ['Fm Ab Bb C', 'C', 'Eb', 'Abm Cb Db Eb'],
])(
  '%s moves from %s to %s as a chart would have it',
  (text, from, to, moved) => {
    expect(transposeText(text, { ...C, root: from }, { ...C, root: to })).toBe(
      moved,
    );
  },
);

test.each([
  ['Dm7b5 G7b9 Cm6', 'C minor'],
  ['G C D', 'G major'],
  ['Bm G D A', 'B minor'],
  ['Fm7 Bb7 Ebmaj7', 'E♭ major'],
  ['Am G F E7', 'A minor'],
  ['E7 A7 E7 B7', 'E blues'],
  ['F7 Bb7 F7 Cm7 F7 Bb7 Bdim7 F7 D7 Gm7 C7 F7', 'F blues'],
  ['Cm7 Fm7 Cm7 C7alt Fm7 Cm7 Ab7 G7#5 Cm6 G7', 'C minor'],
  ['Bb6 G7 Cm7 F7 Fm7 Bb7 Eb7 Edim7 F7 Bb6 D7 G7 C7 F7', 'B♭ major'],
  ['Dm7 G7 Cmaj7 A7b9', undefined],
  ['Am F C G', undefined],
  ['Dm7 Db7 C', undefined],
  ['Am7 Ab7 Gmaj7', 'G major'],
  ['C E7 A7 D7 G7 C', undefined],
])('from C major, %s suggests %s', (text, name) => {
  const key = likeliestKey(chordsOf(text), C, 'sharps');
  expect(key && keyName(key)).toBe(name);
});

test('open shapes are the first that guitarists learn', () => {
  const shapes = voiceChords(['C', 'Am'], 'guitar', false);
  expect(shapes.map(({ frets }) => frets.join(' '))).toEqual([
    '-1 3 2 0 1 0',
    '-1 0 2 2 1 0',
  ]);
});

test('smooth voices move by a step at most, over each chord’s own bass', () => {
  const voiced = voiceChords(['C', 'F', 'C/E', 'G'], 'piano', true).map(
    it => it.notes,
  );
  expect(voiced.map(([bass]) => bass % 12)).toEqual([0, 5, 4, 7]);
  const moves = voiced
    .slice(1)
    .flatMap(([, ...upper], at) =>
      upper.map((note, voice) => Math.abs(note - voiced[at][voice + 1])),
    );
  expect(Math.max(...moves)).toBe(2);
});

const PIECES = [
  ...'ABCDEFGabdm#♭14579⁷𝄋𝄌/-–|:%()[]°ø+ \n,',
  ...'I V ii vii maj sus sub Verse D.C. D.S. Fine'.split(' '),
  ' ',
  ' ',
];
const keys = fc.record({
  root: fc.constantFrom('C', 'F#', 'Bb', 'Cb', 'B#', 'Fb'),
  scale: fc.constantFrom(...allScales()),
});

test('every root and bass has a number in every scale', () => {
  const notes = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');
  for (const scale of allScales()) {
    const key = { root: 'Eb', scale };
    const text = notes
      .map((root, at) =>
        parseChord(`${root}${at % 2 ? 'dim' : ''}/${notes.at(at - 1)}`),
      )
      .concat(notes.map(root => parseChord(root)))
      .reduce((so, chord) => withBar(so, chord, key), '1');
    const read = chordsOf(text, key).map(({ root, bass }) =>
      [root, bass].map(it => pitchClass(it)),
    );
    expect(read.slice(1)).toEqual([
      ...notes.map((_, at) => [at, (at + 11) % 12]),
      ...notes.map((_, at) => [at, at]),
    ]);
  }
});

test('any text is read and moved without a throw, within the limit', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4000, size: 'max' }),
    fc.string({
      unit: fc.constantFrom(...PIECES),
      maxLength: 2000,
      size: 'max',
    }),
    fc.constantFrom(...PIECES).map(piece => ''.padEnd(4000, piece)),
  );
  fc.assert(
    fc.property(texts, keys, keys, (text, from, to) => {
      const moved = chordsOf(transposeText(text, from, to), to);
      expect(moved.length).toBeLessThanOrEqual(MOST_CHORDS);
    }),
    { seed: 7, numRuns: 80 },
  );
});

test.each([
  'C am F#m7b5 Bb/D D-7 G7b9 ii7 V7/V subV7/vi bVII vii° I/3 Bdim %',
  '1 2 2m7 3m 4 5⁷ 5(7)b9 6m ♭7 b6 #4m7b5 7° 1/3 5/7 2m/4 4/2 1⁶/9 %',
])('a moved text of %s holds exactly the moved chords', words => {
  const sound = ({ bass, notes }) => [bass, ...notes].map(pitchClass);
  const word = fc.constantFrom(...words.split(' '));
  const texts = fc
    .array(fc.tuple(word, fc.constantFrom(' ', '-', ' | ', '\n', ', ')))
    .map(it => it.flat().join('') + words[0]);
  fc.assert(
    fc.property(texts, keys, keys, (text, from, to) => {
      expect(chordsOf(transposeText(text, from, to), to).map(sound)).toEqual(
        chordsOf(text, from).map(it =>
          sound(parseChord(followKey(it.symbol, from, to))),
        ),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
