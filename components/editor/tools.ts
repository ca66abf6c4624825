import { useNavigation } from '@react-navigation/native';
import { usePicked } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { useSharingTools } from '../community/tools';
import { exportTools } from '../exports/tools';
import { useSaveVersion } from '../history/useSaveVersion';
import type { Tool } from './tool';

/** History is a paid feature, but a conflict's other copy can be had on every plan. */
function useHistoryTool(id: string): Tool {
  const navigation = useNavigation();
  const conflicted = usePicked(
    useShelf().summaries,
    all => all?.find(one => one.id === id)?.conflicted,
  );
  return {
    label: 'History',
    icon: 'history',
    bar: 'icon',
    feature: conflicted ? undefined : 'history',
    whenLocked: true,
    run: () => navigation.navigate('History', { id }),
  };
}

/** In the order of the toolbar and of the More menu. */
export const useToolList = (id: string): Tool[] => [
  ...useSharingTools(id),
  ...exportTools,
  useHistoryTool(id),
  {
    label: 'Save version',
    icon: 'content-save',
    bar: 'icon',
    feature: 'history',
    shortcut: 'save',
    run: useSaveVersion(id),
  },
];
