import type { PaidPlan } from '../model/plans';

/** What the store says was bought. It grants nothing until the server has checked the receipt. */
export interface Entitlement {
  plan: PaidPlan;
  receipt: string;
}

export interface Price {
  /** As the store writes it for this user, currency included. */
  amount: string;
  period: 'week' | 'month' | 'year';
}

export type Prices = Partial<Record<PaidPlan, Price>>;

/** An app store's billing. A failure that the user should read is a `Refusal`. */
export interface Billing {
  /** Leaves out a plan that the store has no price for. */
  getPrices(): Promise<Prices>;
  getEntitlement(): Promise<Entitlement | null>;
  /** Null if the user cancels. */
  purchase(planId: PaidPlan): Promise<Entitlement | null>;
  /** Null if nothing was ever bought. */
  restore(): Promise<Entitlement | null>;
  /** Gives a function that stops listening. */
  onChange(listener: (entitlement: Entitlement | null) => void): () => void;
}
