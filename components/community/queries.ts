import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCall } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import type { CallName } from '../../model/calls';

/** The first part of each query's key. */
type Subject = 'listings' | 'lessons' | 'viewing' | 'hidden' | 'reports';

/** How long a list is trusted when nothing on this device has changed it. */
export const FRESH_MS = 30_000;

/** Gives a function that reads these subjects again. */
export function useReload() {
  const queries = useQueryClient();
  return (...subjects: Subject[]) =>
    Promise.all(
      subjects.map(subject =>
        queries.invalidateQueries({ queryKey: [subject] }),
      ),
    );
}

/** A call that changes these subjects. It is done once they have been read again. */
export function useChange<Name extends CallName>(
  name: Name,
  ...subjects: Subject[]
) {
  const reload = useReload();
  return useCall(name, {
    onSuccess: () => reload(...subjects),
    onError: useServices().notices.report,
  });
}

/** Renews a stale or failed subject when its screen, the app or the connection comes back. */
export function useKeptFresh(subject: Subject) {
  const { online, foreground } = useServices();
  const queries = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function renew() {
        if (online.get() && foreground.get()) {
          queries.refetchQueries(
            { queryKey: [subject], type: 'active', stale: true },
            { cancelRefetch: false },
          );
        }
      }
      renew();
      const stops = [online.subscribe(renew), foreground.subscribe(renew)];
      return () => stops.forEach(stop => stop());
    }, [online, foreground, queries, subject]),
  );
}
