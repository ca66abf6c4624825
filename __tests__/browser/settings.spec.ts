import { auth, recordOf } from '../stack';
import { field, openAs, openSettings, signIn } from './accounts';
import { button, expect, goOffline, test } from './fixtures';

const radio = (page, name) => page.getByRole('radio', { name });

const leftHanded = page =>
  page.getByRole('switch', { name: 'Left-handed fretboard' });

const prefsOf = async user => (await recordOf(user)).prefs;

test("a guest's preferences are kept on the device", async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await radio(page, 'Flats').click();
  await radio(page, 'Light').click();
  await leftHanded(page).click();
  await button(page, 'Volume: less').click();

  const again = await context.newPage();
  await again.goto('/settings');
  await expect(radio(again, 'Flats')).toBeChecked();
  await expect(radio(again, 'Light')).toBeChecked();
  await expect(leftHanded(again)).toBeChecked();
  await expect(again.getByText('75%')).toBeVisible();
});

test('preferences and the name follow the account, and offline changes merge', async ({
  page,
  context,
  browser,
}) => {
  const user = await openAs(page, 'free');
  await openSettings(page);
  await button(page, 'Display name Tester').click();
  await field(page, 'Display name').fill(' x ');
  await button(page, 'Save name').click();
  await expect(page.getByRole('alert')).toContainText('2 to 30 characters');
  await field(page, 'Display name').fill(' New   name ');
  await button(page, 'Save name').click();
  await expect(button(page, 'Display name New name')).toBeVisible();
  await goOffline(page);
  await radio(page, 'Flats').click();

  const other = await browser.newPage();
  await signIn(other, user);
  await openSettings(other);
  await expect(button(other, 'Display name New name')).toBeVisible();
  await leftHanded(other).click();
  await expect.poll(() => prefsOf(user)).toMatchObject({ leftHanded: true });
  await other.close();

  await context.setOffline(false);
  await expect(leftHanded(page)).toBeChecked();
  await expect
    .poll(() => prefsOf(user))
    .toMatchObject({ leftHanded: true, accidentals: 'flats' });
  await button(page, 'Sign out').click();
  await expect(radio(page, 'Sharps')).toBeChecked();
});

test('deleting the account needs the phrase', async ({ page }) => {
  const user = await openAs(page, 'free');
  await openSettings(page);
  await button(page, 'Delete account').click();
  const phrase = page.getByLabel('to confirm');
  await phrase.fill('delete');
  await expect(button(page, 'Delete for good')).toBeDisabled();
  await phrase.fill('Delete my account ');
  await button(page, 'Delete for good').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(button(page, 'New dashboard')).toBeEnabled();
  expect(await recordOf(user)).toBeUndefined();
  await expect(auth.getUser(user.id)).rejects.toThrow('no user record');
});
