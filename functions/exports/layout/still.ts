import { gap, stack, textStrips } from '../../../drawing/flow';
import type { Picture, Shape } from '../../../drawing/types';
import { keyOf, type Viewpoint, type Widget } from '../../../model/content';
import { openWidget } from '../../../model/openWidget';
import type { Key } from '../../../theory/types';
import type { Frame } from '../../../widgets/kind';
import { drawStill } from '../../../widgets/stills';

/** Nothing can be written on black. */
const forPencil = (shape: Shape): Shape =>
  'd' in shape && shape.fill === 'blackKey'
    ? { ...shape, fill: 'raised' }
    : shape;

/** A widget's drawing, or a notice if it cannot be read. */
export function stillOf(
  widget: Widget,
  globalKey: Key,
  viewpoint: Viewpoint,
  frame: Frame,
): Picture {
  const opened = openWidget(widget);
  if (opened) {
    const scene = { ...viewpoint, key: keyOf(widget, globalKey) };
    const still = drawStill(opened.kind, opened.config, scene, frame);
    return frame.use === 'question'
      ? { ...still, shapes: still.shapes.map(forPencil) }
      : still;
  }
  const notice = textStrips(
    [{ text: "This widget can't be shown", fill: 'caution' }],
    { x: 16, width: frame.width - 32, size: 16 },
  );
  return stack([gap(16), ...notice, gap(16)], frame.width);
}
