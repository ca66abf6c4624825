import { MAX_ROWS, sizeOf } from '../../model/grid';
import { boxOf, viewOf } from '../../model/gridView';
import { COLUMNS } from '../../model/layout';
import { openWidget } from '../../model/openWidget';
import type { Key } from '../../theory/types';
import type { Scene, Seed } from '../../widgets/kind';

/** The narrowest board that shows a layout as it is stored. */
const BOARD_WIDTH = 1080;
/** A card's header, caption and borders. */
const TRIM = { width: 2, height: 50, caption: 28 };

/** The fewest rows, from its own height up, in which a card does not scroll. */
function rowsFor({ type, config = {}, caption, ...size }: Seed, key: Key) {
  const { w, h } = { ...sizeOf(type), ...size };
  const open = openWidget({ type, config })!;
  const scene: Scene = { key, accidentals: 'sharps', leftHanded: false };
  for (let rows = h; rows < MAX_ROWS; rows++) {
    const box = boxOf({ x: 0, y: 0, w, h: rows }, viewOf(BOARD_WIDTH));
    const width = box.width - TRIM.width;
    const height = box.height - TRIM.height - (caption ? TRIM.caption : 0);
    const frame = { width, height, use: 'screen' } as const;
    if (
      Math.floor(open.kind.draw(open.config, scene, frame).height) <= height
    ) {
      return rows;
    }
  }
  return MAX_ROWS;
}

/** Cards side by side, each as tall as the tallest needs to be. */
export function band(seeds: Seed[], key: Key): Seed[] {
  const h = Math.max(...seeds.map(seed => rowsFor(seed, key)));
  return seeds.map(seed => ({ ...seed, h }));
}

/** Where one of some nearly equal parts of a whole begins. */
const startOf = (part: number, parts: number, whole: number) =>
  Math.ceil((part * whole) / parts);

/** Shares cards evenly among as few full-width bands as hold them. */
export function bands(seeds: Seed[], mostAbreast: number, key: Key) {
  const count = Math.ceil(seeds.length / mostAbreast);
  const cut = (index: number) => startOf(index, count, seeds.length);
  return Array.from({ length: count }, (_, index) => {
    const row = seeds.slice(cut(index), cut(index + 1));
    const edge = (place: number) => startOf(place, row.length, COLUMNS);
    return band(
      row.map((seed, place) => ({ ...seed, w: edge(place + 1) - edge(place) })),
      key,
    );
  }).flat();
}
