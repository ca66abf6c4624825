import { cached } from '../cached';
import { rootsFor } from '../keys';
import { mod12 } from '../notes';
import { scaleTones } from '../scales';
import type { Accidentals, Key } from '../types';
import { parseChord } from './parse';
import { QUALITIES } from './qualities';
import { isSpare, symbolOver, toneIn } from './tones';

/** Named when a shape is one, though no list offers them. */
const RARE = `no5 7sus2 7no3 maj7sus2 maj7sus4 maj7no3 6sus2 6sus4 sus2sus4 13sus4 7sus4b9
  madd11 m7add11 m7add13 7add11 7add13 maj7add13 add9add11 add#11 addb9 mb6 (b5) m#5
  m7#5 m7b9 m9b5 m11b5 dimMaj7 9b5 7b5b9 7b5#9 13#9 13#11 maj9#11 maj11`;

function homeScale(quality: string) {
  if (/^(dim|m\d+b5)/.test(quality)) {
    return 'locrian';
  }
  return /^m(?!aj)/.test(quality) ? 'minor' : 'major';
}

const usualRoots = cached(rootsFor);

/** The twelve roots from C as the key spells them, or else as charts do for a quality: Db but C#m. */
export const chordRoots = (
  quality: string,
  accidentals: Accidentals,
  key?: Key,
) =>
  usualRoots(homeScale(quality), accidentals).map((root, pitch) => {
    const own = key && scaleTones(key).find(tone => tone.pitchClass === pitch);
    return own && own.note.length < 3 ? own.note : root;
  });

/** How far-fetched it is to hear these semitones above a root as a quality: Infinity if they are not it. */
function strain(quality: string, bass: number, upper: number[]) {
  const chord = parseChord(`C${quality}`)!;
  const own = chord.tones.map(tone => tone.pitchClass);
  const missing = chord.tones.filter(
    ({ pitchClass }) => pitchClass !== bass && !upper.includes(pitchClass),
  );
  const foreignBass = !own.includes(bass);
  if (
    upper.some(step => !own.includes(step)) ||
    missing.some(tone => foreignBass || !isSpare(chord, tone)) ||
    (foreignBass && own.length < 3)
  ) {
    return Infinity;
  }
  const isInversion = toneIn(chord, bass).role !== 'other';
  const slash = quality === '' || quality === 'm' ? 4.2 : 5.5;
  const underBass = bass === 0 ? 0 : isInversion ? 3 : slash;
  // A root under its third and seventh is a whole chord to the ear.
  const roles = upper.map(step => toneIn(chord, step).role);
  const isShell =
    bass === 0 && roles.includes('third') && roles.includes('seventh');
  const gaps = missing.length === 0 ? 0 : isShell ? 0.5 : 2;
  return own.length + gaps + underBass;
}

/** The names of some MIDI notes, the plainest first: E G C is `C/E` before `Em#5`. */
export function nameChord(
  midiNotes: readonly number[],
  accidentals: Accidentals = 'sharps',
  key?: Key,
) {
  const [bass, ...upper] = [...midiNotes].sort((a, b) => a - b);
  const qualities = [...QUALITIES.map(it => it.symbol), ...RARE.split(/\s+/)];
  return [...new Set(midiNotes.map(mod12))]
    .flatMap(root => {
      const steps = upper.map(note => mod12(note - root));
      return qualities.map((quality, index) => {
        const rarity = index < QUALITIES.length ? index / 50 : 3.6;
        const cost = strain(quality, mod12(bass - root), steps) + rarity;
        return { root, quality, cost };
      });
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ root, quality }) => {
      const symbol = chordRoots(quality, accidentals, key)[root] + quality;
      return symbolOver(parseChord(symbol)!, bass);
    });
}
