import type { Routes } from '../navigation/routes';

export type CommunityRoutes = {};

export const communityRoutes: Routes<CommunityRoutes> = {};
