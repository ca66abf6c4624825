import { db, makeAccount } from '../stack';
import { field, openAs, signIn } from './accounts';
import { newDashboard, sheet, titleField } from './editor';
import { button, expect, goOffline, test } from './fixtures';
import { cloud, idOf, version } from './saving';

const titleOnServer = id =>
  expect.poll(async () =>
    (await db.doc(`dashboards/${id}`).get()).get('title'),
  );

test('check 9: a rename made offline is kept, and reaches the server', async ({
  page,
  context,
}) => {
  await openAs(page, 'free');
  await newDashboard(page, 'Scales');
  const id = idOf(page);
  await titleOnServer(id).toBe('Scales');
  await button(page, 'Back').click();
  await button(page, 'Options for Scales').click();
  await button(page, 'Rename').click();

  await goOffline(page);
  await field(page, 'Title').fill('Scales on a plane');
  await button(page, 'Save').click();
  await expect(button(page, 'Options for Scales on a plane')).toBeVisible();
  await expect(cloud(page, 'Offline')).toBeVisible();
  await titleOnServer(id).toBe('Scales');

  await context.setOffline(false);
  await titleOnServer(id).toBe('Scales on a plane');
  await expect(cloud(page, 'Saved')).toBeVisible();
});

test("a guest's work follows them, and a free user gets a conflict's loser back", async ({
  page,
  context,
  browser,
}) => {
  const user = await makeAccount('free');
  await newDashboard(page, 'From the guest');
  const address = page.url();
  const id = idOf(page);
  await signIn(page, user);
  await titleOnServer(id).toBe('From the guest');

  const other = await browser.newPage();
  await signIn(other, user);
  await Promise.all([page.goto(address), other.goto(address)]);
  await expect(cloud(page, 'Saved')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await titleField(page).fill('Earlier');
  await expect(cloud(page, 'Offline')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 600_000);
  await titleField(other).fill('Later');
  await titleOnServer(id).toBe('Later');
  await other.close();

  await context.setOffline(false);
  await expect(titleField(page)).toHaveValue('Later');
  await expect(page.getByRole('alert')).toContainText('edited in two places');
  await cloud(page, 'Needs a look').click();
  await button(sheet(page), 'Compare').click();
  await expect(version(page, 1)).toContainText('Conflict copy');
  await button(page, 'Restore').click();
  await titleOnServer(id).toBe('Earlier');
});
