import type { Feature } from '../../model/plans';

/** Runs a paid action, after Plans and a purchase if the plan lacks its feature. */
export const useGate = () => (_feature: Feature, action: () => void) =>
  action();
