import { useSharingTools } from '../community/tools';
import { exportTools } from '../exports/tools';
import { useOpenHistory } from '../history/useOpenHistory';
import { useSaveVersion } from '../history/useSaveVersion';
import type { Tool } from './tool';

/** In the order of the toolbar and of the More menu. */
export const useToolList = (id: string): Tool[] => [
  ...useSharingTools(id),
  ...exportTools,
  {
    label: 'History',
    icon: 'history',
    bar: 'icon',
    whenLocked: true,
    run: useOpenHistory(id),
  },
  {
    label: 'Save version',
    icon: 'content-save',
    bar: 'icon',
    feature: 'history',
    shortcut: 'save',
    run: useSaveVersion(id),
  },
];
