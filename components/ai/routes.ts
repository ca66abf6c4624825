import type { Routes } from '../navigation/routes';

export type AiRoutes = {};

export const aiRoutes: Routes<AiRoutes> = {};
