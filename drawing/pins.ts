import type { Paint } from '../Palette';
import { sizeToFit } from './measure';
import { circle, polyline } from './paths';
import type { Pen, Point, Shape } from './types';

/** Strokes across a badge of radius 1. */
const BADGES = {
  tick: [
    [
      { x: -0.5, y: 0 },
      { x: -0.15, y: 0.4 },
      { x: 0.5, y: -0.35 },
    ],
  ],
  cross: [1, -1].map(way => [
    { x: -0.4, y: -0.4 * way },
    { x: 0.4, y: 0.4 * way },
  ]),
};

interface Look extends Pen {
  ink: Paint;
  badge?: keyof typeof BADGES;
}

/** Looks that meet on one neck differ by more than colour. */
export const PIN_LOOKS = {
  note: { fill: 'other', stroke: 'ink', ink: 'onOther' },
  asked: { fill: 'root', stroke: 'ink', width: 2, ink: 'onRoot' },
  right: { fill: 'success', stroke: 'ink', ink: 'page', badge: 'tick' },
  wrong: {
    fill: 'page',
    stroke: 'danger',
    width: 2,
    ink: 'danger',
    badge: 'cross',
  },
  missed: {
    fill: 'page',
    stroke: 'caution',
    width: 2,
    dashed: true,
    ink: 'caution',
  },
  known: { fill: 'success', stroke: 'success', ink: 'page' },
  shaky: { fill: 'page', stroke: 'caution', width: 3, ink: 'caution' },
  weak: {
    fill: 'page',
    stroke: 'danger',
    width: 2,
    dashed: true,
    ink: 'danger',
  },
  unseen: { fill: 'page', stroke: 'rule', ink: 'inkMuted' },
} satisfies Record<string, Look>;

export type PinLook = keyof typeof PIN_LOOKS;

/** A game's marker. It shows how a note was answered, where a widget's shows its role. */
export function pin({ x, y }: Point, radius: number, look: PinLook, text = '') {
  const { ink, badge, ...pen }: Look = PIN_LOOKS[look];
  const size = sizeToFit(text, Math.round(radius * 1.05), radius * 1.6);
  const shapes: Shape[] = [
    { d: circle(x, y, radius), ...pen, layer: 1 },
    { x, y, text, size, fill: ink, layer: 1 },
  ];
  if (badge) {
    const small = Math.max(radius * 0.42, 5.5);
    const onBadge = (point: Point) => ({
      x: x + radius * 0.85 + point.x * small,
      y: y - radius * 0.8 + point.y * small,
    });
    const middle = onBadge({ x: 0, y: 0 });
    const strokes = BADGES[badge].map(points => polyline(points.map(onBadge)));
    shapes.push(
      {
        d: circle(middle.x, middle.y, small),
        fill: 'ink',
        stroke: 'page',
        layer: 2,
      },
      { d: strokes.join(''), stroke: 'page', width: small / 4, layer: 2 },
    );
  }
  return shapes;
}
