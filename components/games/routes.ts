import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type GameRoutes = {
  /** `drill` is a widget's `Drill`, as JSON. */
  Game: { game: string; drill?: string };
};

export const gameRoutes: Routes<GameRoutes> = {
  Game: {
    path: 'games/:game',
    title: 'Game',
    screen: onDemand(() => import('./GameScreen')),
  },
};
