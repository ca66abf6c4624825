import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type ViewerRoutes = { Starter: { name: string } };

export const viewerRoutes: Routes<ViewerRoutes> = {
  Starter: {
    path: 'starters/:name',
    title: 'Starter',
    screen: onDemand(() => import('./StarterScreen'), { likely: true }),
  },
};
