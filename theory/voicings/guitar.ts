import { cached } from '../cached';
import { parseChord } from '../chords';
import { inversionOf, toneIn } from '../chords/tones';
import { STRINGS } from '../neck';
import type { Chord } from '../types';
import { fingeringOf } from './fingering';
import { MUTED, notesOf, writeFrets } from './frets';
import { gripOf } from './grips';
import { costOf, flawsOf, varied } from './rank';
import { shapesOf } from './search';
import type { Frets, GuitarVoicing } from './types';

const LAST_OPEN_FRET = 4;

/** Nobody would choose an inversion or a rich chord's shape that has this many more flaws than the best. */
const TOLERANCE = 6.5;

/** Four different notes that would lie within an octave if the bass went up one. */
function dropForm(notes: number[]) {
  const [bass, low, middle, top] = notes;
  const raised = bass + 12;
  if (top - low >= 12 || raised <= low || raised >= top || raised === middle) {
    return undefined;
  }
  if (low >= middle || middle >= top) {
    return undefined;
  }
  return raised > middle ? 'drop 2' : 'drop 3';
}

/** Root, third and seventh alone. */
function isShell(chord: Chord, notes: number[]) {
  const [bass, ...upper] = notes.map(note => toneIn(chord, note).role);
  return (
    bass === 'root' && upper.includes('third') && upper.includes('seventh')
  );
}

function formOf(
  chord: Chord,
  { notes, fingers, isOpen, isTriad }: GuitarVoicing,
) {
  if (chord.quality === '5') {
    return 'power';
  }
  if (isTriad) {
    return notes[2] - notes[0] < 12 ? 'triad' : 'spread triad';
  }
  if (isOpen) {
    return 'open';
  }
  if (fingers.lastIndexOf(1) - fingers.indexOf(1) >= 4) {
    return 'barre';
  }
  if (notes.length === 3 && isShell(chord, notes)) {
    return 'shell';
  }
  if (!notes.some(note => note % 12 === chord.tones[0].pitchClass)) {
    return 'rootless';
  }
  return notes.length === 4 ? dropForm(notes) : undefined;
}

const fingersFor = (frets: Frets) =>
  (gripOf(frets) ?? fingeringOf(frets))?.fingers ?? frets.map(() => 0);

/** Any shape as a voicing of a chord, with its usual fingers unless others are given. */
export function guitarVoicing(
  chord: Chord,
  frets: Frets,
  fingers: readonly number[] = fingersFor(frets),
) {
  const notes = notesOf(frets);
  const voicing: GuitarVoicing = {
    id: `${chord.symbol}_${writeFrets(frets)}`,
    instrument: 'guitar',
    name: chord.symbol,
    root: chord.root,
    quality: chord.quality,
    frets,
    fingers,
    notes,
    inversion: inversionOf(chord, Math.min(...notes)),
    isOpen: frets.includes(0) && frets.every(fret => fret <= LAST_OPEN_FRET),
    isTriad: chord.tones.length === 3 && notes.length === 3,
    startingString: STRINGS[frets.findIndex(fret => fret !== MUTED)],
    form: undefined,
  };
  voicing.form = formOf(chord, voicing);
  return voicing;
}

/** Every playable voicing within frets 0 to 12, the most usual first. None if the name cannot be read. */
export const guitarVoicings = cached((symbol: string): GuitarVoicing[] => {
  const chord = parseChord(symbol);
  if (!chord) {
    return [];
  }
  const shapes = shapesOf(chord).map(frets => {
    const notes = notesOf(frets);
    const isPlain =
      chord.tones.length < 5 && inversionOf(chord, notes[0]) === 0;
    return { frets, isPlain, flaws: flawsOf(chord, frets, notes) };
  });
  const tolerated = Math.min(...shapes.map(({ flaws }) => flaws)) + TOLERANCE;
  const ranked = [];
  for (const { frets, flaws, isPlain } of shapes) {
    const found = (isPlain || flaws <= tolerated) && fingeringOf(frets);
    if (found) {
      const grip = gripOf(frets);
      const voicing = guitarVoicing(chord, frets, (grip ?? found).fingers);
      const cost = costOf(chord, voicing, flaws + found.effort, grip?.stage);
      ranked.push({ voicing, cost });
    }
  }
  return varied(ranked.sort((a, b) => a.cost - b.cost).map(it => it.voicing));
});
