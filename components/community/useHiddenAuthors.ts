import { useRemote } from '../../contexts/backend';
import { useAccount } from '../../contexts/session';
import { FRESH_MS, useKeptFresh } from './queries';

export function useHiddenAuthors() {
  const id = useAccount()?.id;
  useKeptFresh('hidden');
  return useRemote(
    ['hidden'],
    async ({ community }) => (id ? community.hiddenAuthors(id) : []),
    { staleTime: FRESH_MS },
  );
}
