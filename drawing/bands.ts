import type { Picture, Shape } from './types';

/** A strip across a picture. Its shapes keep the picture's coordinates. */
export interface Band {
  top: number;
  height: number;
  shapes: Shape[];
}

const startY = (shape: Shape) =>
  'd' in shape ? parseFloat(shape.d.slice(shape.d.indexOf(' '))) : shape.y;

/**
 * Cuts a picture at its breaks into as few bands as stay within `room`, or the
 * first within `firstRoom`. No shape crosses a break.
 */
export function bandsOf(
  picture: Picture,
  room: number,
  firstRoom = room,
): Band[] {
  const { height, shapes, breaks = [] } = picture;
  const tops = [0];
  breaks.forEach((at, index) => {
    const top = tops[tops.length - 1];
    const next = breaks[index + 1] ?? height;
    if (at > top && at < height && next - top > (top ? room : firstRoom)) {
      tops.push(at);
    }
  });
  if (tops.length === 1) {
    return [{ top: 0, height, shapes }];
  }
  const bands = tops.map((top, index): Band => ({
    top,
    height: (tops[index + 1] ?? height) - top,
    shapes: [],
  }));
  for (const shape of shapes) {
    const y = startY(shape);
    (bands.findLast(({ top }) => top <= y) ?? bands[0]).shapes.push(shape);
  }
  return bands;
}
