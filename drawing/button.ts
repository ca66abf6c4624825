import { sizeToFit } from './measure';
import { middleOf, rect } from './paths';
import type { Box, Label, Shape, Spot } from './types';

export const FINGERTIP = 48;

/** The label, made smaller if it is wider than its room. */
export const fitted = (label: Label, room: number): Label => ({
  ...label,
  size: sizeToFit(label.text, Math.round(label.size), room, label.weight),
});

/** A button's outline, inside its box so that neighbours can share an edge. */
export const buttonOutline = ({ x, y, width, height }: Box) =>
  rect({ x: x + 3, y: y + 3, width: width - 6, height: height - 6 }, 4);

/** A spot drawn like the app's buttons: outlined, and filled when selected. */
export const button = (spot: Spot<unknown>, text = ''): Shape[] => [
  {
    d: buttonOutline(spot),
    fill: spot.selected ? 'accent' : undefined,
    stroke: 'accent',
    width: 2,
  },
  fitted(
    {
      ...middleOf(spot),
      text,
      size: 15,
      fill: spot.selected ? 'onAccent' : 'ink',
    },
    spot.width - 14,
  ),
];
