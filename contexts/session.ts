import { useMemo } from 'react';
import type { Viewpoint } from '../model/content';
import { usePicked, useServices, useWatch } from './services';

/** Null for a guest. */
export const useAccount = () => useWatch(useServices().session.account) ?? null;

export const usePlan = () => useAccount()?.plan ?? 'free';

export const usePrefs = () => useWatch(useServices().session.prefs);

export function useViewpoint(): Viewpoint {
  const { prefs } = useServices().session;
  const accidentals = usePicked(prefs, all => all.accidentals);
  const leftHanded = usePicked(prefs, all => all.leftHanded);
  return useMemo(
    () => ({ accidentals, leftHanded }),
    [accidentals, leftHanded],
  );
}
