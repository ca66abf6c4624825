import {
  gap,
  leadingOn,
  stack,
  textStrips,
  type Column,
  type Run,
  type Strip,
} from '../../drawing/flow';
import { line } from '../../drawing/paths';
import type { Picture, Shape } from '../../drawing/types';
import { readMarkdown, type Passage } from './markdown';
import type { Span } from './spans';

const MARGIN = 16;
const INDENT = 26;
const HEADING_SIZES = [24, 20];

/** The runs of each line. Paper cannot be tapped, so a link is followed by its address. */
function linesOf(spans: Span[], heading: boolean) {
  const lines: Run[][] = [[]];
  spans.forEach(({ text, bold, italic, link, chord }, index) => {
    const weight = bold || chord || heading ? 'bold' : 'regular';
    text.split('\n').forEach((part, breaks) => {
      if (breaks) {
        lines.push([]);
      }
      lines[lines.length - 1].push({
        text: part,
        weight,
        italic,
        fill: link || chord ? 'accent' : 'ink',
      });
    });
    if (link && link !== text && link !== spans[index + 1]?.link) {
      lines[lines.length - 1].push({ text: ` (${link})`, fill: 'inkMuted' });
    }
  });
  return lines;
}

const indented = (column: Column) => ({
  ...column,
  x: column.x + INDENT,
  width: column.width - INDENT,
});

const adorned = (strip: Strip, draw: Strip['draw']): Strip => ({
  ...strip,
  draw: top => [...draw(top), ...strip.draw(top)],
});

function stripsOf(passage: Passage, column: Column): Strip[] {
  const { x, width } = column;
  const inside = (passages: Passage[]) =>
    passages.flatMap(inner => stripsOf(inner, indented(column)));
  switch (passage.kind) {
    case 'heading': {
      const size = HEADING_SIZES[passage.level - 1] ?? column.size;
      return leadingOn(
        linesOf(passage.spans, true).flatMap(runs =>
          textStrips(runs, { ...column, size }),
        ),
      );
    }
    case 'list':
      return passage.items.flatMap(({ marker, passages }) => {
        const [bullet] = textStrips([{ text: marker }], column);
        const [first = gap(bullet.height), ...rest] = inside(passages);
        return [adorned(first, bullet.draw), ...rest];
      });
    case 'quote':
      return inside(passage.passages).map(strip =>
        adorned(strip, top => [
          {
            d: line(x + 8, top, x + 8, top + strip.height),
            stroke: 'accent',
            width: 2,
          },
        ]),
      );
    case 'rule':
      return [
        {
          height: 8,
          draw: (top): Shape[] => [
            { d: line(x, top + 4, x + width, top + 4), stroke: 'line' },
          ],
        },
      ];
    default:
      return linesOf(passage.spans, false).flatMap(runs =>
        textStrips(runs, column),
      );
  }
}

/** Markdown as wrapped labels, as tall as it needs. */
export function drawText(text: string, width: number): Picture {
  const column = { x: MARGIN, width: width - 2 * MARGIN, size: 16 };
  const strips = readMarkdown(text).flatMap(passage => [
    ...stripsOf(passage, column),
    { ...gap(8), leadsOn: passage.kind === 'heading' },
  ]);
  return stack([gap(MARGIN), ...strips, gap(8)], width);
}
