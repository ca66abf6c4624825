import type { Chord } from '../types';
import { heldRange, MUTED } from './frets';
import type { Frets, GuitarVoicing } from './types';

// Costs are in the units of a fingering's effort. The lower, the sooner a teacher would show it.

/** For the shapes taught first, next and later. */
const FAMILIARITY = [12, 7, 4];
const SYSTEMATIC = ['triad', 'shell', 'drop 2', 'drop 3'];
/** By how many frets the highest finger is above the lowest. */
const STRETCH = [0, 0, 0.2, 1, 5];
/** Below D3, notes a step apart blur. */
const MUDDY_BELOW = 50;
const VARIED_COUNT = 40;

/** Doubled strings add nothing, and wide or low, close intervals sound poor. */
function roughness(notes: number[]) {
  let cost = 0;
  for (let index = 1; index < notes.length; index++) {
    const step = notes[index] - notes[index - 1];
    if (step <= 0 || (step <= 2 && notes[index] < MUDDY_BELOW)) {
      cost += 3;
    } else if (step === 1 || step > (index === 1 ? 12 : 9)) {
      cost += 1.5;
    }
  }
  return cost;
}

function awkwardness(frets: Frets, sounding: number) {
  const { low, high } = heldRange(frets);
  const first = frets.findIndex(fret => fret !== MUTED);
  const gap = frets.indexOf(MUTED, first);
  const skips = gap > 0 && gap < first + sounding;
  return (
    STRETCH[high - low] +
    (high > 4 && frets.includes(0) ? 2.5 : 0) +
    (skips ? (gap === first + 1 ? 0.8 : 2.5) : 0)
  );
}

/** The root matters most. The third of an eleventh chord is better left out. */
function thinness({ tones, quality }: Chord, notes: number[]) {
  let cost = 0;
  for (const { pitchClass, degree } of tones) {
    const sounds = notes.some(note => note % 12 === pitchClass);
    if (degree === '3' && quality.startsWith('11')) {
      cost += sounds ? 2 : 0;
    } else if (!sounds) {
      cost += degree === '1' ? 2 : degree === '5' ? 0.3 : 0.8;
    }
  }
  return cost;
}

function bassCost({ root, bass, tones }: Chord, lowest: number) {
  const role = tones.find(tone => tone.pitchClass === lowest % 12)?.role;
  if (bass !== root || role === 'root') {
    return 0;
  }
  // The richer a chord, the more an inversion sounds like another one.
  return (role === 'other' ? 1.5 : 0) + tones.length * 0.75;
}

/** What is wrong with a shape, whoever fingers it and wherever it lies. */
export const flawsOf = (chord: Chord, frets: Frets, notes: number[]) =>
  awkwardness(frets, notes.length) +
  roughness(notes) +
  bassCost(chord, notes[0]);

/** `trouble` is a voicing's flaws and effort, and `stage` is how early it is taught, if at all. */
export function costOf(
  chord: Chord,
  voicing: GuitarVoicing,
  trouble: number,
  stage?: number,
) {
  const { frets, notes, form = '', isOpen, isTriad, startingString } = voicing;
  const { low } = heldRange(frets);
  const thin = thinness(chord, notes);
  if (stage !== undefined && bassCost(chord, notes[0]) === 0) {
    return thin + (isOpen ? 0 : 1 + low * 0.4) - FAMILIARITY[stage];
  }
  const known = stage !== undefined && chord.tones.length === 3 ? 2.5 : 0;
  const odd = SYSTEMATIC.includes(form) ? 0 : notes.length < 4 ? 3 : 1.5;
  const growl = isTriad ? startingString - 3 : 0;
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
  const repeats = first.filter(
    ({ id, form }, index) =>
      form !== 'shell' && form !== 'power' && firstHolding(id, first) < index,
  );
  return first
    .filter(voicing => !repeats.includes(voicing))
    .concat(repeats, ranked.slice(VARIED_COUNT));
}
