import { stack, textStrips, type Run } from '../../../drawing/flow';
import type { Picture, Point, Size } from '../../../drawing/types';

/** A picture at its place. Its shapes count from that corner. */
export type Placed = Picture & Point;

/** A page or an image, ready to be rendered. */
export interface Sheet extends Size {
  pictures: Placed[];
}

/** Wrapped text. */
export const paragraph = (runs: Run[], size: number, width: number) =>
  stack(textStrips(runs, { x: 0, width, size }), width);

/** A title, and after it in grey its detail, if there is one. */
export const titled = (title: string, detail?: string): Run[] => [
  { text: `${title}  `, weight: 'bold' },
  { text: detail ?? '', fill: 'inkMuted' },
];
