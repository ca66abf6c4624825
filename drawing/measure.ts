import metrics from '../assets/fonts/metrics.json';
import type { Weight } from '../Palette';
import type { Label } from './types';

const CAP_HEIGHT = 0.727;
const SHIFT = { start: 0, middle: 0.5, end: 1 };

const tableFor = (weight: Weight) =>
  new Map(
    [...metrics.characters].map((character, index) => [
      character,
      metrics[weight][index] / 1000,
    ]),
  );
const ADVANCES = { regular: tableFor('regular'), bold: tableFor('bold') };

/** A character's width in ems, if it is ASCII or one of our signs. */
export const advanceOf = (character: string, weight: Weight = 'regular') =>
  ADVANCES[weight].get(character);

/** Other characters count as a wide letter, or a full em from the CJK blocks on. */
export function textWidth(text: string, size: number, weight?: Weight) {
  let ems = 0;
  for (const character of text) {
    ems += advanceOf(character, weight) ?? (character < '\u2E80' ? 0.66 : 1);
  }
  return ems * size;
}

/** The largest whole size, up to `size`, at which the text is no wider than `room`. */
export const sizeToFit = (
  text: string,
  size: number,
  room: number,
  weight?: Weight,
) => Math.min(size, Math.floor(room / textWidth(text, 1, weight)));

/** Where a label's baseline begins. */
export const originOf = (label: Label) => ({
  x:
    label.x -
    SHIFT[label.anchor ?? 'middle'] *
      textWidth(label.text, label.size, label.weight),
  y: label.y + (label.size * CAP_HEIGHT) / 2,
});
