import { circle, line, rect } from '../../drawing/paths';
import type { Box, Point, Shape } from '../../drawing/types';
import { cached } from '../../theory/cached';
import { withSigns } from '../../theory/notes';
import type { Mark } from '../../theory/tab/types';
import { INKED, type Piece, type System } from './layout';

const STRING_GAP = 17;
const OVERHANG = 11;

export const SYSTEM_HEIGHT = 5 * STRING_GAP + 2 * OVERHANG;

/** A system at its top left corner. The names of its strings hang to the left of that. */
export interface PlacedSystem extends System, Point {}

const stringY = ({ y }: Point, string: number) =>
  y + OVERHANG + (string - 1) * STRING_GAP + 0.5;

export const boxOf = (mark: Mark, system: PlacedSystem, margin = 1): Box => ({
  x: system.x + system.xOf(mark.column) - margin,
  y: stringY(system, mark.string) - STRING_GAP / 2,
  width: mark.text.length * INKED + 2 * margin,
  height: STRING_GAP,
});

/** The stretch of string that is hidden behind a mark. */
function gapFor(mark: Mark, system: PlacedSystem) {
  const { x, width } = boxOf(mark, system);
  return rect({ x, y: stringY(system, mark.string) - 2, width, height: 4 });
}

function written(mark: Mark, system: PlacedSystem): Shape {
  const { text } = mark;
  const box = boxOf(mark, system);
  const x = box.x + box.width / 2;
  const y = stringY(system, mark.string);
  return 'fret' in mark
    ? { x, y, text, layer: 1, size: 14, weight: 'bold' }
    : { x, y, text, layer: 1, size: 13, fill: 'accent' };
}

function repeatSign(x: number, inward: number, system: PlacedSystem): Shape[] {
  const dots = [2.5, 4.5].map(between =>
    circle(x + inward * 7, stringY(system, between), 2.2),
  );
  const post = line(x, stringY(system, 1), x, stringY(system, 6));
  return [
    { d: post, stroke: 'ink', width: 3, layer: 2 },
    { d: dots.join(''), fill: 'ink', layer: 2 },
  ];
}

function drawPiece(
  { bar, from, to }: Piece,
  [left, right]: number[],
  system: PlacedSystem,
): Shape[] {
  const barLine = (x: number): Shape => ({
    d: line(x, stringY(system, 1), x, stringY(system, 6)),
    stroke: 'inkMuted',
    layer: 2,
  });
  const opening = bar.opensRepeat
    ? repeatSign(left, 1, system)
    : [barLine(left)];
  const closing = bar.closesRepeat
    ? repeatSign(right, -1, system)
    : [barLine(right)];
  return [
    ...(from === bar.from ? opening : []),
    ...(to === bar.to ? closing : []),
  ];
}

function drawSystem(system: PlacedSystem): Shape[] {
  const { x, width, names, pieces, xOf } = system;
  const inner = pieces
    .slice(1)
    .map((piece, index) => (xOf(pieces[index].to) + xOf(piece.from)) / 2);
  const edges = [0, ...inner, width].map(edge => Math.round(x + edge) - 0.5);
  const marks = [...system.steps.flatMap(step => step.notes), ...system.signs];
  const ys = names.map((_, index) => stringY(system, index + 1));
  const gaps = marks.map(mark => gapFor(mark, system)).join('');
  return [
    { d: ys.map(y => line(x, y, x + width, y)).join(''), stroke: 'line' },
    ...names.map((name, index): Shape => {
      const text = index ? withSigns(name) : withSigns(name).toLowerCase();
      return { x: x - 12, y: ys[index], text, size: 12, fill: 'inkMuted' };
    }),
    ...pieces.flatMap((piece, index) =>
      drawPiece(piece, edges.slice(index, index + 2), system),
    ),
    ...(gaps ? [{ d: gaps, fill: 'page', layer: 1 } as const] : []),
    ...marks.map(mark => written(mark, system)),
  ];
}

type DrawnSystem = PlacedSystem & { shapes: Shape[] };

const drawnAt = cached<[x: number, y: number], WeakMap<System, DrawnSystem>>(
  () => new WeakMap(),
);

/** A system is drawn again only if an edit has changed or moved it. */
export function placeAt(system: System, x: number, y: number) {
  const here = drawnAt(x, y);
  let drawn = here.get(system);
  if (!drawn) {
    const placed = { ...system, x, y };
    drawn = { ...placed, shapes: drawSystem(placed) };
    here.set(system, drawn);
  }
  return drawn;
}
