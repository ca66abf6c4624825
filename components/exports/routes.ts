import type { Routes } from '../navigation/routes';

export type ExportRoutes = {};

export const exportRoutes: Routes<ExportRoutes> = {};
