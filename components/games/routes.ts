import type { Routes } from '../navigation/routes';

export type GameRoutes = {};

export const gameRoutes: Routes<GameRoutes> = {};
