import * as z from 'zod/mini';
import { circle, line, polygon, rect } from '../../drawing/paths';
import { emblem } from '../emblem';
import type { WidgetKind } from '../kind';
import { readVideoLink, sourceOf, UNSUPPORTED } from './link';

const LINK_LIMIT = 2000;

const drawEmblem = () =>
  emblem([
    {
      d: rect({ x: 36, y: 22, width: 288, height: 176 }, 12),
      fill: 'well',
      stroke: 'line',
      width: 3,
    },
    { d: circle(180, 96, 44), fill: 'accent' },
    {
      d: polygon([
        { x: 166, y: 74 },
        { x: 204, y: 96 },
        { x: 166, y: 118 },
      ]),
      fill: 'onAccent',
    },
    { d: line(60, 170, 300, 170), stroke: 'line', width: 6 },
    { d: line(60, 170, 150, 170), stroke: 'accent', width: 6 },
    { d: circle(150, 170, 9), fill: 'ink' },
  ]);

const isUsable = (link: string) =>
  link.length <= LINK_LIMIT && (!link.trim() || readVideoLink(link));

export const video: WidgetKind<{ link: string }> = {
  name: 'Video',
  summary: 'A YouTube or Vimeo video beside your diagrams',
  help: 'Paste a link to a YouTube or Vimeo video. If the link has a start time, the video begins there. Nothing is loaded from the host until you tap play, and a worksheet prints the link as a QR code.',
  keyed: false,
  size: { w: 4, h: 7, minW: 3, minH: 7 },
  schema: z.object({
    link: z._default(z.string().check(z.maxLength(LINK_LIMIT)), ''),
  }),
  heading({ link }) {
    const found = readVideoLink(link);
    return { title: 'Video', detail: found && sourceOf(found) };
  },
  fields: config => [
    {
      kind: 'text',
      format: 'line',
      label: 'Video link',
      hint: 'A link to one YouTube or Vimeo video, beginning with https://.',
      placeholder: 'https://youtu.be/…',
      refusal: link => (isUsable(link) ? undefined : UNSUPPORTED),
      value: config.link,
      patch: link => ({ link }),
    },
  ],
  draw: drawEmblem,
};
