import { onDemand } from '../../controls/onDemand';
import type { Routes } from '../navigation/routes';

export type AiRoutes = { Builder: { kind?: string } | undefined };

export const aiRoutes: Routes<AiRoutes> = {
  Builder: {
    path: 'ai',
    title: 'AI Builder',
    screen: onDemand(() => import('./BuilderScreen')),
  },
};
