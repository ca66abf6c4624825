import type { Routes } from '../navigation/routes';

export type ChordRoutes = {};

export const chordRoutes: Routes<ChordRoutes> = {};
