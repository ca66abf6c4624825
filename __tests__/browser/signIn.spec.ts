import { PASSWORD } from '../../dev/seed';
import { freshEmail, lastMail, makeAccount } from '../stack';
import { enterLogin, field, openAs, openSettings, signIn } from './accounts';
import { button, expect, test } from './fixtures';

const signedInAs = (page, email) => page.getByText(`Signed in as ${email}`);

async function askForCode(page, email, label = 'Email me a code') {
  await page.goto('/sign-in');
  await field(page, 'Email').fill(email);
  await button(page, label).click();
  await expect(field(page, 'Code')).toBeVisible();
}

async function enterCode(page, email) {
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill((await lastMail(email)).code);
  await button(page, 'Continue').click();
}

test('check 1: a new free account opens on an empty Home', async ({ page }) => {
  const email = freshEmail();
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill('Newcomer');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Use at least 8 characters.',
  );
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await button(page, 'Email me a code').click();
  await enterCode(page, email);

  await expect(page.getByText('No dashboards yet')).toBeVisible();
  await expect(button(page, 'New dashboard')).toBeEnabled();
  await openSettings(page);
  await expect(button(page, 'Display name Newcomer')).toBeVisible();
  await expect(page.getByText('Confirm your email')).toBeHidden();
});

test('Sign-in is offered once, never over a link, and a guest loads no Firebase', async ({
  page,
}) => {
  const loaded = [];
  page.on('request', request => loaded.push(request.url()));
  await page.goto('/credits');
  await button(page, 'Back').click();
  await button(page, 'Continue as guest').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(button(page, 'New dashboard')).toBeEnabled();
  expect(loaded.filter(url => /firebase|connectEmulators/.test(url))).toEqual(
    [],
  );
});

test('a code from a real mail makes an account and signs in', async ({
  page,
}) => {
  const email = freshEmail();
  await askForCode(page, ` ${email.toUpperCase()} `);
  await field(page, 'Code').fill('0000 0000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await enterCode(page, email);
  await field(page, 'Display name').fill('By code');
  await button(page, 'Save name').click();
  await openSettings(page);
  await expect(signedInAs(page, email)).toBeVisible();
  await expect(button(page, 'Display name By code')).toBeVisible();
});

test("the mail's link signs in its own tab and the one that asked", async ({
  page,
  context,
}) => {
  const { email } = await makeAccount();
  await askForCode(page, email);
  const opened = await context.newPage();
  await opened.goto((await lastMail(email)).link);
  await button(opened, 'Continue').click();
  for (const tab of [opened, page]) {
    await openSettings(tab);
    await expect(signedInAs(tab, email)).toBeVisible();
  }
});

test("the mail's link resets a forgotten password", async ({ page }) => {
  const user = await makeAccount();
  await askForCode(page, user.email, 'Forgot password?');
  await page.goto((await lastMail(user.email)).link);
  await button(page, 'Continue').click();
  await field(page, 'New password').fill('another one');
  await button(page, 'Save password').click();

  await openSettings(page);
  await button(page, 'Sign out').click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await enterLogin(page, user);
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await enterLogin(page, user, 'another one');
  await expect(signedInAs(page, user.email)).toBeVisible();
});

test("an address's owner shuts out whoever signed up with it", async ({
  page,
  browser,
}) => {
  const intruder = await browser.newPage();
  const { email } = await openAs(intruder, 'free', { emailProved: false });
  await askForCode(page, email);
  await enterCode(page, email);
  await expect(page.getByText('that password no longer works')).toBeVisible();

  await intruder.reload();
  await expect(intruder.getByText('You were signed out')).toBeVisible();
  await intruder.close();
});

test('a slow sign-in shows progress, then times out after 15 s', async ({
  page,
}) => {
  await page.clock.install();
  await page.route(/signInWithPassword/, () => {});
  await page.goto('/sign-in');
  await enterLogin(page, { email: 'slow@tonequilt.test' });
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('timed out');
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
});

test('with sign-in out of reach, the app opens in guest mode', async ({
  page,
}) => {
  await page.route(/signInWithPassword/, route => route.abort());
  await page.goto('/');
  await enterLogin(page, { email: 'away@tonequilt.test' });
  await expect(button(page, 'New dashboard')).toBeEnabled();
  await expect(page.getByText("you're a guest for now")).toBeVisible();
  await button(page, 'Try again').click();
  await expect(field(page, 'Email')).toHaveValue('away@tonequilt.test');
});

test('the session survives a restart with no server', async ({
  page,
  baseURL,
}) => {
  const { email } = await openAs(page, 'plus');
  await page.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );
  await page.goto('/settings');
  await expect(signedInAs(page, email)).toBeVisible();
  await expect(button(page, 'Plan Plus')).toBeVisible();
});

test('signing out in one tab signs out the other', async ({
  page,
  context,
}) => {
  const { email } = await signIn(page, { email: 'free@tonequilt.test' });
  const other = await context.newPage();
  await other.goto('/settings');
  await expect(signedInAs(other, email)).toBeVisible();
  await button(other, 'Sign out').click();
  await expect(page.getByText('You were signed out')).toBeVisible();
});
