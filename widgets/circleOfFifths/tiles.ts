import { buttonOutline, fitted } from '../../drawing/button';
import { glow } from '../../drawing/markers';
import { textWidth } from '../../drawing/measure';
import { line, middleOf } from '../../drawing/paths';
import type { Box, Label, Shape } from '../../drawing/types';
import { spoken, withSigns } from '../../theory/notes';
import type { Chord } from '../../theory/types';
import type { Action } from '../kind';
import { isHeard, shortSymbol, type Part, type Row, type Slot } from './part';

export const TILE_HEIGHT = 58;
const NARROWEST = 44;
const PADDING = 12;

/** A chord as a button: its numeral over its symbol. */
export interface Tile {
  /** Without one, it is a silence. */
  chord?: Chord;
  numeral: string;
  /** A word under the symbol. */
  remark?: string;
  /** Read aloud before the chord. */
  prefix?: string;
  actions: Action[];
  /** The step of the widget's phrase that lights it. Without one, its sound does. */
  cue?: string;
}

/** Tiles within one outline, such as a bar. Its left edge and width are shares of its row. */
export interface Group {
  tiles: Tile[];
  from: number;
  share: number;
}

const symbolOf = (chord?: Chord) => (chord ? shortSymbol(chord) : 'N.C.');

/** The least width at which a tile is easy to read and to tap. */
export const widthOf = ({ chord, numeral, remark = '' }: Tile) =>
  Math.max(
    NARROWEST,
    PADDING + textWidth(withSigns(symbolOf(chord)), 13),
    PADDING + textWidth(withSigns(numeral), 12),
    PADDING + textWidth(remark, 9),
  );

function shapesOf(
  { chord, numeral, remark }: Tile,
  box: Box,
  blank: boolean,
): Shape[] {
  const { x, y: middle } = middleOf(box);
  const [above, below] = remark
    ? [middle - 15, middle]
    : [middle - 10, middle + 9];
  const labels: Label[] = [
    {
      x,
      y: above,
      text: withSigns(numeral),
      size: remark ? 12 : 13,
      fill: 'inkMuted',
    },
    { x, y: below, text: withSigns(symbolOf(chord)), size: 16 },
    { x, y: middle + 15, text: remark ?? '', size: 11, fill: 'caution' },
  ];
  const [given, ...answer] = labels.map(label =>
    fitted(label, box.width - PADDING),
  );
  const rule = line(box.x + 9, middle + 18, box.x + box.width - 9, middle + 18);
  return [given, ...(blank ? [{ d: rule, stroke: 'line' } as const] : answer)];
}

function drawGroups(
  groups: Group[],
  blank: boolean,
  { x, y, width }: Slot,
): Part {
  const boxOf = (from: number, share: number) => ({
    x: x + from * width,
    y,
    width: share * width,
    height: TILE_HEIGHT,
  });
  const placed = groups.flatMap(({ tiles, from, share }) =>
    tiles.map((tile, index) => ({
      ...tile,
      box: boxOf(from + (index * share) / tiles.length, share / tiles.length),
    })),
  );
  return {
    shapes: [
      ...groups.map(({ from, share }): Shape => ({
        d: buttonOutline(boxOf(from, share)),
        stroke: 'accent',
        width: 2,
      })),
      ...placed.flatMap(tile => shapesOf(tile, tile.box, blank)),
    ],
    spots: placed.map(
      ({ box, actions, cue, prefix, numeral, chord, remark }) => ({
        ...box,
        name: [prefix, spoken(`${numeral} ${symbolOf(chord)}`.trim()), remark]
          .filter(Boolean)
          .join(', '),
        actions,
        cue,
      }),
    ),
    overlay: heard =>
      placed
        .filter(({ cue, chord }) =>
          cue ? cue === heard.cue : chord && isHeard(chord, heard),
        )
        .flatMap(({ box }) => glow(buttonOutline(box))),
  };
}

export const tileRow = (groups: Group[], blank: boolean): Row => ({
  height: TILE_HEIGHT,
  draw: slot => drawGroups(groups, blank, slot),
});
