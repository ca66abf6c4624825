import { bandsOf } from '../../../drawing/bands';
import type { Box } from '../../../drawing/types';
import type { Block } from './rows';
import type { Placed } from './sheet';

const ROW_GAP = 18;
/** A shorter start of something long is not worth leaving at the foot of a page. */
const LEAST_START = 140;
/** Anything up to this height goes to the next page whole. */
const KEPT_WHOLE = 360;

/** Fills an area on page after page with rows, on the first from `start` down. */
export function paginate(rows: Block[][], area: Box, start: number) {
  const pages: Placed[][] = [[]];
  const foot = area.y + area.height;
  let y = start;

  function turn() {
    pages.push([]);
    y = area.y;
  }

  const put = (picture: Placed) =>
    pages[pages.length - 1].push({ ...picture, x: area.x + picture.x });

  const bandsFrom = (top: number, { head, body }: Block) =>
    bandsOf(body, area.height, foot - top - head.height);

  function startsHere(block: Block) {
    const { head, body } = block;
    const room = foot - y - head.height;
    const [{ height }] = bandsFrom(y, block);
    return (
      body.height <= room ||
      (body.height > KEPT_WHOLE && height >= LEAST_START && height <= room)
    );
  }

  /** Gives the height at which it ends. */
  function set(block: Block) {
    const { x, head, body } = block;
    const left = x + (head.width - body.width) / 2;
    let end = y + head.height;
    put({ ...head, x, y });
    for (const { top, height, shapes } of bandsFrom(y, block)) {
      if (top > 0) {
        turn();
        end = y;
      }
      put({ ...body, shapes, x: left, y: end - top });
      end += height;
    }
    return end;
  }

  for (const row of rows) {
    if (!row.every(startsHere)) {
      turn();
    }
    y = Math.max(...row.map(set)) + ROW_GAP;
  }
  return pages;
}
