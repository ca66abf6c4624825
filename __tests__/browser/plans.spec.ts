import { db, makeAccount, recordOf } from '../stack';
import { enterLogin, openAs } from './accounts';
import { button, expect, goOffline, openAsGuest, test } from './fixtures';

const countOf = async ({ id }) =>
  (await db.collection('dashboards').where('ownerId', '==', id).get()).size;

const setOutcome = (page, outcome) =>
  page.evaluate(next => (window.billing.outcome = next), outcome);

async function reachLimit(page) {
  await button(page, 'New dashboard').click();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await button(page, 'New dashboard').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
}

test('check 5: a second dashboard on the Free plan opens Plans', async ({
  page,
}) => {
  const user = await openAs(page, 'free');
  await reachLimit(page);
  await expect(
    page.getByText('Keeping more than one dashboard needs the Plus plan.'),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText(/^0 widgets/)).toHaveCount(1);
  await expect.poll(() => countOf(user)).toBe(1);
});

test('a guest signs in, buys, and gets the dashboard that was asked for', async ({
  page,
}) => {
  const user = await makeAccount();
  await openAsGuest(page);
  await reachLimit(page);
  await button(page, 'Get Plus').click();
  await enterLogin(page, user);
  await expect(page).toHaveURL(/dashboards\//);
  expect((await recordOf(user)).plan).toBe('plus');
  await expect.poll(() => countOf(user)).toBe(2);
  await page.goBack();
  await expect(page.getByText(/^0 widgets/)).toHaveCount(2);
});

test('a guest whose account has the plan already pays nothing, and carries on', async ({
  page,
}) => {
  const user = await makeAccount('plus');
  await openAsGuest(page);
  await button(page, 'New dashboard').click();
  await button(page, 'History').click();
  await button(page, 'Get Plus').click();
  await enterLogin(page, user);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  expect(await page.evaluate(() => window.billing.getEntitlement())).toBeNull();
});

test('a purchase that is cancelled, fails, is offline or is slow', async ({
  page,
  context,
}) => {
  const user = await openAs(page, 'free');
  await page.goto('/plans');
  const buy = button(page, 'Get Premium');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('no purchase to restore');

  await setOutcome(page, 'cancel');
  await buy.click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await setOutcome(page, 'failure');
  await buy.click();
  await expect(page.getByRole('alert')).toContainText("haven't been charged");
  await goOffline(page);
  await expect(page.getByText("You're offline. Reconnect")).toBeVisible();
  await context.setOffline(false);
  expect((await recordOf(user)).plan).toBe('free');

  await setOutcome(page, 'slow');
  await buy.click();
  await expect(buy).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('Your plan: Premium, paid until')).toBeVisible();
});

test('a receipt that did not reach the server is sent on reconnecting', async ({
  page,
  context,
}) => {
  await openAs(page, 'free');
  await page.goto('/plans');
  await page.route('**/api', route =>
    route.request().postData()?.includes('redeemReceipt')
      ? route.abort()
      : route.continue(),
  );
  await button(page, 'Get Plus').click();
  await expect(page.getByRole('alert')).toContainText('Your purchase is safe');
  await goOffline(page);
  await expect(page.getByText("You're offline. Reconnect")).toBeVisible();
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(page.getByText('Your plan: Plus')).toBeVisible();
});
