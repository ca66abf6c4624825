import { useQueryClient } from '@tanstack/react-query';
import { useCall, useRemote } from '../../contexts/backend';
import { useServices } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { useReload } from './queries';

/** Who can reach a dashboard, once the server has its latest edits. */
export function useAccess(id: string) {
  const shelf = useShelf();
  return useRemote(
    ['access', id],
    ({ call }) => shelf.sync().then(() => call('readAccess', { id })),
    { gcTime: 0, staleTime: Infinity },
  );
}

export function useAccessChange<
  Name extends 'share' | 'revokeLink' | 'publish' | 'unpublish',
>(name: Name, id: string) {
  const { notices } = useServices();
  const shelf = useShelf();
  const queries = useQueryClient();
  const reload = useReload();
  return useCall(name, {
    onMutate: () => shelf.sync(),
    onSuccess(access) {
      queries.setQueriesData({ queryKey: ['access', id] }, access);
      reload('listings');
      shelf.sync().catch(notices.report);
    },
  });
}
