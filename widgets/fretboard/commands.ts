import { spanOf } from '../../theory/neck';
import { placeOf } from '../../theory/places';
import type { Drill } from '../drill';
import type { Action, Option, Scene } from '../kind';
import { chartOf } from './chart';
import { patternOf, type Config } from './config';
import { heading } from './words';

export function commands(config: Config, scene: Scene): Option<Action[]>[] {
  const { frets, tuning, capo } = config;
  const { marks } = chartOf(config, scene);
  if (marks.length === 0) {
    return [];
  }
  const { title, detail } = heading(config, scene);
  const drill: Drill = {
    title: `${title} · ${detail}`,
    // A shape or box is a window of its own.
    frets:
      patternOf(config) === 'neck'
        ? [Math.max(frets[0], capo), frets[1]]
        : spanOf(marks.map(({ fret }) => fret)),
    tuning,
    capo,
    places: marks.map(placeOf),
    notes: [...new Set(marks.map(({ tone }) => tone.note))],
  };
  return [{ label: 'Practise this', value: [{ type: 'practise', drill }] }];
}
