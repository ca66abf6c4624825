import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { counted, whenText } from '../../controls/words';
import { starterCover, STARTERS } from '../../model/starters';
import type { Summary } from '../../services/shelf/types';
import { ORDERS, type Order } from './arrange';
import type { Row } from './DashboardRow';

const detailOf = ({ widgetCount, updatedAt, visibility }: Summary) =>
  [counted(widgetCount, 'widget'), whenText(updatedAt)]
    .concat(visibility === 'private' ? [] : visibility)
    .join(' · ');

const warningOf = ({ damaged, locked }: Summary) =>
  damaged ? "Damaged: it can't be opened" : locked && 'Read-only';

/** Nothing until the store has been read. */
export function useOwnRows(
  summaries: Summary[] | undefined,
  order: Order,
  onMenu: (id: string) => void,
) {
  const navigation = useNavigation();
  return useMemo(
    () =>
      summaries
        ?.filter(({ deletedAt }) => !deletedAt)
        .sort(ORDERS[order])
        .map((summary): Row => {
          const { id, title, cover } = summary;
          return {
            id,
            title,
            cover,
            detail: () => detailOf(summary),
            warning: warningOf(summary),
            onOpen: () => navigation.navigate('Editor', { id }),
            onMenu: () => onMenu(id),
          };
        }),
    [summaries, order, navigation, onMenu],
  );
}

export function useStarterRows() {
  const navigation = useNavigation();
  return useMemo(
    () =>
      [...STARTERS].map(([name, starter]): Row => ({
        id: name,
        title: starter.title,
        cover: starterCover(starter),
        detail: () => starter.summary,
        onOpen: () => navigation.navigate('Starter', { name }),
      })),
    [navigation],
  );
}
