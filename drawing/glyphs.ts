import glyphs from '../assets/fonts/glyphs.json';
import { cached } from '../theory/cached';
import { advanceOf, originOf } from './measure';
import { round } from './paths';
import type { Label } from './types';

/** A browser reads each glyph's path anew, so its numbers are as short as SVG allows. */
const scaled = (d: string, size: number) =>
  d
    .replace(/-?\d+/g, thousandths => `${round((+thousandths * size) / 1000)}`)
    .replace(/\b0(?=\.)| (?=-)/g, '');

const OUTLINES = new Map(
  Object.entries(glyphs).map(([character, d]) => [
    character,
    cached((size: number) => scaled(d, size)),
  ]),
);

/** A label as path data, if it is plain and holds only note names and numbers. */
export function outlineOf(label: Label) {
  if (label.weight === 'bold' || label.italic) {
    return undefined;
  }
  const pen = originOf(label);
  let d = '';
  for (const character of label.text) {
    const outline = OUTLINES.get(character)?.(label.size);
    if (!outline) {
      return undefined;
    }
    d += `M${round(pen.x)} ${round(pen.y)}${outline}`;
    pen.x += (advanceOf(character) ?? 0) * label.size;
  }
  return d;
}
