// What `npm run build` made, away from the checkout.
import express from 'express';
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { TEST_PORTS } from '../../dev/ports';
import { PROJECT_ID, urlOf } from '../../dev/project';
import { db, makeAccount } from '../stack';
import { enterLogin } from './accounts';
import {
  addWidget,
  card,
  keyButton,
  newDashboard,
  setKey,
  titleField,
} from './editor';
import { test as base, button, expect } from './fixtures';
import { listen } from './listen';

const test = base.extend({
  /** A folder outside the checkout, whose dist/web a plain static server serves. */
  site: async ({ browserName }, run) => {
    const root = fs.mkdtempSync(join(tmpdir(), `tonequilt-${browserName}-`));
    const web = join(root, 'dist/web');
    const server = express()
      .use(express.static(web))
      .use((_, reply) => reply.sendFile(join(web, 'index.html')))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = () => server.close().closeAllConnections();
    await run({ root, web, stop, url: urlOf(server.address().port) });
    stop();
    fs.rmSync(root, { recursive: true });
  },
});

async function visitCopy(page, site) {
  fs.cpSync('dist/web', site.web, { recursive: true });
  await page.goto(site.url);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
}

const filesIn = (folder, ending) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter(name => name.endsWith(ending))
    .map(name => fs.readFileSync(join(folder, name), 'utf8'));

for (const target of ['web', 'functions', 'android', 'ios']) {
  test(`dist/${target} holds nothing from dev/`, () => {
    const own = filesIn(`dist/${target}`, '.js.map')
      .flatMap(map => JSON.parse(map).sources)
      .filter(source => !source.includes('node_modules/'))
      .map(source => source.replace(process.cwd(), ''));
    expect(own.join()).toContain('model/plans.ts');
    expect(own.filter(source => /(^|\/)dev\//.test(source))).toEqual([]);
    const code = filesIn(`dist/${target}`, '.js').join();
    expect(
      code.match(/tonequilt\.test|tonequilt-dev|demo-tonequilt/g),
    ).toBeNull();
  });
}

test('with no back end a guest does the main job, and after one visit does it offline', async ({
  page,
  context,
  site,
}) => {
  const ear = await listen(page);
  await visitCopy(page, site);
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    name: 'Tonequilt',
    display: 'standalone',
  });
  await newDashboard(page, 'On the train');
  await addWidget(page, 'Fretboard');
  await setKey(page, 'G');

  site.stop();
  await browser.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await expect(titleField(page)).toHaveValue('On the train');
  await expect(keyButton(page)).toContainText('G major');
  await card(page)
    .getByRole('button', { name: /^String 5, fret 3,/ })
    .click();
  expect(await ear.pitch()).toBeCloseTo(130.8, 0);
  await page.goto(`${site.url}/chords`);
  await page.getByRole('button', { name: /^Am\b/ }).first().click();
  await button(page, 'Play').click();
  await expect
    .poll(ear.midis)
    .toEqual(expect.arrayContaining([45, 52, 57, 60, 64]));
});

test('the security policy stops a script that is not ours', async ({
  context,
  site,
}) => {
  const page = await context.newPage();
  await visitCopy(page, site);
  await expect(
    page.addScriptTag({ content: 'window.ran = true' }),
  ).rejects.toThrow('Content Security Policy');
});

test('an update waits until the app is closed, and keeps the last edit', async ({
  page,
  context,
  site,
}) => {
  await visitCopy(page, site);
  await newDashboard(page, 'Before');
  fs.appendFileSync(join(site.web, 'sw.js'), '\n// The next version');
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  const waits = on => () =>
    on.evaluate(async () =>
      Boolean((await navigator.serviceWorker.ready).waiting),
    );
  await expect.poll(waits(page)).toBe(true);
  await titleField(page).fill('Before and after');
  const address = page.url();
  await page.goto('about:blank');

  await expect(async () => {
    const next = await context.newPage();
    try {
      await next.goto(address);
      await expect(titleField(next)).toHaveValue('Before and after');
      expect(await waits(next)()).toBe(false);
    } finally {
      await next.close();
    }
  }).toPass();
});

test('built without dev/ and configured for a back end, it signs in and syncs', async ({
  page,
  context,
  site,
}) => {
  test.slow();
  const leftOut = /^(\..*|dev|dist|bench|node_modules|test-results)$/;
  for (const name of fs.readdirSync('.').filter(one => !leftOut.test(one))) {
    fs.cpSync(name, join(site.root, name), { recursive: true });
  }
  fs.symlinkSync(resolve('node_modules'), join(site.root, 'node_modules'));
  const firebase = { projectId: PROJECT_ID, apiKey: 'key', appId: 'app' };
  fs.writeFileSync(
    join(site.root, 'deployment.json'),
    JSON.stringify({ webOrigin: site.url, firebase }),
  );
  execSync('npm run build -- web', { cwd: site.root });

  // The emulators answer for Google's hosts.
  await context.route(/^https:/, async route => {
    const { host, pathname, search } = new URL(route.request().url());
    const emulator = host.startsWith('firestore')
      ? urlOf(TEST_PORTS.firestore)
      : host.endsWith('cloudfunctions.net')
        ? `${urlOf(TEST_PORTS.functions)}/${PROJECT_ID}/us-central1`
        : `${urlOf(TEST_PORTS.auth)}/${host}`;
    await route.fulfill({
      response: await route.fetch({ url: emulator + pathname + search }),
    });
  });
  const user = await makeAccount();
  await page.goto(site.url);
  await enterLogin(page, user);
  await newDashboard(page, 'From a release');
  const owned = db.collection('dashboards').where('ownerId', '==', user.id);
  await expect
    .poll(async () => (await owned.get()).docs.map(one => one.get('title')))
    .toEqual(['From a release']);
  await page.close();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
