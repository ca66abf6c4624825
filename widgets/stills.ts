import type { Picture } from '../drawing/types';
import type { Frame, Scene, WidgetKind } from './kind';
import { text } from './text';
import { drawText } from './text/still';
import { video } from './video';
import { drawVideo } from './video/still';

/**
 * Any widget in full, for an image or a page. Text and video need the Markdown
 * parser and the QR encoder for that, which their own `draw` keeps out of Home.
 */
export function drawStill(
  kind: WidgetKind<object>,
  config: object,
  scene: Scene,
  frame: Frame,
): Picture {
  switch (kind) {
    case text:
      return drawText(text.schema.parse(config).text, frame.width);
    case video:
      return drawVideo(video.schema.parse(config).link, frame.width);
    default:
      return kind.draw(config, scene, frame);
  }
}
