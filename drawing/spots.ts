import { middleOf } from './paths';
import type { Box, Point, Spot } from './types';

const inBox = (box: Box, { x, y }: Point) =>
  x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;

/** A ray from a point inside crosses an odd number of edges. */
const inPolygon = (corners: Point[], { x, y }: Point) =>
  corners.filter((a, index) => {
    const b = corners[(index + 1) % corners.length];
    return (
      a.y > y !== b.y > y && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)
    );
  }).length %
    2 ===
  1;

export const spotAt = <Action>(spots: Spot<Action>[], point: Point) =>
  spots.findLast(spot =>
    spot.polygon ? inPolygon(spot.polygon, point) : inBox(spot, point),
  );

/** Whether two drawings' spots differ at most in their names and actions. */
export const samePlaces = (some: Spot<unknown>[], others: Spot<unknown>[]) =>
  some.length === others.length &&
  some.every((spot, index) => {
    const { x, y, width, height, selected } = others[index];
    return (
      spot.x === x &&
      spot.y === y &&
      spot.width === width &&
      spot.height === height &&
      spot.selected === selected
    );
  });

/** The index of the box that an arrow key leads to, or `from` at the edge. */
export function neighbour(boxes: Box[], from: number, direction: Point) {
  const start = middleOf(boxes[from]);
  const costs = boxes.map(middleOf).map(({ x, y }) => {
    const [dx, dy] = [x - start.x, y - start.y];
    const ahead = dx * direction.x + dy * direction.y;
    const aside = Math.abs(dx * direction.y - dy * direction.x);
    return ahead > 1 ? ahead + 3 * aside : Infinity;
  });
  const least = Math.min(...costs);
  return least === Infinity ? from : costs.indexOf(least);
}
