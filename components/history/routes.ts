import type { Routes } from '../navigation/routes';

export type HistoryRoutes = {};

export const historyRoutes: Routes<HistoryRoutes> = {};
