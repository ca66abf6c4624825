import { italicTypeface, typefaces, type Palette } from '../Palette';
import type { LabelStyle, Pen } from './types';

/** A pen as SVG presentation attributes, under their React names. */
export const penAttributes = (pen: Pen, palette: Palette) => ({
  fill: pen.fill ? palette[pen.fill] : 'none',
  stroke: pen.stroke && palette[pen.stroke],
  strokeWidth: pen.width,
  strokeDasharray: pen.dashed ? '4 3' : undefined,
  opacity: pen.opacity,
});

/** There is no bold italic, so bold wins. */
export const typefaceOf = ({ weight = 'regular', italic }: LabelStyle) =>
  italic && weight === 'regular' ? italicTypeface : typefaces[weight];
