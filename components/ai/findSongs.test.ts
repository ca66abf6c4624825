import { findSongs } from './findSongs';
import SONGS from './songs.json';

test('there are at least 300 songs', () => {
  expect(new Set(Object.values(SONGS).flat()).size).toBeGreaterThan(300);
});

test.each([
  ['wonderwal', 'Wonderwall'],
  ['LET IT BE', 'Let It Be'],
  ['beatles yesterday', 'Yesterday'],
  ['creep radiohead', 'Creep'],
  ['hallelujah by leonard cohen', 'Hallelujah'],
  ['fur elise', 'Für Elise'],
  ['don’t stop believing', "Don't Stop Believin'"],
  ['one', 'One'],
])('%j finds %s first', (search, song) => {
  expect(findSongs(search)[0].song).toBe(song);
});

test('an artist finds their songs, and nonsense none', () => {
  expect(findSongs('coldplay').map(it => it.artist)).toEqual(
    Array(4).fill('Coldplay'),
  );
  expect(findSongs('zzqqxx')).toEqual([]);
});
