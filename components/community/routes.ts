import { lazy } from 'react';
import type { Routes } from '../navigation/routes';
import { LESSON_PATH } from './links';

export type CommunityRoutes = {
  Published: { id: string };
  Shared: { token: string };
  HiddenAuthors: undefined;
  Reports: undefined;
};

export const communityRoutes: Routes<CommunityRoutes> = {
  Published: {
    path: 'community/:id',
    title: 'Community',
    screen: lazy(() => import('./ViewingScreen')),
  },
  Shared: {
    path: LESSON_PATH,
    title: 'Shared lesson',
    screen: lazy(() => import('./SharedScreen')),
  },
  HiddenAuthors: {
    path: 'hidden-authors',
    title: 'Hidden authors',
    screen: lazy(() => import('./HiddenAuthorsScreen')),
  },
  Reports: {
    path: 'reports',
    title: 'Reports',
    screen: lazy(() => import('./ReportsScreen')),
  },
};
