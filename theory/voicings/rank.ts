import type { Chord } from '../types';
import type { Candidate, Frets, GuitarVoicing, Hold } from './types';

// Costs are in the units of a fingering's effort. The lower, the sooner a teacher would show it.

/** For the shapes taught first, next and later. */
const FAMILIARITY = [12, 7, 4];
const SYSTEMATIC = ['triad', 'shell', 'drop 2', 'drop 3'];
/** By how many frets the highest finger is above the lowest. */
const STRETCH = [0, 0, 0.2, 1, 5];
/** Below D3, notes a step apart blur. */
const MUDDY_BELOW = 50;
const VARIED_COUNT = 40;

/** The flaw between a note and the one below it. Doubled strings add nothing, and wide or low, close intervals sound poor. */
export function roughness(below: number, note: number, isOverBass: boolean) {
  const step = note - below;
  if (step <= 0 || (step <= 2 && note < MUDDY_BELOW)) {
    return 3;
  }
  return step === 1 || step > (isOverBass ? 12 : 9) ? 1.5 : 0;
}

/** The flaws of a stretch, of open strings far from the hand, and of a skip after `gapAfter` notes. */
export const awkwardness = (
  frets: Frets,
  low: number,
  high: number,
  gapAfter: number,
) =>
  STRETCH[high - low] +
  (high > 4 && frets.includes(0) ? 2.5 : 0) +
  (gapAfter === 0 ? 0 : gapAfter === 1 ? 0.8 : 2.5);

/** `heard` counts each pitch class. The root matters most, and the third of an eleventh chord is better left out. */
export function thinness({ tones, quality }: Chord, heard: number[]) {
  let cost = 0;
  for (let index = 0; index < tones.length; index++) {
    const { pitchClass, degree } = tones[index];
    if (degree === '3' && quality.startsWith('11')) {
      cost += heard[pitchClass] ? 2 : 0;
    } else if (!heard[pitchClass]) {
      cost += degree === '1' ? 2 : degree === '5' ? 0.3 : 0.8;
    }
  }
  return cost;
}

export function bassCost({ root, bass, tones }: Chord, lowest: number) {
  const role = tones.find(tone => tone.pitchClass === lowest % 12)?.role;
  if (bass !== root || role === 'root') {
    return 0;
  }
  // The richer a chord, the more an inversion sounds like another one.
  return (role === 'other' ? 1.5 : 0) + tones.length * 0.75;
}

export function costOf(
  chord: Chord,
  { low, flaws, thin }: Candidate,
  { notes, form, isOpen, isTriad, startingString }: GuitarVoicing,
  { effort, stage }: Hold,
) {
  if (stage !== undefined && bassCost(chord, notes[0]) === 0) {
    return thin + (isOpen ? 0 : 1 + low * 0.4) - FAMILIARITY[stage];
  }
  const known = stage !== undefined && chord.tones.length === 3 ? 2.5 : 0;
  const odd =
    form && SYSTEMATIC.includes(form) ? 0 : notes.length < 4 ? 3 : 1.5;
  const growl = isTriad ? startingString - 3 : 0;
  const trouble = flaws + effort;
  return thin + trouble + low * 0.2 + odd + growl - known;
}

/** An id ends in its frets, so a shape without its top strings has the start of the whole one's. */
function firstHolding(id: string, voicings: GuitarVoicing[]) {
  const stem = id.replace(/x[x-]*$/, '');
  return voicings.findIndex(other => other.id.startsWith(stem));
}

/** Moves back those that only drop the top strings of a better one, so that the first few all differ. */
export function varied(ranked: GuitarVoicing[]) {
  const first = ranked.slice(0, VARIED_COUNT);
  const fresh: GuitarVoicing[] = [];
  const repeats: GuitarVoicing[] = [];
  first.forEach((voicing, index) => {
    const { id, form } = voicing;
    const mayRepeat = form !== 'shell' && form !== 'power' && id.endsWith('x');
    const isRepeat = mayRepeat && firstHolding(id, first) < index;
    (isRepeat ? repeats : fresh).push(voicing);
  });
  return fresh.concat(repeats, ranked.slice(VARIED_COUNT));
}
