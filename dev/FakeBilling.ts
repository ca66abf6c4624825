import type { PaidPlan } from '../model/plans';
import { Refusal } from '../model/Refusal';
import type { Billing, Entitlement, Prices } from '../services/billing';
import { watchable } from '../services/watchable';
import { postJson } from './postJson';

export const OUTCOMES = ['success', 'cancel', 'failure', 'slow'] as const;

const SLOW_MS = 5000;

const SAMPLE_PRICES: Prices = {
  plus: { amount: '$4.99', period: 'month' },
  premium: { amount: '$9.99', period: 'month' },
};

/** Sells plans for nothing, with receipts from the stand-in store. */
export class FakeBilling implements Billing {
  outcome: (typeof OUTCOMES)[number] = 'success';
  private owned = watchable<Entitlement | null>(null);

  constructor(private standIns: string) {}

  async getPrices() {
    await this.reachStore();
    return SAMPLE_PRICES;
  }

  async getEntitlement() {
    return this.owned.get();
  }

  async purchase(plan: PaidPlan) {
    await this.reachStore();
    if (this.outcome === 'cancel') {
      return null;
    }
    const receipt = await postJson<string>(`${this.standIns}/store/sell`, {
      plan,
    });
    this.owned.set({ plan, receipt });
    return this.owned.get();
  }

  async restore() {
    await this.reachStore();
    return this.owned.get();
  }

  onChange(listener: (entitlement: Entitlement | null) => void) {
    return this.owned.subscribe(() => listener(this.owned.get()));
  }

  private async reachStore() {
    if (this.outcome === 'failure') {
      throw new Refusal(
        "The store couldn't finish that. You haven't been charged.",
      );
    }
    if (this.outcome === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    }
  }
}
