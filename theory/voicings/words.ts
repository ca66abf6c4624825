import { parseChord, toneIn } from '../chords';
import { spells, symbolOver } from '../chords/tones';
import { octaveOf, spoken } from '../notes';
import type { Chord } from '../types';
import { heldRange, MUTED } from './frets';
import type { Voicing } from './types';

const ORDINALS = ['1st', '2nd', '3rd'];

const noteOf = ({ name }: Voicing, midi: number) =>
  toneIn(parseChord(name)!, midi).note;

/** `inversionName(1)` is `1st inversion`. */
export const inversionName = (inversion: number) =>
  inversion === 0
    ? 'root position'
    : `${ORDINALS[inversion - 1] ?? `${inversion}th`} inversion`;

/** What tells a voicing from its chord's others, the most telling first: `triad` and `1st inversion`. */
export function traitsOf(voicing: Voicing): string[] {
  const { form, inversion } = voicing;
  if (form === 'close') {
    return [inversionName(inversion)];
  }
  const place =
    voicing.instrument === 'guitar'
      ? `fret ${heldRange(voicing.frets).low}`
      : 'own voicing';
  const turned = inversion > 0 && form !== 'rootless';
  return [form ?? place, ...(turned ? [inversionName(inversion)] : [])];
}

/** The symbol of what really sounds, such as `C/E` for an inversion. Nothing if the notes are not the chord. */
export function soundingSymbol(chord: Chord, { notes }: Voicing) {
  if (!spells(chord, notes)) {
    return undefined;
  }
  const hasRoot = notes.some(note => toneIn(chord, note).role === 'root');
  return hasRoot && chord.bass === chord.root
    ? symbolOver(chord, Math.min(...notes))
    : chord.symbol;
}

/** For screen readers: `frets x 3 2 0 1 0`, or `C4, E4, G4`. */
export const spokenShape = (voicing: Voicing) =>
  voicing.instrument === 'guitar'
    ? `frets ${voicing.frets.map(fret => (fret === MUTED ? 'x' : fret)).join(' ')}`
    : voicing.notes
        .map(midi => {
          const note = noteOf(voicing, midi);
          return spoken(note + octaveOf(note, midi));
        })
        .join(', ');
