import { NO_PURCHASES, outranks, type PaidPlan } from '../../model/plans';
import { isOutOfReach, Refusal } from '../../model/Refusal';
import type { Backend } from '../backend';
import type { Billing, Entitlement } from '../billing';
import type { Watchable } from '../watchable';
import type { Account } from './identity';

const NOT_REDEEMED =
  "Your purchase is safe, but it hasn't reached your account yet. Choose Restore purchases to try again.";

interface Buyer {
  account: Watchable<Account | null | undefined>;
  backend(): Promise<Backend>;
  refresh(): Promise<void>;
}

/** Takes the store's receipts to the server, which alone changes a plan. */
export function createPurchases(
  billing: Billing | undefined,
  { account, backend, refresh }: Buyer,
) {
  // The store tells of a purchase twice: in its reply, and to its listeners.
  const underWay = new Map<string, Promise<void>>();

  function redeem({ receipt }: Entitlement) {
    const redeemed =
      underWay.get(receipt) ??
      backend()
        .then(({ call }) => call('redeemReceipt', { receipt }))
        .then(refresh)
        .finally(() => underWay.delete(receipt));
    underWay.set(receipt, redeemed);
    return redeemed;
  }

  async function obtain(ask: (store: Billing) => Promise<Entitlement | null>) {
    // Nobody pays unless the server is there to take the receipt.
    const { purchases } = await (await backend()).call('status', undefined);
    if (!billing || !purchases) {
      throw new Refusal(NO_PURCHASES);
    }
    const entitlement = await ask(billing);
    if (entitlement) {
      await redeem(entitlement).catch(error => {
        throw isOutOfReach(error) ? new Refusal(NOT_REDEEMED) : error;
      });
    }
    return entitlement !== null;
  }

  async function claimOwned() {
    const plan = account.get()?.plan;
    const owned = plan && (await billing?.getEntitlement());
    if (plan && owned && outranks(owned.plan, plan)) {
      await redeem(owned);
    }
  }

  /** Finishes a purchase that was cut off. It fails quietly: restoring tells the user why. */
  const catchUp = () => claimOwned().catch(() => undefined);
  billing?.onChange(catchUp);

  return {
    /** False if the user cancels. */
    buy: (plan: PaidPlan) => obtain(store => store.purchase(plan)),
    /** False if the store knows of no purchase. */
    restore: () => obtain(store => store.restore()),
    catchUp,
  };
}

export type Purchases = ReturnType<typeof createPurchases>;
