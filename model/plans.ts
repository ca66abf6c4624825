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

export type PaidPlan = Exclude<Plan, 'free'>;

export const PLAN_NAMES = { free: 'Free', plus: 'Plus', premium: 'Premium' };

export const outranks = (plan: Plan, other: Plan) =>
  PLANS.indexOf(plan) > PLANS.indexOf(other);

export const allows = (plan: Plan, feature: Feature) =>
  !outranks(FEATURES[feature], plan);

const WANTS: Record<Feature, string> = {
  dashboards: 'Keeping more than one dashboard',
  games: 'This game',
  share: 'Sharing',
  publish: 'Publishing',
  export: 'Exporting or printing',
  history: 'Version history',
  ai: 'Building with AI',
};

/** `needsPlan('share')` is "Sharing needs the Plus plan." */
export const needsPlan = (feature: Feature) =>
  `${WANTS[feature]} needs the ${PLAN_NAMES[FEATURES[feature]]} plan.`;

export const NO_PURCHASES = 'Purchases are unavailable in this version.';
