import { lazy } from 'react';
import type { Routes } from '../navigation/routes';

export type EditorRoutes = { Editor: { id: string } };

export const editorRoutes: Routes<EditorRoutes> = {
  Editor: {
    path: 'dashboards/:id',
    title: 'Dashboard',
    screen: lazy(() => import('./EditorScreen')),
  },
};
