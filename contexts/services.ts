import { createContext, use, useSyncExternalStore } from 'react';
import type { Services } from '../services';
import type { Watchable } from '../services/watchable';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('App provides the services');
  }
  return services;
}

export const useWatch = <T>({ subscribe, get }: Watchable<T>) =>
  useSyncExternalStore(subscribe, get);

/** Renders again only when the picked part changes. `pick` must not build a new object. */
export const usePicked = <T, Part>(
  { subscribe, get }: Watchable<T>,
  pick: (value: T) => Part,
) => useSyncExternalStore(subscribe, () => pick(get()));

export const useOnline = () => useWatch(useServices().online);
