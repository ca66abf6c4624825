import { lazy } from 'react';
import type { Routes } from '../navigation/routes';

export type ViewerRoutes = { Starter: { name: string } };

export const viewerRoutes: Routes<ViewerRoutes> = {
  Starter: {
    path: 'starters/:name',
    title: 'Starter',
    screen: lazy(() => import('./StarterScreen')),
  },
};
