import { LAST_FRET, STANDARD_TUNING } from '../neck';
import type { Frets } from './types';

export const MUTED = -1;

/** A hand covers five frets. */
export const WIDEST_STRETCH = 4;

/** The lowest and highest frets that are held down, or 0 and 0. */
export function heldRange(frets: Frets) {
  let low = 0;
  let high = 0;
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret > 0) {
      low = low === 0 || fret < low ? fret : low;
      high = Math.max(high, fret);
    }
  }
  return { low, high };
}

/** MIDI numbers in the order of a downstroke. */
export function notesOf(frets: Frets) {
  const notes = [];
  for (let string = 0; string < frets.length; string++) {
    if (frets[string] !== MUTED) {
      notes.push(STANDARD_TUNING[string] + frets[string]);
    }
  }
  return notes;
}

/** `x32010`, or `8-10-10-9-8-8` where a fret has two digits. */
export function writeFrets(frets: Frets) {
  const separator = Math.max(...frets) > 9 ? '-' : '';
  let text = '';
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    text += (string ? separator : '') + (fret === MUTED ? 'x' : fret);
  }
  return text;
}

/** Frets as people type them: `x32010`, `X 3 2 O 1 O`, `8(10)(10)988`. Whatever else is there gives NaN. */
export function readFrets(text: string): Frets {
  const words: string[] =
    text
      .replace(/[×✕X]|\B-1\b/g, 'x')
      .replace(/o/gi, '0')
      .match(/[^\s,.;|/‐-―[\]-]+/g) ?? [];
  const frets =
    words.length === 1 ? words[0].match(/\d\d(?=\))|[^()]/g) : words;
  return (frets ?? []).map(fret =>
    fret === 'x' ? MUTED : /^\d+$/.test(fret) ? Number(fret) : NaN,
  );
}

/** Why typed frets are no shape. */
export function fretsRefusal(text: string) {
  const frets = readFrets(text);
  if (frets.some(Number.isNaN)) {
    return 'Use numbers for frets and x for a muted string, as in x32010.';
  }
  if (frets.length !== STANDARD_TUNING.length) {
    return `Give six strings, not ${frets.length}. Put spaces between frets above 9, as in 8 10 10 9 8 8.`;
  }
  return frets.some(fret => fret > LAST_FRET)
    ? `Frets go up to ${LAST_FRET}.`
    : undefined;
}
