import { encode } from 'uqr';
import { rect } from './paths';
import type { Outline, Point } from './types';

/** In modules, as the standard asks. */
const QUIET_ZONE = 4;

/** A square QR code with its margin, from its top left corner. It is dark on light in every theme. */
export function qrCode(text: string, corner: Point, side: number): Outline[] {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const unit = side / size;
  const stripes = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(stripe =>
      rect({
        x: corner.x + stripe.index * unit,
        y: corner.y + y * unit,
        width: stripe[0].length * unit,
        height: unit,
      }),
    ),
  );
  return [
    { d: rect({ ...corner, width: side, height: side }, 4), fill: 'whiteKey' },
    { d: stripes.join(''), fill: 'blackKey', layer: 1 },
  ];
}
