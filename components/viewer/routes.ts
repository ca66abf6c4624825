import type { Routes } from '../navigation/routes';

export type ViewerRoutes = {};

export const viewerRoutes: Routes<ViewerRoutes> = {};
