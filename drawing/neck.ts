import {
  everyIn,
  positionsIn,
  STRINGS,
  within,
  type Position,
  type Span,
} from '../theory/neck';
import { circle, middleOf, rect } from './paths';
import type { Box, Point, Shape, Size } from './types';

export interface NeckView {
  /** The part of the neck that is drawn. */
  frets: Span;
  /** Any string that is not among these is dimmed. */
  strings: number[];
  leftHanded: boolean;
  /** With the nut at the top, like a chord box. */
  upright?: boolean;
  capo?: number;
}

export interface NeckCell extends Position {
  box: Box;
  centre: Point;
}

/** The space kept at both ends of the neck together, and at both sides, where the fret numbers go. */
export const NECK_MARGINS = { along: 12, across: 30 };

const EDGE = NECK_MARGINS.along / 2;

/** By fret. 3.5 lies between strings 3 and 4. */
const INLAYS: Partial<Record<number, number[]>> = {
  3: [3.5],
  5: [3.5],
  7: [3.5],
  9: [3.5],
  12: [2.5, 4.5],
};

/** Strings and frets may be fractions here: the wire of fret 3 is at 3.5. */
function geometry(view: NeckView, { width, height }: Size) {
  const { frets, upright = false, leftHanded } = view;
  const [length, breadth] = upright ? [height, width] : [width, height];
  const fretGap = (length - NECK_MARGINS.along) / (frets[1] - frets[0] + 1);
  const stringGap = (breadth - NECK_MARGINS.across) / STRINGS.length;

  /** The only place that knows which way the neck lies. */
  function pointAt(string: number, fret: number): Point {
    const along = EDGE + (fret - frets[0] + 0.5) * fretGap;
    const across = EDGE + (string - 0.5) * stringGap;
    const [x, y] = upright ? [across, along] : [along, across];
    return { x: upright === leftHanded ? x : width - x, y };
  }

  function between(strings: Span, [from, to]: Span): Box {
    const [a, b] = [pointAt(strings[0], from), pointAt(strings[1], to)];
    return {
      x: Math.min(a.x, b.x),
      y: Math.min(a.y, b.y),
      width: Math.abs(a.x - b.x),
      height: Math.abs(a.y - b.y),
    };
  }

  const radius = Math.min(fretGap, stringGap) * 0.41;
  return { fretGap, stringGap, radius, pointAt, between };
}

const about = (middle: number, size: number): Span => [
  middle - size / 2,
  middle + size / 2,
];

function woodwork(view: NeckView, measures: ReturnType<typeof geometry>) {
  const { fretGap, stringGap, radius, pointAt, between } = measures;
  const [first, last] = view.frets;
  const firstWire = Math.max(first - 1, 0);
  const board: Span = [firstWire + 0.5, last + 0.5];
  const wire = (fret: number, thickness: number) =>
    rect(between([0.97, 6.03], about(fret + 0.5, thickness / fretGap)));
  const frets = everyIn(view.frets);
  const shapes: Shape[] = [
    { d: rect(between([1, 6], board)), fill: 'well' },
    ...frets.flatMap(fret =>
      (INLAYS[fret] ?? []).map((string): Shape => {
        const { x, y } = pointAt(string, fret);
        return { d: circle(x, y, radius * 0.36), fill: 'raised' };
      }),
    ),
    ...everyIn([firstWire, last]).map((fret): Shape => ({
      d: wire(fret, 1.25),
      fill: 'line',
    })),
    ...STRINGS.map((string): Shape => {
      const gauge = 0.75 + string * 0.25;
      return {
        d: rect(between(about(string, gauge / stringGap), board)),
        fill: view.strings.includes(string) ? 'inkMuted' : 'raised',
      };
    }),
    ...frets.map((fret): Shape => ({
      ...pointAt(6.5 + 11 / stringGap, fret),
      text: String(fret),
      size: radius > 20 ? 14 : 12,
      fill: 'inkMuted',
    })),
  ];
  if (firstWire === 0) {
    shapes.push({ d: wire(0, 6), fill: 'ink' });
  }
  if (view.capo && within(view.frets, view.capo)) {
    const bar = between([0.45, 6.55], about(view.capo, radius / fretGap));
    shapes.push({ d: rect(bar, radius), fill: 'accent' });
  }
  return shapes;
}

/** A bare neck that fills a size, with a cell for each position and the radius that its markers take. */
export function neck(view: NeckView, size: Size) {
  const measures = geometry(view, size);
  const { radius, between } = measures;
  const cells = positionsIn(view.frets).map((position): NeckCell => {
    const box = between(about(position.string, 1), about(position.fret, 1));
    return { ...position, box, centre: middleOf(box) };
  });
  return { shapes: woodwork(view, measures), cells, radius, between };
}
