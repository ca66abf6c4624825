import { NO_PURCHASES, PLANS } from '../../model/plans';
import { Refusal } from '../../model/Refusal';
import type { User } from '../../model/user';
import type { Context, Server } from '../area';
import type { Subscription } from '../parts';
import { collectionOf, idFor, users } from '../store';

type Held = Pick<User, 'plan' | 'planExpiresAt'>;

const receipts = collectionOf<
  Subscription & { userId: string; receipt: string }
>('receipts');

export const receiptsOf = ({ db }: Server, user: User) =>
  receipts(db).where('userId', '==', user.id);

const bestFirst = (one: Held, other: Held) =>
  PLANS.indexOf(other.plan) - PLANS.indexOf(one.plan) ||
  (other.planExpiresAt ?? Infinity) - (one.planExpiresAt ?? Infinity);

/** Gives the user the best plan that is paid for, or that was granted without an end. */
const writePlan = (server: Server, user: User): Promise<User> =>
  server.db.runTransaction(async transaction => {
    const { docs } = await transaction.get(receiptsOf(server, user));
    const paid = docs
      .map(doc => doc.data())
      .filter(({ expiresAt }) => expiresAt > server.now())
      .map(({ plan, expiresAt }) => ({ plan, planExpiresAt: expiresAt }));
    const endless: Held = {
      plan: user.planExpiresAt === null ? user.plan : 'free',
      planExpiresAt: null,
    };
    const [best] = [endless, ...paid].sort(bestFirst);
    transaction.update(users(server.db).doc(user.id), best);
    return { ...user, ...best };
  });

export async function redeemReceipt(
  context: Context,
  { receipt }: { receipt: string },
) {
  const { db, parts, caller, now } = context;
  const user = await caller.user();
  if (!parts.checkReceipt) {
    throw new Refusal(NO_PURCHASES);
  }
  const bought = await parts.checkReceipt(receipt);
  if (!bought) {
    throw new Refusal("The store doesn't recognise this purchase.");
  }
  if (bought.expiresAt <= now()) {
    throw new Refusal('This subscription has expired.');
  }
  await db.runTransaction(async transaction => {
    const claim = await transaction.get(receipts(db).doc(idFor(bought.id)));
    if (claim.exists && claim.data()?.userId !== user.id) {
      throw new Refusal(
        'This purchase belongs to another Tonequilt account. Sign in to that one to use it.',
      );
    }
    transaction.set(claim.ref, { ...bought, userId: user.id, receipt });
  });
  await writePlan(context, user);
}

/** For a plan that has run out. The store is asked first, since it renews without telling us. */
export async function renewOrDowngrade(server: Server, user: User) {
  const { docs } = await receiptsOf(server, user).get();
  await Promise.all(
    docs.map(async doc => {
      const today = await server.parts.checkReceipt?.(doc.data().receipt);
      await doc.ref.update({ expiresAt: 0, ...today });
    }),
  );
  return writePlan(server, user);
}
