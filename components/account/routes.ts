import type { Routes } from '../navigation/routes';

export type AccountRoutes = {};

export const accountRoutes: Routes<AccountRoutes> = {};
