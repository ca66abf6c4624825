import type { Heard, Shape, Spot } from '../../drawing/types';
import { mod12, pitchClass } from '../../theory/notes';
import type { Chord } from '../../theory/types';
import type { Action } from '../kind';
import { sounds } from '../scaleSound';

/** One of the pieces that the widget is stacked from. */
export interface Part {
  shapes: Shape[];
  spots?: (Spot<Action> & { cue?: string })[];
  overlay?: (heard: Heard) => Shape[];
}

/** Where a part begins, and its width. */
export interface Slot {
  x: number;
  y: number;
  width: number;
}

export interface Row {
  height: number;
  draw(slot: Slot): Part;
}

/** As it is written beside numerals: `C#dim` is `C#°`. */
export const shortSymbol = ({ symbol }: Chord) =>
  symbol.replace('dim', '°').replace('aug', '+');

/** Whether this is the chord that sounds: its root is heard, and no foreign note. */
export const isHeard = (chord: Chord, heard: Heard) =>
  new Set(heard.notes.map(mod12)).size > 2 &&
  sounds(heard, pitchClass(chord.root)) &&
  heard.notes.every(note =>
    chord.tones.some(tone => tone.pitchClass === mod12(note)),
  );
