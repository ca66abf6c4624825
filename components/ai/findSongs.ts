import Fuse from 'fuse.js/basic';
import { AI_LIMITS } from '../../model/ai';
import SONGS from './songs.json';

const SHOWN = 4;

const all = Object.entries(SONGS).flatMap(([artist, titles]) =>
  titles.map(song => ({ song, artist })),
);

const index = new Fuse(all, {
  keys: [
    'song',
    { name: 'titleFirst', getFn: ({ song, artist }) => `${song} ${artist}` },
    { name: 'artistFirst', getFn: ({ song, artist }) => `${artist} ${song}` },
  ],
  threshold: 0.25,
  ignoreLocation: true,
  ignoreDiacritics: true,
});

/** The best matches for a title, an artist or both, in the model-compiled list. */
export const findSongs = (search: string) =>
  search && search.length <= AI_LIMITS.name
    ? index.search(search, { limit: SHOWN }).map(({ item }) => item)
    : [];
