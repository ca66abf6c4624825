import { sizeToFit, textWidth } from '../../../drawing/measure';
import { line } from '../../../drawing/paths';
import { qrCode } from '../../../drawing/qr';
import type { Picture, Shape } from '../../../drawing/types';
import { paragraph } from './sheet';

const CODE = 116;
const BYLINE = 52;
const QUIET = { size: 12, fill: 'inkMuted' } as const;

const blank = (text: string, from: number, to: number, y: number): Shape[] => [
  { text, x: from, y, size: 14, anchor: 'start' },
  { d: line(from + textWidth(text, 14) + 8, y + 6, to, y + 6), stroke: 'ink' },
];

const lessonCode = (link: string, right: number): Shape[] => [
  ...qrCode(link, { x: right - CODE, y: 0 }, CODE),
  { ...QUIET, text: 'Scan to hear it', x: right - CODE / 2, y: CODE + 4 },
];

interface Masthead {
  title: string;
  /** Stands in place of the lines for a name and a date. */
  subtitle?: string;
  link?: string;
}

/** The top of a first page. */
export function masthead(
  { title, subtitle, link }: Masthead,
  width: number,
): Picture {
  const room = link ? width - CODE - 16 : width;
  const heading = paragraph([{ text: title, weight: 'bold' }], 30, room);
  const y = heading.height + BYLINE / 2;
  const byline: Shape[] = subtitle
    ? [{ text: subtitle, x: 0, y: y - 10, size: 20, anchor: 'start' }]
    : [
        ...blank('Name', 0, room * 0.64, y),
        ...blank('Date', room * 0.67, room, y),
      ];
  return {
    width,
    height: Math.max(heading.height + BYLINE, link ? CODE + 8 : 0) + 16,
    shapes: [
      ...heading.shapes,
      ...byline,
      ...(link ? lessonCode(link, width) : []),
    ],
  };
}

/** The line under every page. */
export function footer(text: string, folio: string, width: number): Picture {
  const y = 26;
  const room = width - textWidth(folio, QUIET.size) - 16;
  const size = sizeToFit(text, QUIET.size, room);
  return {
    width,
    height: y + QUIET.size,
    shapes: [
      { ...QUIET, text, size, x: 0, y, anchor: 'start' },
      { ...QUIET, text: folio, x: width, y, anchor: 'end' },
    ],
  };
}
