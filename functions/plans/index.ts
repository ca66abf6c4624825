import type { planCalls } from '../../model/calls/plans';
import type { Area } from '../area';
import { deleteAll, users } from '../store';
import { tryEach } from '../tryEach';
import { receiptsOf, redeemReceipt, renewOrDowngrade } from './receipts';

export const plans: Area<typeof planCalls> = {
  calls: { redeemReceipt },
  async nightly(server) {
    const lapsed = await users(server.db)
      .where('planExpiresAt', '<=', server.now())
      .get();
    await tryEach(lapsed.docs, user => renewOrDowngrade(server, user.data()));
  },
  eraseUser: (server, user) => deleteAll(receiptsOf(server, user)),
  status: ({ parts }) => ({ purchases: Boolean(parts.checkReceipt) }),
};
