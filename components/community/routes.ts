import { onDemand } from '../../controls/onDemand';
import { pathTo } from '../../model/community/links';
import type { Routes } from '../navigation/routes';

export type CommunityRoutes = {
  Published: { id: string };
  Shared: { token: string };
  HiddenAuthors: undefined;
  Reports: undefined;
};

export const communityRoutes: Routes<CommunityRoutes> = {
  Published: {
    path: pathTo({ id: ':id' }),
    title: 'Community',
    screen: onDemand(() => import('./ViewingScreen')),
  },
  Shared: {
    path: pathTo({ token: ':token' }),
    title: 'Shared lesson',
    screen: onDemand(() => import('./SharedScreen')),
  },
  HiddenAuthors: {
    path: 'hidden-authors',
    title: 'Hidden authors',
    screen: onDemand(() => import('./HiddenAuthorsScreen')),
  },
  Reports: {
    path: 'reports',
    title: 'Reports',
    screen: onDemand(() => import('./ReportsScreen')),
  },
};
