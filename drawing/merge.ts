import type { Paint, Palette } from '../Palette';
import { advanceOf, originOf } from './measure';
import { round } from './paths';
import { typefaceOf } from './pen';
import { NARROW_SIGNS } from './signs';
import type { Label, Outline, Shape } from './types';

/** Text with a position for each character, or one position for all of it. */
export interface Lettering {
  text: string;
  x: number[];
  y: number[];
  size: number;
  fill: Paint;
  typeface: string;
}

/** `id` stays the same from one drawing to the next, so that elements are reused. */
export type Merged = (Outline | Lettering) & { id: string; order: number };

const OVER_OUTLINES = 0.5;

function addOutline(
  groups: Map<string, Merged>,
  outline: Outline,
  colour: string | undefined = outline.fill,
) {
  const { d, layer = 0, fill, stroke, width, dashed, opacity } = outline;
  const id = `${layer} ${colour} ${stroke} ${width} ${dashed} ${opacity}`;
  const group = groups.get(id);
  if (group && 'd' in group) {
    group.d += d;
  } else {
    const order = layer;
    groups.set(id, { id, order, d, fill, stroke, width, dashed, opacity });
  }
}

function addLabel(
  groups: Map<string, Merged>,
  label: Label,
  palette?: Palette,
) {
  const { size, layer = 0, fill = 'ink', weight } = label;
  const typeface = typefaceOf(label);
  const characters = [...label.text];
  // Other scripts need the platform's shaping, so they keep an element to themselves.
  const measured = characters.every(character => advanceOf(character));
  const id = measured
    ? `${layer} ${size} ${typeface} ${palette?.[fill] ?? fill}`
    : `${groups.size}`;
  let group = groups.get(id);
  if (!group || 'd' in group) {
    const order = layer + OVER_OUTLINES;
    group = { id, order, text: '', x: [], y: [], size, fill, typeface };
    groups.set(id, group);
  }
  const pen = originOf(label);
  for (const piece of measured ? characters : [label.text]) {
    if (piece !== ' ') {
      group.text += NARROW_SIGNS[piece] ?? piece;
      group.x.push(round(pen.x));
      group.y.push(round(pen.y));
    }
    pen.x += (advanceOf(piece, weight) ?? 0) * size;
  }
}

/**
 * Joins shapes of one style, in painting order. On a phone each result is a native view.
 * With a palette, labels whose paints come out as one colour are joined too.
 * A label for which `trace` gives path data becomes an outline.
 */
export function merge(
  shapes: readonly Shape[],
  palette?: Palette,
  trace?: (label: Label) => string | undefined,
): Merged[] {
  const groups = new Map<string, Merged>();
  for (const shape of shapes) {
    if ('d' in shape) {
      addOutline(groups, shape);
    } else if (shape.text) {
      const { layer = 0, fill = 'ink' } = shape;
      const d = trace?.(shape);
      if (d) {
        const traced = { d, fill, layer: layer + OVER_OUTLINES };
        addOutline(groups, traced, palette?.[fill]);
      } else {
        addLabel(groups, shape, palette);
      }
    }
  }
  return [...groups.values()].sort((a, b) => a.order - b.order);
}
