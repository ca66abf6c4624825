import { rect } from '../../../drawing/paths';
import type { Box, Shape, Size } from '../../../drawing/types';
import type { Content, Viewpoint, Widget } from '../../../model/content';
import { wordsFor, type ScreenshotOptions } from '../../../model/exports';
import { boxOf, show, viewOf } from '../../../model/gridView';
import { Refusal } from '../../../model/Refusal';
import { keyName } from '../../../theory/keys';
import type { Key } from '../../../theory/types';
import { paragraph, titled, type Placed, type Sheet } from './sheet';
import { stillOf } from './still';

const PADDING = { x: 16, y: 11 };
/** At twice this, an image is as tall as common viewers can open. */
const TALLEST = 32_767;

const frame = ({ width, height }: Size, bar: number): Shape[] => [
  { d: rect({ x: 1, y: 1, width: width - 2, height: bar }), fill: 'panel' },
  {
    d: rect({ x: 0.5, y: 0.5, width: width - 1, height: height - 1 }, 4),
    stroke: 'rule',
  },
];

/** A card without its buttons, frame first. What scrolls on screen makes it taller here. */
function card(widget: Widget, key: Key, viewpoint: Viewpoint, box: Box) {
  const { caption = '' } = widget;
  const { title, detail } = wordsFor(widget, key, viewpoint);
  const { x, y, width } = box;
  const inner = width - 2 * PADDING.x;
  const head = paragraph(titled(title, detail), 16, inner);
  const foot = paragraph([{ text: caption, fill: 'inkMuted' }], 14, inner);
  const above = head.height + 2 * PADDING.y;
  const below = caption ? foot.height + PADDING.y : 0;
  const given = box.height - above - below;
  const body = stillOf(widget, key, viewpoint, {
    width,
    height: Math.max(given, box.height / 2),
    use: 'still',
  });
  const room = Math.ceil(Math.max(given, body.height));
  const size = { width, height: above + room + below };
  return [
    { x, y, ...size, shapes: frame(size, above) },
    { ...head, x: x + PADDING.x, y: y + PADDING.y },
    {
      ...body,
      x: x + (width - body.width) / 2,
      y: y + above + (widget.type === 'text' ? 0 : (room - body.height) / 2),
    },
    ...(caption ? [{ ...foot, x: x + PADDING.x, y: y + above + room }] : []),
  ];
}

/** The dashboard under its title, as a screen of the given width shows it, or one card alone. */
export function layOutScreenshot(
  { title, key, widgets }: Content,
  options: ScreenshotOptions,
): Sheet {
  const { widgetId } = options;
  const view = viewOf(options.width);
  const { gap } = view;
  const all = show(widgets, view);
  const shown = widgetId
    ? all.filter(it => it.id === widgetId).map(it => ({ ...it, x: 0, y: 0 }))
    : all;
  if (shown.length === 0) {
    throw new Refusal('That widget is no longer on the dashboard.');
  }

  const boxes = shown.map(widget => boxOf(widget, view));
  const width = Math.max(...boxes.map(box => box.x + box.width)) + gap;
  const banner = paragraph(titled(title, keyName(key)), 24, width - 2 * gap);
  const pictures: Placed[] = widgetId ? [] : [{ ...banner, x: gap, y: gap }];
  const start = widgetId ? 0 : banner.height + gap;
  const under = (others: Box[]) =>
    Math.max(...others.map(other => other.y + other.height + gap));

  shown.forEach((widget, index) => {
    const box = boxes[index];
    const over = pictures.filter(
      other => other.x < box.x + box.width && box.x < other.x + other.width,
    );
    const y = Math.max(start + box.y, under(over));
    pictures.push(...card(widget, key, options, { ...box, y }));
  });

  const height = Math.ceil(under(pictures));
  if (height > TALLEST) {
    throw new Refusal(
      'This is too long for one image. Export a single widget, or print a worksheet.',
    );
  }
  return { width, height, pictures };
}
