import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { useRemote } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { cardSchema } from '../../model/community/records';
import { fromJson } from '../../model/json';
import { prefixOf } from '../../services/shelf/ledger';
import type { Row } from '../home/DashboardRow';
import { useAwaitedLink } from './awaitedLink';
import { FRESH_MS, useKeptFresh } from './queries';
import { rowOf } from './rowOf';

const lessonsSchema = z.array(z.extend(cardSchema, { token: z.string() }));

/** The server's list, or until that comes, the one that this device saw last. */
function useLessons() {
  const { storage } = useServices();
  const id = useAccount()?.id ?? '';
  const key = `${prefixOf(id)}lessons`;
  const enabled = Boolean(id);
  const kept = useQuery({
    queryKey: [key],
    queryFn: async () =>
      fromJson(lessonsSchema, await storage.getItem(key)) ?? [],
    enabled,
  });
  const fresh = useRemote(
    ['lessons'],
    async ({ call }) => {
      const lessons = await call('listLessons', undefined);
      // Nothing is lost if the store has no room for a copy.
      storage.setItem(key, JSON.stringify(lessons)).catch(() => undefined);
      return lessons;
    },
    { enabled, staleTime: FRESH_MS },
  );
  useKeptFresh('lessons');
  return fresh.data ?? kept.data;
}

/** The lessons whose links this account has opened, for Home. */
export function useSharedRows(): Row[] {
  const navigation = useNavigation();
  const lessons = useLessons();
  useAwaitedLink();
  return useMemo(
    () =>
      (lessons ?? []).map(({ token, ...card }) => ({
        ...rowOf(card),
        detail: () => `From ${card.authorName}`,
        onOpen: () => navigation.navigate('Shared', { token }),
      })),
    [lessons, navigation],
  );
}
