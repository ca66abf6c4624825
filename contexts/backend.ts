import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { CallInput, CallName, CallOutput } from '../model/calls';
import type { Backend } from '../services/backend';
import { useServices } from './services';
import { useAccount } from './session';

/** Gives a function that loads the back end, or refuses when it is out of reach. */
export const useBackend = () => useServices().session.backend;

/** Reads from the server. The account ends the cache key, so none sees another's answers. */
export function useRemote<Data>(
  key: unknown[],
  read: (backend: Backend) => Promise<Data>,
  options?: Pick<
    UseQueryOptions<Data>,
    'enabled' | 'staleTime' | 'gcTime' | 'refetchInterval'
  >,
) {
  const backend = useBackend();
  return useQuery({
    queryKey: [...key, useAccount()?.id] as readonly unknown[],
    queryFn: () => backend().then(read),
    // A sheet's content mounts late, so it may read an error only after that has come.
    notifyOnChangeProps: 'all',
    ...options,
  });
}

/** A call as a mutation: `useCall('sendCode').mutate({ email })`. */
export function useCall<Name extends CallName>(
  name: Name,
  options?: UseMutationOptions<CallOutput<Name>, Error, CallInput<Name>>,
) {
  const backend = useBackend();
  return useMutation({
    mutationFn: async input => (await backend()).call(name, input),
    ...options,
  });
}

/** Which optional parts the server has. Nothing until it has answered. */
export const useStatus = () =>
  useRemote(['status'], ({ call }) => call('status', undefined)).data;
