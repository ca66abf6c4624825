import { STANDARD_TUNING } from '../neck';
import type { Chord } from '../types';
import { heldRange, MUTED } from './frets';
import type { GuitarVoicing } from './types';

/** For the shapes taught first, next and later. */
const FAMILIARITY = [12, 7, 4];
const NAMED_FORMS = ['triad', 'shell', 'drop 2', 'drop 3'];

/** Below E3, notes a step apart blur. */
const MUDDY_BELOW = 52;

/** Doubled and crossed strings add nothing, and wide or low, close intervals sound poor. */
function roughness(notes: number[]) {
  let cost = 0;
  for (let index = 1; index < notes.length; index++) {
    const step = notes[index] - notes[index - 1];
    if (step <= 0 || (step <= 2 && notes[index] < MUDDY_BELOW)) {
      cost += 2.5;
    } else if (step === 1 || step > (index === 1 ? 11 : 8)) {
      cost += 1;
    }
  }
  return cost;
}

function awkwardness({ frets, form, notes, startingString }: GuitarVoicing) {
  const { low, high } = heldRange(frets);
  const first = STANDARD_TUNING.length - startingString;
  const gap = frets.indexOf(MUTED, first);
  const skips = gap > 0 && gap < first + notes.length;
  return (
    low * 0.2 +
    [0, 0, 0.2, 1, 4][high - low] +
    (frets.includes(0) && high > 4 ? 2.5 : 0) +
    (skips ? (gap === first + 1 ? 0.8 : 2.5) : 0) +
    (form && NAMED_FORMS.includes(form) ? 0 : notes.length < 4 ? 3 : 1.5)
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
      cost += degree === '1' ? 2 : 0.3;
    }
  }
  return cost;
}

/** The lower, the sooner a teacher would show it. `stage` is that of a familiar shape. */
export function costOf(
  chord: Chord,
  voicing: GuitarVoicing,
  effort: number,
  stage?: number,
) {
  const { frets, notes, inversion, isOpen } = voicing;
  const inverted = inversion !== 0 && chord.bass === chord.root;
  const thin = thinness(chord, notes);
  if (stage !== undefined && !inverted) {
    return (
      thin + (isOpen ? 0 : 1 + heldRange(frets).low * 0.4) - FAMILIARITY[stage]
    );
  }
  const underBass = inverted
    ? chord.tones[inversion].role === 'other'
      ? 4
      : 2.2
    : 0;
  const known = stage !== undefined && chord.tones.length === 3 ? 2.5 : 0;
  return (
    effort * 0.8 +
    awkwardness(voicing) +
    roughness(notes) +
    thin +
    underBass -
    known
  );
}
