import { marker } from '../../drawing/markers';
import { sizeToFit } from '../../drawing/measure';
import { circle } from '../../drawing/paths';
import type { Point, Shape } from '../../drawing/types';
import { cached } from '../../theory/cached';
import { nameInKey } from '../../theory/keys';
import { everyIn } from '../../theory/neck';
import { mod12, withSigns } from '../../theory/notes';
import { placeOf } from '../../theory/places';
import type { Accidentals } from '../../theory/types';
import type { Scene } from '../kind';
import { aloud, labelOf, markingOf } from '../tones';
import type { Board } from './board';
import type { Mark } from './chart';
import type { Config } from './config';

const namesIn = cached(
  (root: string, scale: string, accidentals: Accidentals) =>
    everyIn([0, 11]).map(pitch =>
      nameInKey(pitch, { root, scale }, accidentals),
    ),
);

function faintMarker({ x, y }: Point, radius: number, text: string): Shape[] {
  const size = sizeToFit(text, Math.round(radius * 0.85), radius * 1.4);
  return [
    {
      d: circle(x, y, radius * 0.82),
      fill: 'page',
      stroke: 'inkMuted',
      layer: 1,
    },
    { x, y, text, size, fill: 'inkMuted', layer: 1 },
  ];
}

/** The markers, the names of unmarked open strings, and a spot for every position. */
export function annotate(
  { cells, radius }: Board,
  marks: Mark[],
  { labels, capo }: Pick<Config, 'labels' | 'capo'>,
  { key, accidentals }: Scene,
) {
  const names = namesIn(key.root, key.scale, accidentals);
  const marksById = new Map(marks.map(mark => [placeOf(mark), mark]));
  const shapes: Shape[] = [];
  const spots = cells.map(cell => {
    const { string, fret, midi, centre, box, actions } = cell;
    const { tone, faint } = marksById.get(placeOf(cell)) ?? {};
    if (tone) {
      const text = labelOf(tone, labels);
      shapes.push(
        ...(faint
          ? faintMarker(centre, radius, text)
          : marker(centre, radius, tone.role, text)),
      );
    } else if (fret === 0) {
      const text = withSigns(names[mod12(midi - capo)]);
      shapes.push({ ...centre, text, size: 12, fill: 'inkMuted' });
    }
    const note = aloud(tone?.note ?? names[mod12(midi)]);
    const marking = fret < capo ? 'behind the capo' : markingOf(tone);
    const name = `String ${string}, fret ${fret}, ${note}, ${faint ? 'faintly ' : ''}${marking}`;
    const { x, y, width, height } = box;
    return { x, y, width, height, name, marked: Boolean(tone), actions };
  });
  return { shapes, spots };
}
