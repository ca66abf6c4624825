import { cached } from '../cached';
import { parseChord } from '../chords';
import { inversionOf, toneIn } from '../chords/tones';
import { STRINGS } from '../neck';
import type { Chord } from '../types';
import { heldRange, MUTED, notesOf, writeFrets } from './frets';
import { fingersFor, holdOf } from './hold';
import { costOf, varied } from './rank';
import { shapesOf } from './search';
import type { Frets, GuitarVoicing } from './types';

const LAST_OPEN_FRET = 4;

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
  { notes, fingers, inversion, isOpen, isTriad }: GuitarVoicing,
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
  const root = chord.tones[0].pitchClass;
  if (inversion !== 0 && !notes.some(note => note % 12 === root)) {
    return 'rootless';
  }
  return notes.length === 4 ? dropForm(notes) : undefined;
}

/** Any shape as a voicing of a chord, with its usual fingers unless others are given. */
export function guitarVoicing(
  chord: Chord,
  frets: Frets,
  fingers: readonly number[] = fingersFor(frets),
  notes = notesOf(frets),
) {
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
    isOpen: frets.includes(0) && heldRange(frets).high <= LAST_OPEN_FRET,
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
  const ranked: { voicing: GuitarVoicing; cost: number }[] = [];
  shapesOf(chord).forEach(shape => {
    const hold = holdOf(shape);
    if (hold) {
      const { frets, notes } = shape;
      const voicing = guitarVoicing(chord, frets, hold.fingers, notes);
      ranked.push({ voicing, cost: costOf(chord, shape, voicing, hold) });
    }
  });
  return varied(ranked.sort((a, b) => a.cost - b.cost).map(it => it.voicing));
});
