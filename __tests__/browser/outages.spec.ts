import { TEST_PORTS } from '../../dev/ports';
import { UNREACHABLE } from '../../model/Refusal';
import { PATIENCE_MS } from '../../services/inTime';
import { freshWord, makeDashboard, makePublished } from '../community';
import { db, makeAccount } from '../stack';
import { field, openAs } from './accounts';
import { closeSheet, sheet, titleField } from './editor';
import { button, expect, test } from './fixtures';
import { cloud, openTool } from './saving';

/** Takes a server away from this page alone, in the middle of `action`, until `told` is on the screen. */
async function outage(page, server, silent, action, told) {
  const isServer = url => url.port === String(TEST_PORTS[server]);
  let down = true;
  await page.route(isServer, route =>
    down ? silent || route.abort() : route.fallback(),
  );
  const asked = page.waitForRequest(one => isServer(new URL(one.url())));
  await action();
  await asked;
  // Another request may have come before the action's own, whose time is then still to run out.
  await expect(async () => {
    if (silent && !(await told.isVisible())) {
      await page.clock.fastForward(PATIENCE_MS);
    }
    await expect(told).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 25_000 });
  await expect(page.getByText(/offline/i)).toBeHidden();
  return () => (down = false);
}

async function openLesson(page) {
  const id = await makeDashboard(await openAs(page, 'plus'));
  await page.goto(`/dashboards/${id}`);
  await expect(cloud(page, 'Saved')).toBeVisible();
  return db.doc(`dashboards/${id}`);
}

test.beforeEach(({ page }) => page.clock.install());

for (const silent of [false, true]) {
  const fails = silent ? 'never answers' : 'stops';

  test(`an edit is kept and sent later when Firestore ${fails}`, async ({
    page,
  }) => {
    const record = await openLesson(page);
    const rename = () => titleField(page).fill('Kept');
    const status = cloud(page, 'Not synced');
    const mend = await outage(page, 'firestore', silent, rename, status);
    await status.click();
    await expect(sheet(page)).toContainText('saved on this device');
    mend();
    await closeSheet(page);
    await expect(async () => {
      await page.clock.fastForward(2 * PATIENCE_MS);
      await expect(cloud(page, 'Saved')).toBeVisible({ timeout: 3000 });
    }).toPass();
    expect((await record.get()).get('title')).toBe('Kept');
  });

  test(`a search can be tried again when Firestore ${fails}`, async ({
    page,
  }) => {
    const word = freshWord();
    await makePublished(await makeAccount('plus'), word);
    await page.goto('/community');
    await expect(page.getByText('Tester').first()).toBeVisible();
    const search = () => page.getByRole('searchbox').fill(word);
    const told = page.getByText(UNREACHABLE);
    const mend = await outage(page, 'firestore', silent, search, told);
    mend();
    await button(page, 'Try again').click();
    await expect(page.getByText(word)).toBeVisible();
  });

  test(`sharing can be tried again when Functions ${fails}`, async ({
    page,
  }) => {
    await openLesson(page);
    await openTool(page, 'Share');
    const create = button(page, 'Create link');
    await create.waitFor();
    const told = sheet(page).getByText(UNREACHABLE);
    const mend = await outage(
      page,
      'functions',
      silent,
      () => create.click(),
      told,
    );
    mend();
    await create.click();
    await expect(button(page, 'Copy link')).toBeVisible();
  });
}

test('a build that cannot reach Functions can be left, with its description', async ({
  page,
}) => {
  await openAs(page, 'premium');
  await button(page, 'Build with AI').click();
  const description = field(page, 'Describe the music');
  await description.fill('slow blues in A');
  const stop = button(page, 'Stop waiting');
  const build = () => page.getByRole('button', { name: /^Build/ }).click();
  await outage(page, 'functions', false, build, stop);
  await stop.click();
  await page.clock.fastForward(PATIENCE_MS);
  await expect(description).toHaveValue('slow blues in A');
});

test('a notice can be read and dismissed over an open sheet @phone', async ({
  page,
}) => {
  await openLesson(page);
  await cloud(page, 'Saved').click();
  const notice = sheet(page).getByRole('alert');
  const sync = () => button(page, 'Sync now').click();
  await outage(page, 'firestore', false, sync, notice);
  await button(notice, 'Dismiss').click();
  await expect(page.getByText(UNREACHABLE)).toBeHidden();
});
