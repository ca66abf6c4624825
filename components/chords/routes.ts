import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type ChordRoutes = {
  /** `voicing` is a voicing's id, or a chord's name for its most usual one. */
  Chord: { instrument: string; voicing: string };
  NameShape: { instrument: string };
};

export const chordRoutes: Routes<ChordRoutes> = {
  Chord: {
    path: 'chords/:instrument/:voicing',
    title: 'Chord',
    screen: onDemand(() => import('./ChordScreen'), { likely: true }),
  },
  NameShape: {
    path: 'name-a-shape/:instrument',
    title: 'Name this shape',
    screen: onDemand(() => import('./NameShapeScreen')),
  },
};
