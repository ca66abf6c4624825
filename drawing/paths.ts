import type { Box, Point } from './types';

// Closed paths all run clockwise, so that merged ones never cancel where they overlap.

/** Two decimals are finer than any screen or printer. */
export const round = (value: number) => Math.round(value * 100) / 100;

const at = ({ x, y }: Point) => `${round(x)} ${round(y)}`;

export const line = (x1: number, y1: number, x2: number, y2: number) =>
  `M${round(x1)} ${round(y1)}L${round(x2)} ${round(y2)}`;

export const polyline = (points: Point[]) => `M${points.map(at).join('L')}`;

export const polygon = (points: Point[]) => `${polyline(points)}Z`;

export function circle(x: number, y: number, radius: number) {
  const r = round(radius);
  const half = `a${r} ${r} 0 1 1 `;
  return `M${round(x - r)} ${round(y)}${half}${2 * r} 0${half}${-2 * r} 0Z`;
}

export function rect({ x, y, width, height }: Box, radius = 0) {
  const r = round(Math.min(radius, width / 2, height / 2));
  const w = round(width - 2 * r);
  const h = round(height - 2 * r);
  const corner = (dx: number, dy: number) =>
    r ? `a${r} ${r} 0 0 1 ${dx} ${dy}` : '';
  return (
    `M${round(x + r)} ${round(y)}h${w}${corner(r, r)}v${h}${corner(-r, r)}` +
    `h${-w}${corner(-r, -r)}v${-h}${corner(r, -r)}Z`
  );
}

/** The box of a given size around a point. */
export const around = (
  { x, y }: Point,
  width: number,
  height = width,
): Box => ({
  x: x - width / 2,
  y: y - height / 2,
  width,
  height,
});

export const middleOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** A point on a clock face: 0 turns is the top, 0.25 the right. */
export const onClock = (
  centre: Point,
  radius: number,
  turns: number,
): Point => ({
  x: centre.x + radius * Math.sin(turns * 2 * Math.PI),
  y: centre.y - radius * Math.cos(turns * 2 * Math.PI),
});
