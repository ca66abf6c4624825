import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRemote } from '../../contexts/backend';
import { useAccount } from '../../contexts/session';
import type { Row } from '../home/DashboardRow';
import { useAwaitedLink } from './awaitedLink';
import { FRESH_MS, useKeptFresh } from './queries';
import { rowOf } from './rowOf';

/** The lessons whose links this account has opened, for Home. */
export function useSharedRows(): Row[] {
  const navigation = useNavigation();
  const { data } = useRemote(
    ['lessons'],
    ({ call }) => call('listLessons', undefined),
    { enabled: Boolean(useAccount()), staleTime: FRESH_MS },
  );
  useKeptFresh('lessons');
  useAwaitedLink();
  return useMemo(
    () =>
      (data ?? []).map(({ token, ...card }) => ({
        ...rowOf(card),
        detail: () => `From ${card.authorName}`,
        onOpen: () => navigation.navigate('Shared', { token }),
      })),
    [data, navigation],
  );
}
