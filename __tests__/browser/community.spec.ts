import { freshWord, makePublished } from '../community';
import { db, makeAccount } from '../stack';
import { enterLogin, field, openAs } from './accounts';
import { card, choose, titleField } from './editor';
import { button, expect, goOffline, openAsGuest, test } from './fixtures';
import { idOf } from './saving';

const tab = (page, name) => page.getByRole('tab', { name }).click();

const rows = (page, text) => page.getByRole('button').filter({ hasText: text });

async function search(page, text) {
  await tab(page, 'Community');
  await page.getByRole('searchbox', { name: 'Search Community' }).fill(text);
}

/** Publishes a dashboard, and opens it from Community. */
async function openPublished(page, fields?) {
  const title = freshWord();
  const id = await makePublished(await makeAccount('plus'), title, [], fields);
  await search(page, title);
  await rows(page, title).click();
  await expect(card(page, 'Fretboard')).toBeVisible();
  return { id, title };
}

const copiesOf = async id =>
  (await db.doc(`dashboards/${id}`).get()).get('copyCount');

test('check 7: a copy appears on Home, private, and its source goes from 3 to 4', async ({
  page,
}) => {
  await openAs(page, 'free');
  const { id, title } = await openPublished(page, { copyCount: 3 });
  await button(page, 'Use as starting point').dblclick();
  await expect(titleField(page)).toHaveValue(title);
  const copy = await db.doc(`dashboards/${idOf(page)}`).get();
  expect(copy.data()).toMatchObject({
    visibility: 'private',
    sourceDashboardId: id,
  });

  await button(page, 'Back').click();
  await expect(
    page.getByText('4 copies').filter({ visible: true }),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page, title)).toContainText('Tester · 4 copies');
  await tab(page, 'Home');
  await expect(rows(page, title)).toContainText('1 widget');
  expect(await copiesOf(id)).toBe(4);

  const second = await openPublished(page);
  await button(page, 'Use as starting point').click();
  await expect(page).toHaveURL(/plans/);
  expect(await copiesOf(second.id)).toBe(0);
});

test('a guest signs in to copy, and a lost answer makes no second copy', async ({
  page,
}) => {
  await openAsGuest(page);
  const { id, title } = await openPublished(page);
  let answers = 0;
  await page.route('**/api', async route =>
    route.request().postData()?.includes('copyDashboard') && answers++ === 0
      ? route.fetch().then(() => route.abort())
      : route.fallback(),
  );
  await button(page, 'Use as starting point').click();
  await enterLogin(page, await makeAccount());
  await expect(page.getByText("server isn't answering")).toBeVisible();
  await button(page, 'Use as starting point').click();
  await expect(titleField(page)).toHaveValue(title);
  expect(await copiesOf(id)).toBe(1);
});

test('a guest searches, sorts, filters and scrolls, and is told when offline @phone', async ({
  page,
  context,
}) => {
  const name = freshWord();
  const author = await makeAccount('plus', { displayName: name });
  await makePublished(author, 'Étude in F♯', ['piano'], { copyCount: 9 });
  for (let number = 1; number <= 25; number++) {
    await makePublished(author, `Drill ${number}`, ['guitar']);
  }
  const first = rows(page, name).first();
  await page.goto('/community');
  await search(page, name);
  await expect(first).toContainText('Drill 25');
  await expect(async () => {
    await rows(page, name).last().scrollIntoViewIfNeeded();
    expect(await rows(page, name).last().innerText()).toContain('Étude');
  }).toPass();

  await choose(page, 'Sort by', 'Most copied');
  await expect(first).toContainText(`Étude in F♯${name} · 9 copies piano`);
  await page.getByRole('checkbox', { name: 'Guitar' }).click();
  await expect(first).toContainText('Drill');
  await search(page, `f# ${name} ETUDE`);
  await expect(page.getByText('No dashboard matches')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Piano' }).click();
  await expect(rows(page, name)).toHaveText([/Étude/]);

  await goOffline(page);
  await expect(page.getByText('Community needs a connection')).toBeVisible();
  await choose(page, 'Sort by', 'Newest');
  await context.setOffline(false);
  await expect(first).toBeVisible();
});

test('a layout that is broken or too large shows a notice', async ({
  page,
}) => {
  const name = freshWord();
  const author = await makeAccount('plus', { displayName: name });
  const tooMany = JSON.stringify({
    format: 1,
    widgets: Array(50_000).fill({}),
  });
  for (const layout of ['{', tooMany]) {
    const id = await makePublished(author);
    await db.doc(`dashboards/${id}`).update({ layout, rev: 2 });
    const listed = db.collection('listings').where('id', '==', id);
    await expect
      .poll(async () => (await listed.get()).docs[0].get('damaged'))
      .toBe(true);
  }
  await page.goto('/community');
  await search(page, name);
  await expect(rows(page, name)).toHaveText([/Damaged/, /Damaged/]);
  for (const row of await rows(page, name).all()) {
    await row.click();
    await expect(
      page.getByText("This dashboard can't be opened"),
    ).toBeVisible();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/community');
  }
});

test('an author can be hidden and shown again', async ({ page }) => {
  await openAs(page, 'free');
  const { title } = await openPublished(page);
  await button(page, 'More').click();
  await rows(page, 'Hide this author').click();
  await expect(page.getByText('No dashboard matches')).toBeVisible();
  await button(page, 'Hidden authors').click();
  await button(page, 'Show again: Tester').click();
  await expect(page.getByText('Nobody is hidden')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page, title)).toBeVisible();
  await expect(button(page, 'Reports')).toBeHidden();
});

test('a report reaches a moderator, who takes the dashboard down', async ({
  page,
  browser,
}) => {
  const member = await browser.newPage();
  await openAsGuest(member);
  const { title } = await openPublished(member);
  await button(member, 'More').click();
  await rows(member, 'Report this dashboard').click();
  await enterLogin(member, await makeAccount());
  await choose(member, 'What is wrong?', 'Spam or misleading');
  await field(member, 'Details (optional)').fill('Only <b>adverts</b>');
  await button(member, 'Send report').click();
  await expect(member.getByText('Report sent')).toBeVisible();

  await openAs(page, 'free', { role: 'moderator' });
  await tab(page, 'Community');
  await button(page, 'Reports').click();
  const report = page.getByRole('group', { name: title });
  await expect(report).toContainText('Only <b>adverts</b>');
  await button(report, 'Hold to take down').click();
  await button(report, 'Take down').click();
  await expect(report).toBeHidden();
  await member.reload();
  await expect(member.getByText("isn't in Community")).toBeVisible();
  await member.close();
});
