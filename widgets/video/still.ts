import { gap, stack, textStrips } from '../../drawing/flow';
import { qrCode } from '../../drawing/qr';
import type { Picture } from '../../drawing/types';
import { readVideoLink, sourceOf, UNSUPPORTED } from './link';

const MARGIN = 16;
const CODE = 128;
const NARROWEST_TEXT = 150;

/** A video on paper: a QR code, with the link beside it or, in a narrow card, under it. */
export function drawVideo(link: string, width: number): Picture {
  const video = readVideoLink(link);
  const across = { x: MARGIN, width: width - 2 * MARGIN, size: 14 };
  if (!video) {
    const text = link.trim() ? UNSUPPORTED : 'No video yet';
    return stack(
      [
        gap(MARGIN),
        ...textStrips([{ text, fill: 'inkMuted' }], across),
        gap(MARGIN),
      ],
      width,
    );
  }
  const beside = {
    ...across,
    x: CODE + 2 * MARGIN,
    width: across.width - CODE - MARGIN,
  };
  const column = beside.width < NARROWEST_TEXT ? across : beside;
  const { height, shapes } = stack(
    [
      gap(column === beside ? 2 * MARGIN : MARGIN + CODE + 8),
      ...textStrips(
        [{ text: `Scan to watch on ${sourceOf(video)}`, weight: 'bold' }],
        column,
      ),
      ...textStrips([{ text: video.page, fill: 'accent' }], column),
      gap(MARGIN),
    ],
    width,
  );
  return {
    width,
    height: Math.max(height, CODE + 2 * MARGIN),
    shapes: [...qrCode(video.page, { x: MARGIN, y: MARGIN }, CODE), ...shapes],
  };
}
