import { spells } from '../chords/tones';
import { LAST_FRET } from '../neck';
import { mod12, pitchClass } from '../notes';
import type { Chord, Instrument } from '../types';
import { MUTED } from './frets';
import { guitarVoicing, guitarVoicings } from './guitar';
import { pianoVoicing, pianoVoicings } from './piano';
import type { HandShape, Voicing } from './types';

/** A chord's voicings on either instrument, the most usual first. */
export const voicingsOf = (
  instrument: Instrument,
  symbol: string,
): Voicing[] =>
  instrument === 'guitar' ? guitarVoicings(symbol) : pianoVoicings(symbol);

export const shapeOf = (voicing: Voicing): HandShape =>
  voicing.instrument === 'guitar'
    ? { frets: voicing.frets, fingers: voicing.fingers }
    : { notes: voicing.notes, left: voicing.left };

export function voicingFrom(chord: Chord, shape: HandShape): Voicing {
  if ('frets' in shape) {
    return guitarVoicing(chord, shape.frets, shape.fingers);
  }
  const voicing = pianoVoicing(chord, shape.notes, shape.left);
  const listed = pianoVoicings(chord.symbol).find(it => it.id === voicing.id);
  return { ...voicing, form: listed?.form };
}

/** False for a user's shape that no hand can hold. */
export const isPlayable = (voicing: Voicing) =>
  voicing.fingers.every(
    (finger, index) =>
      finger > 0 ||
      (voicing.instrument === 'guitar' && voicing.frets[index] <= 0),
  );

/** Up by some semitones, or down to the same notes where that is nearer or the neck ends. */
function slid(voicing: Voicing, semitones: number): HandShape {
  if (voicing.instrument === 'piano') {
    const shift = semitones > 6 ? semitones - 12 : semitones;
    return {
      notes: voicing.notes.map(note => note + shift),
      left: voicing.left,
    };
  }
  const up = voicing.frets.map(fret =>
    fret === MUTED ? fret : fret + semitones,
  );
  const fits = up.every(fret => fret <= LAST_FRET);
  return { frets: fits ? up : up.map(fret => fret % 12) };
}

/**
 * What a voicing of one chord becomes for another. The most usual stays the most
 * usual, others slide if they can, and otherwise the nearest in kind stands in.
 */
export function carryOver(
  voicing: Voicing,
  from: Chord,
  to: Chord,
): Voicing | undefined {
  const semitones = mod12(pitchClass(to.root) - pitchClass(from.root));
  const moved = voicingFrom(
    to,
    semitones ? slid(voicing, semitones) : shapeOf(voicing),
  );
  const isRight = spells(to, moved.notes);
  if (!spells(from, voicing.notes) || (isRight && !semitones)) {
    return moved;
  }
  const { instrument, id, form, inversion } = voicing;
  const choices = voicingsOf(instrument, to.symbol);
  const place = voicingsOf(instrument, from.symbol).findIndex(
    it => it.id === id,
  );
  if (place === 0) {
    return choices[0];
  }
  if (
    place < 0
      ? isRight && isPlayable(moved)
      : choices.some(it => it.id === moved.id)
  ) {
    return moved;
  }
  const alike = choices.filter(
    other =>
      other.inversion === inversion &&
      other.notes.length === voicing.notes.length,
  );
  const ofForm = alike.filter(other => other.form === form);
  const octaveAway = ofForm.find(({ notes }) =>
    notes.every((note, index) => mod12(note - moved.notes[index]) === 0),
  );
  return octaveAway ?? ofForm[0] ?? alike[0] ?? choices[0];
}
