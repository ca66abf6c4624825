import { test as base, expect } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { TEST_PORTS } from '../../dev/ports';
import { webConfig } from '../../dev/stack/web';

/** Chromium's own line for a request that failed or was refused. */
const FAILED_REQUEST = /^Failed to load resource/;

/** Every test also holds that the console stayed clean. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on('console', message => {
      const loud = ['error', 'warning'].includes(message.type());
      if (loud && !FAILED_REQUEST.test(message.text())) {
        faults.push(message.text());
      }
    });
    await run(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export async function openAsGuest(page) {
  await page.goto('/');
  const guest = button(page, 'Continue as guest');
  await page.addLocatorHandler(guest, () => guest.click(), { times: 1 });
  await expect(button(page, 'New dashboard')).toBeEnabled();
}

/** Cuts the connection once the page holds all of the app's code, as a release's service worker does. */
export async function goOffline(page) {
  const scripts = readdirSync(`${webConfig(TEST_PORTS).build.outDir}/assets`)
    .filter(name => name.endsWith('.js'))
    .map(name => `/assets/${name}`);
  await page.evaluate(addresses => {
    const fetchModule = href =>
      new Promise((onload, onerror) => {
        const preload = { rel: 'modulepreload', href, onload, onerror };
        document.head.append(
          Object.assign(document.createElement('link'), preload),
        );
      });
    return Promise.all(addresses.map(fetchModule)).then(() => {});
  }, scripts);
  await page.context().setOffline(true);
}
