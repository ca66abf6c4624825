export const PLANS = ['free', 'plus', 'premium'] as const;

export type Plan = (typeof PLANS)[number];

/** The least plan that has each paid feature. */
export const FEATURES = {
  dashboards: 'plus',
  games: 'plus',
  share: 'plus',
  publish: 'plus',
  export: 'plus',
  history: 'plus',
  ai: 'premium',
} satisfies Record<string, Plan>;

export type Feature = keyof typeof FEATURES;

export const allows = (plan: Plan, feature: Feature) =>
  PLANS.indexOf(plan) >= PLANS.indexOf(FEATURES[feature]);
