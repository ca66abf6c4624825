import { everyIn, type Span } from '../theory/neck';
import { mod12 } from '../theory/notes';
import type { Role } from '../theory/types';
import { lights } from './lights';
import { glow, marker } from './markers';
import { polygon, rect } from './paths';
import type { Box, Outline, Point, Shape } from './types';

/** How far each black key sits off the gap between its white keys, in white keys. */
const BLACK_OFFSETS: Partial<Record<number, number>> = {
  1: -0.08,
  3: 0.08,
  6: -0.1,
  8: 0,
  10: 0.1,
};
const BLACK_WIDTH = 0.64;
const BLACK_LENGTH = 0.6;

export interface PianoKey {
  midi: number;
  black: boolean;
  /** Ready to be spread into a spot. A white key's box is the part in front of the black keys. */
  area: Box & { polygon: Point[] };
  /** Where its marker goes. */
  centre: Point;
}

const isBlack = (midi: number) => mod12(midi) in BLACK_OFFSETS;

/** A keyboard ends on white keys, so a black end takes its outer neighbour along. */
export const whiteKeysIn = ([low, high]: Span) =>
  everyIn([low - Number(isBlack(low)), high + Number(isBlack(high))]).filter(
    midi => !isBlack(midi),
  );

/** A key's outline, clockwise, less what the black keys beside it cover. */
function outlineOf(key: Box, before?: Box, after?: Box): Point[] {
  const [left, right] = [key.x, key.x + key.width];
  const from = before ? before.x + before.width : left;
  const to = after ? after.x : right;
  const shoulder = key.y + key.height * BLACK_LENGTH;
  return [
    { x: from, y: key.y },
    { x: to, y: key.y },
    { x: to, y: shoulder },
    { x: right, y: shoulder },
    { x: right, y: key.y + key.height },
    { x: left, y: key.y + key.height },
    { x: left, y: shoulder },
    { x: from, y: shoulder },
  ];
}

/** The usual glow alone is too pale for a white key. */
const press = (d: string): Outline[] => [
  { d, fill: 'accent', opacity: 0.3 },
  ...glow(d),
];

/** The keys of a range of MIDI numbers, filling a box. */
export function keyboard(range: Span, { x, y, width, height }: Box) {
  const whites = whiteKeysIn(range);
  const step = width / whites.length;
  const back = height * BLACK_LENGTH;
  const radius = Math.min(step * 0.39, (height - back) * 0.42, 13 + step / 14);
  const inset = radius + Math.min(radius * 0.6, (height - back) / 2 - radius);

  const boxes = new Map<number, Box>();
  whites.forEach((midi, index) => {
    const offset = BLACK_OFFSETS[mod12(midi - 1)];
    if (offset !== undefined && index > 0) {
      const left = x + (index + offset - BLACK_WIDTH / 2) * step;
      boxes.set(midi - 1, {
        x: left,
        y,
        width: step * BLACK_WIDTH,
        height: back,
      });
    }
    boxes.set(midi, { x: x + index * step, y, width: step, height });
  });

  const shapes = [...boxes].map(([midi, box]): Shape => ({
    d: rect(box, step / 12),
    fill: isBlack(midi) ? 'blackKey' : 'whiteKey',
    stroke: 'blackKey',
  }));
  const keys = [...boxes].map(([midi, box]): PianoKey => {
    const black = isBlack(midi);
    const beside = [midi - 1, midi + 1].map(other =>
      isBlack(other) ? boxes.get(other) : undefined,
    );
    const front = black ? box : { ...box, y: y + back, height: height - back };
    return {
      midi,
      black,
      area: { ...front, polygon: outlineOf(box, ...beside) },
      centre: { x: box.x + box.width / 2, y: y + box.height - inset },
    };
  });
  const keyAt = (midi: number) => keys[midi - whites[0]];

  /** The marker for a key of the range, outlined to stand out from that key. */
  function mark(midi: number, role: Role, text?: string): Shape[] {
    const { centre, black } = keyAt(midi);
    const stroke = black ? 'ink' : 'blackKey';
    return marker(centre, radius, role, text).map(shape =>
      'd' in shape ? { ...shape, stroke } : shape,
    );
  }

  /** Lights the keys that sound, under their markers. */
  const overlayUnder = (markerOn: (midi: number) => Shape[]) =>
    lights(
      keys,
      key => press(polygon(key.area.polygon)),
      key => markerOn(key.midi),
    );
  return { shapes, keys, radius, keyAt, mark, overlayUnder };
}
