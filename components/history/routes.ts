import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type HistoryRoutes = { History: { id: string }; Deleted: undefined };

export const historyRoutes: Routes<HistoryRoutes> = {
  History: {
    path: 'dashboards/:id/history',
    title: 'History',
    screen: onDemand(() => import('./HistoryScreen')),
  },
  Deleted: {
    path: 'deleted',
    title: 'Recently deleted',
    screen: onDemand(() => import('./DeletedScreen')),
  },
};
