import * as z from 'zod/mini';
import { circle, rect } from '../../drawing/paths';
import type { Shape } from '../../drawing/types';
import { emblem } from '../emblem';
import type { WidgetKind } from '../kind';

export const TEXT_LIMIT = 10_000;

const drawEmblem = () =>
  emblem([
    { x: 44, y: 50, text: 'Aa', size: 56, weight: 'bold', anchor: 'start' },
    {
      d: rect({ x: 136, y: 48, width: 130, height: 20 }, 10),
      fill: 'inkMuted',
    },
    ...[240, 170, 205].flatMap((width, index): Shape[] => {
      const y = 112 + index * 36;
      return [
        { d: circle(54, y, 8), fill: 'accent' },
        { d: rect({ x: 76, y: y - 7, width, height: 14 }, 7), fill: 'line' },
      ];
    }),
  ]);

export const text: WidgetKind<{ text: string }> = {
  name: 'Text',
  summary: 'Lesson notes, with chords that play when tapped',
  help: 'Write notes with headings, bold, italic, lists and links. A chord in square brackets, such as [Am7], plays when it is tapped. The text stays as typed when the key changes.',
  keyed: false,
  size: { w: 4, h: 7, minW: 2, minH: 3 },
  schema: z.object({
    text: z._default(z.string().check(z.maxLength(TEXT_LIMIT)), ''),
  }),
  heading: () => ({ title: 'Notes' }),
  fields: config => [
    {
      kind: 'text',
      format: 'markdown',
      label: 'Text',
      hint: '[Am7] is a chord that plays. Links must begin with https://.',
      placeholder: 'Change from [G] to [C] without looking.',
      limit: TEXT_LIMIT,
      value: config.text,
      patch: typed => ({ text: typed }),
    },
  ],
  draw: drawEmblem,
};
