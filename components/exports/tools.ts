import { lazy } from 'react';
import type { Tool } from '../editor/tool';

const PAID = { bar: 'icon', feature: 'export', needsConnection: true } as const;

export const exportTools: Tool[] = [
  {
    ...PAID,
    label: 'Export screenshot',
    icon: 'image-outline',
    Sheet: lazy(() => import('./Screenshot')),
  },
  {
    ...PAID,
    label: 'Print worksheet',
    icon: 'printer',
    Sheet: lazy(() => import('./Worksheet')),
  },
];
