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
type Ordered<Part> = Part & { id: string; order: number };

export type Merged = Ordered<Outline | Lettering>;

const OVER_OUTLINES = 0.5;

/** A picture has few pens, so they are searched in turn. */
function addOutline(groups: Ordered<Outline>[], outline: Outline) {
  const { d, layer: order = 0, fill, stroke, width, dashed, opacity } = outline;
  const group = groups.find(
    one =>
      one.fill === fill &&
      one.order === order &&
      one.stroke === stroke &&
      one.width === width &&
      one.dashed === dashed &&
      one.opacity === opacity,
  );
  if (group) {
    group.d += d;
  } else {
    const id = `${order} ${fill} ${stroke} ${width} ${dashed} ${opacity}`;
    groups.push({ id, order, d, fill, stroke, width, dashed, opacity });
  }
}

function addLabel(
  groups: Map<string, Ordered<Lettering>>,
  label: Label,
  fill: Paint,
) {
  const { size, layer = 0, weight } = label;
  const typeface = typefaceOf(label);
  const characters = [...label.text];
  // Other scripts need the platform's shaping, so they keep an element to themselves.
  const measured = characters.every(character => advanceOf(character));
  const id = measured
    ? `${layer} ${size} ${typeface} ${fill}`
    : `${groups.size}`;
  let group = groups.get(id);
  if (!group) {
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

/** Gives, for a paint, the palette's first of the same colour. */
function firstAlike(palette: Partial<Palette> = {}) {
  const found: Partial<Record<Paint, Paint>> = {};
  return (paint: Paint) =>
    (found[paint] ??=
      (Object.keys(palette) as Paint[]).find(
        other => palette[other] === palette[paint],
      ) ?? paint);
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
  const outlines: Ordered<Outline>[] = [];
  const letterings = new Map<string, Ordered<Lettering>>();
  const inkFor = firstAlike(palette);
  for (const shape of shapes) {
    if ('d' in shape) {
      addOutline(outlines, shape);
    } else if (shape.text) {
      const fill = inkFor(shape.fill ?? 'ink');
      const d = trace?.(shape);
      if (d) {
        const layer = (shape.layer ?? 0) + OVER_OUTLINES;
        addOutline(outlines, { d, fill, layer });
      } else {
        addLabel(letterings, shape, fill);
      }
    }
  }
  return [...outlines, ...letterings.values()].sort(
    (a, b) => a.order - b.order,
  );
}
