import { Note } from 'tonal';
import { mod12, pitchClass, toneOf } from '../notes';
import type { Chord, Tone } from '../types';

/** The usual spelling of each semitone above a root. */
export const PLAIN_INTERVALS = '1P 2m 2M 3m 3M 4P 5d 5P 6m 6M 7m 7M'.split(' ');

export const hasDegree = ({ tones }: Chord, ...degrees: string[]) =>
  tones.some(({ degree }) => degrees.includes(degree));

export const isDominant = (chord: Chord) =>
  hasDegree(chord, '3') && hasDegree(chord, 'b7');

/** Whether players leave a tone out without changing the chord's name: the fifth of C7, the ninth of C13. */
export function isSpare(chord: Chord, { degree }: Tone) {
  const size = chord.tones.length;
  return (
    (degree === '5' && size > 3) ||
    (degree === '9' && size > 5 && hasDegree(chord, '11', '13')) ||
    (degree === '3' && chord.quality.startsWith('11'))
  );
}

/** A voicing needs one tone of each group. Only `alt` has a choice: either fifth and either ninth. */
export function definingTones(chord: Chord): Tone[][] {
  const kept = chord.tones.filter(tone => !isSpare(chord, tone));
  if (!chord.quality.includes('alt')) {
    return kept.map(tone => [tone]);
  }
  const stepOf = (tone: Tone) => tone.degree.replace(/\D/g, '');
  return [...new Set(kept.map(stepOf))].map(step =>
    kept.filter(tone => stepOf(tone) === step),
  );
}

/** What a pitch is to a chord. A bass or any other note from outside it has the role `other`. */
export function toneIn(chord: Chord, pitch: number): Tone {
  const own = inversionOf(chord, pitch);
  if (own >= 0) {
    return chord.tones[own];
  }
  const above = mod12(pitch - pitchClass(chord.root));
  const tone = toneOf(chord.root, PLAIN_INTERVALS[above]);
  const isBass = tone.pitchClass === pitchClass(chord.bass);
  return { ...tone, note: isBass ? chord.bass : tone.note, role: 'other' };
}

/** 0 with the root in the bass, 1 with the next tone, and so on. -1 if the bass is not of the chord. */
export function inversionOf({ tones }: Chord, bass: number) {
  const pitch = mod12(bass);
  return tones.findIndex(tone => tone.pitchClass === pitch);
}

/** Whether some MIDI notes are the chord: its defining tones, its slash bass lowest, and nothing foreign. */
export function spells(chord: Chord, notes: readonly number[]) {
  const [root, bass] = [chord.root, chord.bass].map(pitchClass);
  const pitches = notes.map(mod12);
  const needs = definingTones(chord).slice(chord.tones.length > 4 ? 1 : 0);
  return (
    (bass === root || mod12(Math.min(...notes)) === bass) &&
    pitches.every(pitch => pitch === bass || inversionOf(chord, pitch) >= 0) &&
    needs.every(group => group.some(tone => pitches.includes(tone.pitchClass)))
  );
}

/** A chord's symbol over the given bass, which never takes a double sign: `C/E`, `Cdim7/A`. */
export function symbolOver(chord: Chord, bass: number) {
  const { note, role } = toneIn(chord, bass);
  const under = note.length > 2 ? Note.simplify(note) : note;
  return chord.root + chord.quality + (role === 'root' ? '' : `/${under}`);
}
