import { PASSWORD } from '../../dev/seed';
import { makeAccount } from '../stack';
import { button, expect } from './fixtures';

export const field = (page, name) => page.getByLabel(name, { exact: true });

/** Fills in and sends the Sign-in screen that is open. */
export async function enterLogin(page, { email }, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Signs in as an account that exists, and ends on Home. */
export async function signIn(page, user) {
  await page.goto('/sign-in');
  await enterLogin(page, user);
  await expect(button(page, 'New dashboard')).toBeEnabled();
  return user;
}

/** Opens Home as a new account on a plan, and gives its record. */
export const openAs = async (page, plan, fields?) =>
  signIn(page, await makeAccount(plan, fields));

export const openSettings = page =>
  page.getByRole('tab', { name: 'Settings' }).click();
