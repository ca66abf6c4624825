import {
  gap,
  leadingOn,
  textStrips,
  wrap,
  type Column,
  type Strip,
} from '../../drawing/flow';
import { textWidth } from '../../drawing/measure';
import type { Paint } from '../../Palette';
import { createMemory } from '../../theory/tab/memory';
import { shareOut } from '../../theory/tab/shareOut';
import type {
  Block,
  Problem,
  Prose,
  Stave,
  Word,
} from '../../theory/tab/types';
import { systemsOf } from './layout';
import { placeAt, SYSTEM_HEIGHT, type PlacedSystem } from './system';

const NAMES_WIDTH = 18;
const WORD_GAP = 6;

export interface TabStrip extends Strip {
  /** If it is a line of a stave. */
  place?(top: number): PlacedSystem;
}

const columnOf = (word: Word) => word.column;

/** Words as near to their own x as they can stand, on more lines if they crowd. */
function wordStrips(
  words: Word[],
  xOf: (column: number) => number,
  fill: Paint,
  column: Column,
) {
  const lines: Strip[][] = [];
  let free = Infinity;
  for (const { text, column: at } of words) {
    const width = Math.min(textWidth(text, column.size), column.width);
    const latest = column.width - width;
    if (free > latest) {
      lines.push([]);
      free = 0;
    }
    const x = Math.max(free, Math.min(xOf(at), latest));
    const [first, ...rest] = textStrips([{ text, fill }], {
      ...column,
      x: column.x + x,
    });
    lines[lines.length - 1].push(first);
    lines.push(...rest.map(strip => [strip]));
    free = x + width + WORD_GAP;
  }
  return lines.map((strips): Strip => ({
    height: strips[0].height,
    draw: top => strips.flatMap(strip => strip.draw(top)),
  }));
}

function staveStrips(stave: Stave, column: Column): TabStrip[] {
  const systems = systemsOf(stave, column.width - NAMES_WIDTH);
  const remark = stave.remark
    ? [[{ column: Infinity, text: stave.remark }]]
    : [];
  const [above, below] = [stave.above, [...stave.below, ...remark]].map(lines =>
    lines.map(words => shareOut(words, columnOf, systems)),
  );
  return systems.flatMap((system, index) => {
    const place = (y: number) => placeAt(system, column.x + NAMES_WIDTH, y);
    const beside = (lines: Word[][][], fill: Paint) =>
      lines.flatMap(shares =>
        wordStrips(
          shares[index],
          at => NAMES_WIDTH + system.xOf(at),
          fill,
          column,
        ),
      );
    const strings: TabStrip = {
      height: SYSTEM_HEIGHT,
      place,
      draw: top => place(top).shapes,
    };
    return [
      ...leadingOn([
        ...beside(above, 'accent'),
        strings,
        ...beside(below, 'ink'),
      ]),
      gap(12),
    ];
  });
}

function lyricStrips({ text, chords = [] }: Prose, column: Column) {
  let to = 0;
  const lines = wrap([{ text }], column).map(([run]) => ({
    run,
    from: to,
    to: (to += run.text.length),
  }));
  const shares = shareOut(chords, columnOf, lines);
  return lines.flatMap(({ run, from }, index) => {
    const xOf = (at: number) =>
      textWidth(run.text.slice(0, at - from), column.size) +
      (Math.max(0, at - text.length) * column.size) / 2;
    return [
      ...leadingOn(wordStrips(shares[index], xOf, 'accent', column)),
      ...textStrips([run], column),
    ];
  });
}

const problemStrips = ({ message, lines }: Problem, column: Column) => [
  ...leadingOn(textStrips([{ text: message, fill: 'caution' }], column)),
  ...lines.flatMap(text => textStrips([{ text, fill: 'inkMuted' }], column)),
  gap(8),
];

function proseStrips(block: Prose | Problem, column: Column): Strip[] {
  switch (block.kind) {
    case 'problem':
      return problemStrips(block, column);
    case 'heading':
      return leadingOn(
        textStrips([{ text: block.text, weight: 'bold' }], {
          ...column,
          size: 16,
        }),
      );
    case 'text':
      return block.text ? lyricStrips(block, column) : [gap(8)];
  }
}

const recall = createMemory<Strip[]>();

export const stripsOf = (block: Block, column: Column): TabStrip[] =>
  block.kind === 'stave'
    ? staveStrips(block, column)
    : recall(JSON.stringify([block, column]), () => proseStrips(block, column));
