import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type EditorRoutes = { Editor: { id: string } };

export const editorRoutes: Routes<EditorRoutes> = {
  Editor: {
    path: 'dashboards/:id',
    title: 'Dashboard',
    screen: onDemand(() => import('./EditorScreen'), { likely: true }),
  },
};
