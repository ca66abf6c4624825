import { around, line, rect } from '../../drawing/paths';
import type { Shape } from '../../drawing/types';
import { STRINGS } from '../../theory/neck';
import { emblem } from '../emblem';

const LICK = [
  [5, 7],
  [4, 5],
  [4, 7],
  [3, 5],
  [2, 8],
];

const yOf = (string: number) => 5 + string * 30;

export const drawEmblem = () =>
  emblem([
    ...STRINGS.map((string): Shape => ({
      d: line(24, yOf(string), 336, yOf(string)),
      stroke: 'line',
      width: 3,
    })),
    ...[24, 336].map((x): Shape => ({
      d: line(x, yOf(1), x, yOf(6)),
      stroke: 'inkMuted',
      width: 4,
    })),
    ...LICK.flatMap(([string, fret], index): Shape[] => {
      const place = { x: 70 + index * 55, y: yOf(string) };
      const fill = index === LICK.length - 1 ? 'accent' : 'ink';
      return [
        { d: rect(around(place, 38, 20)), fill: 'page', layer: 1 },
        {
          ...place,
          text: String(fret),
          size: 44,
          weight: 'bold',
          fill,
          layer: 1,
        },
      ];
    }),
  ]);
