import glyphs from '../assets/fonts/glyphs.json';
import { cached } from '../theory/cached';
import { advanceOf, originOf } from './measure';
import { round } from './paths';
import type { Label } from './types';

const OUTLINES = new Map(Object.entries(glyphs));

const sized = cached((character: string, size: number) =>
  OUTLINES.get(character)?.replace(/-?\d+/g, thousandths =>
    String(round((Number(thousandths) * size) / 1000)),
  ),
);

/** A label as path data, if it is plain and holds only note names and numbers. */
export function outlineOf(label: Label) {
  if (label.weight === 'bold' || label.italic) {
    return undefined;
  }
  const pen = originOf(label);
  let d = '';
  for (const character of label.text) {
    if (!OUTLINES.has(character)) {
      return undefined;
    }
    d += `M${round(pen.x)} ${round(pen.y)}${sized(character, label.size)}`;
    pen.x += (advanceOf(character) ?? 0) * label.size;
  }
  return d;
}
