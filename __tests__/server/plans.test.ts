import { callerOf } from '../../functions/caller';
import { plans } from '../../functions/plans';
import {
  callAs,
  later,
  makeAccount,
  recordOf,
  sell,
  serverWith,
} from '../stack';

const redeem = (user, receipt, server?) =>
  callAs(user, server)('redeemReceipt', { receipt });

const planOf = async user => (await recordOf(user)).plan;

async function subscriber(plan, minutes) {
  const user = await makeAccount();
  const receipt = await sell(plan, { expiresAt: later(minutes).now() });
  await redeem(user, receipt);
  return { user, receipt };
}

test('a receipt serves one account, as often as that account likes', async () => {
  const { user, receipt } = await subscriber('plus', 60);
  const other = await makeAccount();
  await expect(redeem(other, receipt)).rejects.toThrow(
    'another Tonequilt account',
  );
  await redeem(user, receipt);
  expect([await planOf(user), await planOf(other)]).toEqual(['plus', 'free']);
});

test('of two accounts that send one receipt at once, one gets the plan', async () => {
  const both = [await makeAccount(), await makeAccount()];
  const receipt = await sell('plus');
  await Promise.allSettled(both.map(user => redeem(user, receipt)));
  expect((await Promise.all(both.map(planOf))).sort()).toEqual([
    'free',
    'plus',
  ]);
});

test('a forged or expired receipt grants nothing', async () => {
  const user = await makeAccount();
  await expect(redeem(user, '{"plan":"premium"}')).rejects.toThrow(
    "doesn't recognise",
  );
  await expect(
    redeem(user, await sell('plus', { expiresAt: Date.now() })),
  ).rejects.toThrow('has expired');
  expect(await planOf(user)).toBe('free');
});

test('a server without a store says so, and accepts no receipt', async () => {
  const server = serverWith({ parts: { checkReceipt: undefined } });
  expect(await callAs(null, server)('status')).toMatchObject({
    purchases: false,
  });
  await expect(
    redeem(await makeAccount(), await sell('plus'), server),
  ).rejects.toThrow('Purchases are unavailable');
});

test("a lapsed plan ends at the user's next call", async () => {
  const { user } = await subscriber('plus', 60);
  const caller = callerOf(later(60), { token: { uid: user.id, auth_time: 1 } });
  await expect(caller.userWith('share')).rejects.toThrow('needs the Plus plan');
  expect(await recordOf(user)).toMatchObject({
    plan: 'free',
    planExpiresAt: null,
  });
});

test('overnight a plan lapses, is renewed, or falls to the next that is paid for', async () => {
  const all = await Promise.all([1, 2, 3].map(() => subscriber('premium', 60)));
  const [, renewed, doubled] = all;
  await sell('premium', { receipt: renewed.receipt });
  await redeem(doubled.user, await sell('plus'));
  expect(await planOf(doubled.user)).toBe('premium');

  await plans.nightly(later(60));
  expect(await Promise.all(all.map(({ user }) => planOf(user)))).toEqual([
    'free',
    'premium',
    'plus',
  ]);
});

test('a store that is down takes no plan away', async () => {
  const { user } = await subscriber('plus', 60);
  const checkReceipt = () => Promise.reject(new Error('down'));
  const server = serverWith({ now: later(60).now, parts: { checkReceipt } });
  await expect(plans.nightly(server)).rejects.toThrow('down');
  expect(await planOf(user)).toBe('plus');
});
