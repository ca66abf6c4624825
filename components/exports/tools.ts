import { onDemand } from '../../controls/onDemand';
import type { Tool } from '../editor/tool';

const PAID = { bar: 'icon', feature: 'export', needsConnection: true } as const;

export const exportTools: Tool[] = [
  {
    ...PAID,
    label: 'Export screenshot',
    icon: 'image-outline',
    Sheet: onDemand(() => import('./Screenshot'), { waiting: null }),
  },
  {
    ...PAID,
    label: 'Print worksheet',
    icon: 'printer',
    Sheet: onDemand(() => import('./Worksheet'), { waiting: null }),
  },
];
