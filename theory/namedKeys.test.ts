import { namedKeys } from './namedKeys';

const read = text =>
  namedKeys(text)
    .map(({ root, scale = '' }) => `${root} ${scale}`.trim())
    .join(', ');

test.each([
  ['slow blues in A', 'A'],
  ['slow blues in a', 'A'],
  ['SLOW BLUES IN A', 'A'],
  ['Blues In A With A Shuffle', 'A'],
  ['blues in a for beginners', 'A'],
  ['blues in A played slowly', 'A'],
  ['blues  in\tA7.', 'A'],
  ['blues in a\r\nslow', 'A'],
  ['a ballad in a minor', 'A minor'],
  ['a ballad in a minor, please', 'A minor'],
  ['a ballad in Am', 'A minor'],
  ['a ballad in am', 'A minor'],
  ['an A minor ballad', 'A minor'],
  ['A minor', 'A minor'],
  ['in a flat', 'Ab'],
  ['key of Bb', 'Bb'],
  ['Key: bb', 'Bb'],
  ['in B-flat major', 'Bb major'],
  ['in the key of c sharp minor', 'C# minor'],
  ['in E♭', 'Eb'],
  ['F♯m', 'F# minor'],
  ['a moody F#m ballad', 'F# minor'],
  ['funk, D dorian', 'D dorian'],
  ['in E minor pentatonic', 'E minor pentatonic'],
  ['in B blues', 'B blues'],
  ["I'm in a hurry: a minor blues in E", 'E'],
  ['G D Em C in G', 'G'],
  ['in G, not in E', 'G'],
  ['transpose it up to D', 'D'],
  ['verse in Am and chorus in C', 'A minor, C'],
])('%j names %s', (text, keys) => {
  expect(read(text)).toBe(keys);
});

test.each([
  'in a hurry',
  'IN A HURRY',
  'something sad in a minor key',
  'in a blues style',
  'sung in a flat voice',
  'In A Sentimental Mood',
  'Message in a Bottle',
  'A slow blues',
  'a blues',
  'play a blues for me',
  'A major hit of the sixties',
  'I am a beginner',
  'Am F C G',
  'Em and C',
  'metal in drop D',
  'rock in Eb tuning',
  'a song with a Bm chord',
  'in e.g. a folk style',
  'in a-ha style',
  'in R&B style',
  'like BB King',
  'in B.B. King style',
  'in bed',
])('%j names no key', text => {
  expect(read(text)).toBe('');
});
