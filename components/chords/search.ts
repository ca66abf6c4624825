import Fuse from 'fuse.js/basic';
import { parseChord, QUALITIES } from '../../theory/chords';
import type { Accidentals, Instrument } from '../../theory/types';
import { librarySymbols } from '../../theory/voicings/library';

function qualitiesLike(text: string) {
  const exact = parseChord(`C${text}`);
  const named = QUALITIES.filter(
    ({ symbol }) => exact?.symbol === `C${symbol}`,
  );
  return named.length > 0
    ? named
    : new Fuse(QUALITIES, {
        keys: ['name', 'family'],
        threshold: 0.25,
        ignoreLocation: true,
      })
        .search(text)
        .map(({ item }) => item);
}

/** The chords that a search means: one by its name, or a quality such as `m7` or "diminished" on every root. */
export function searchChords(
  text: string,
  instrument: Instrument,
  accidentals: Accidentals,
) {
  const wanted = text.trim();
  const chord = parseChord(wanted);
  return chord
    ? [chord.symbol]
    : librarySymbols(
        instrument,
        accidentals,
        wanted ? qualitiesLike(wanted) : QUALITIES,
      );
}
