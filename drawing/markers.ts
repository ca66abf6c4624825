import type { Paint } from '../Palette';
import type { Role } from '../theory/types';
import { sizeToFit } from './measure';
import { around, circle, rect } from './paths';
import type { Outline, Point, Shape } from './types';

/** The colour of lettering on each role's fill. */
export const INK_ON: Record<Role, Paint> = {
  root: 'onRoot',
  third: 'onThird',
  fifth: 'onFifth',
  seventh: 'onSeventh',
  other: 'onOther',
};

/** A note's dot: coloured by role, and square for a root, so that it shows in grey too. */
export function marker(
  centre: Point,
  radius: number,
  role: Role,
  text = '',
  layer = 1,
): Shape[] {
  const { x, y } = centre;
  const d =
    role === 'root'
      ? rect(around(centre, radius * 1.9), radius / 4)
      : circle(x, y, radius);
  const size = sizeToFit(text, Math.round(radius * 1.05), radius * 1.7);
  return [
    { d, fill: role, stroke: 'ink', layer },
    { x, y, text, size, fill: INK_ON[role], layer },
  ];
}

/** Lights an outline up while it sounds. */
export const glow = (d: string): Outline[] => [
  { d, fill: 'glow', opacity: 0.28 },
  { d, stroke: 'glow', width: 2.5 },
];
