import { isDominant } from '../chords/tones';
import { rootsFor } from '../keys';
import { mod12, pitchClass } from '../notes';
import { originIn, type Origin } from '../numerals';
import type { Accidentals, Chord, Key } from '../types';

const FIT: Record<Origin, number> = {
  diatonic: 1,
  secondary: 0.55,
  borrowed: 0.45,
  chromatic: 0,
};

/** What the tonic chord adds by where it stands. */
const TONIC = { anywhere: 0.12, first: 0.15, last: 0.1, afterDominant: 0.12 };

function weigh(chords: Chord[], key: Key) {
  const origins = new Map(
    [...new Set(chords)].map(chord => [chord, originIn(chord, key)]),
  );
  const degrees = chords.map(({ root }) =>
    mod12(pitchClass(root) - pitchClass(key.root)),
  );
  // A tritone substitute leads down a semitone as a dominant leads down a fifth.
  const substitutes = chords.map(
    (chord, at) =>
      isDominant(chord) && degrees[at + 1] === mod12(degrees[at] - 1),
  );
  const fits = chords.map((chord, at) =>
    Math.max(FIT[origins.get(chord)!], substitutes[at] ? FIT.secondary : 0),
  );
  const tonics = degrees.map((degree, at) => degree === 0 && fits[at] === 1);
  const fit = fits.reduce((sum, it) => sum + it) / fits.length;
  const cadence = tonics.some(
    (tonic, at) => tonic && (degrees[at - 1] === 7 || substitutes[at - 1]),
  );
  const score =
    fit +
    TONIC.anywhere * Number(tonics.includes(true)) +
    TONIC.first * Number(tonics[0]) +
    TONIC.last * Number(tonics[tonics.length - 1]) +
    TONIC.afterDominant * Number(cadence);
  return { key, score, settled: fit === 1 && tonics.includes(true) };
}

/** Mostly I7, IV7 and V7. */
function isBluesOn(root: string, chords: Chord[]) {
  const on = (...degrees: number[]) =>
    chords.filter(chord =>
      degrees.includes(mod12(pitchClass(chord.root) - pitchClass(root))),
    );
  return (
    on(0).some(isDominant) &&
    on(0, 5, 7).filter(isDominant).length > chords.length / 2
  );
}

/** The major, minor or blues key that explains the chords best, if it does better than the present one. */
export function likeliestKey(
  chords: Chord[],
  present: Key,
  accidentals: Accidentals,
) {
  const own = chords.length > 1 && weigh(chords, present);
  if (!own || own.settled) {
    return undefined;
  }
  const best = ['major', 'minor', 'blues']
    .flatMap(scale =>
      rootsFor(scale, accidentals)
        .filter(root => scale !== 'blues' || isBluesOn(root, chords))
        .map(root => weigh(chords, { root, scale })),
    )
    .reduce((a, b) => (b.score > a.score ? b : a), own);
  return best === own ? undefined : best.key;
}
