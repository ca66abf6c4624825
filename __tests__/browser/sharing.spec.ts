import { freshWord, makeDashboard, makeShared } from '../community';
import { callAs, db, lastMail, makeAccount } from '../stack';
import { enterLogin, field, openAs, signIn } from './accounts';
import {
  addWidget,
  card,
  choose,
  closeSheet,
  newDashboard,
  sheet,
  titleField,
} from './editor';
import { button, expect, goOffline, test } from './fixtures';
import { listen } from './listen';
import { openTool } from './saving';

const heading = (page, name) => page.getByRole('heading', { name });

const row = (page, text) => page.getByRole('button').filter({ hasText: text });

async function revoke(page) {
  await button(page, 'Hold to revoke link').click();
  await button(page, 'Revoke link').click();
  await expect(page.getByText('The old link no longer works')).toBeVisible();
}

test('a teacher shares a lesson with a pupil, edits it, then revokes the link', async ({
  page,
  context,
  browser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, 'plus', { displayName: 'Teacher' });
  await newDashboard(page, 'Week one');
  await addWidget(page, 'Fretboard');
  await openTool(page, 'Share');
  await button(page, 'Create link').click();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await page.getByRole('checkbox', { name: 'QR code' }).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await closeSheet(page);

  const pupil = await browser.newPage();
  const ear = await listen(pupil);
  await pupil.goto(link);
  await button(pupil, 'Sign in or create an account').click();
  const account = await makeAccount();
  await db.doc(`users/${account.id}`).update({ 'prefs.leftHanded': true });
  await enterLogin(pupil, account);
  await expect(heading(pupil, 'Week one')).toBeVisible();
  await expect(button(pupil, 'Add widget')).toBeHidden();
  const [open, third] = [0, 3].map(fret =>
    card(pupil).getByRole('button', { name: `String 5, fret ${fret},` }),
  );
  await third.click();
  await expect.poll(ear.midis).toEqual([48]);
  expect((await open.boundingBox()).x).toBeGreaterThan(
    (await third.boundingBox()).x,
  );

  await button(pupil, 'Back').click();
  await expect(heading(pupil, 'Shared with me')).toBeVisible();
  await expect(heading(pupil, 'No dashboards yet')).toBeVisible();
  await titleField(page).fill('Week two');
  await openTool(page, 'Share');
  await expect(page.getByText(link)).toBeVisible();
  await row(pupil, 'From Teacher').click();
  await expect(heading(pupil, 'Week two')).toBeVisible();

  await revoke(page);
  await pupil.reload();
  await expect(heading(pupil, "This link doesn't work")).toBeVisible();
  await button(pupil, 'Back').click();
  await expect(heading(pupil, 'Starter lessons')).toBeVisible();
  await expect(heading(pupil, 'Shared with me')).toBeHidden();
  await pupil.close();
});

test("a pupil who signs in by the mail's link lands on the lesson", async ({
  page,
  context,
}) => {
  const { token } = await makeShared(await makeAccount('plus'), 'Week one');
  const { email } = await makeAccount();
  await page.goto(`/shared/${token}`);
  await button(page, 'Sign in or create an account').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Email me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  const opened = await context.newPage();
  await opened.goto((await lastMail(email)).link);
  await button(opened, 'Continue').click();
  await expect(heading(opened, 'Week one')).toBeVisible();
  await expect(heading(page, 'Week one')).toBeVisible();
});

test('"Shared with me" is listed when the server is out of reach', async ({
  page,
}) => {
  const { token } = await makeShared(await makeAccount('plus'), 'Week one');
  await openAs(page, 'free');
  await page.goto(`/shared/${token}`);
  await expect(heading(page, 'Week one')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Week one')).toBeVisible();
  await page.context().route('**/api', route => route.abort());
  await page.reload();
  await expect(row(page, 'Week one')).toBeVisible();
});

test('questions start without the QR code that leads to their answers, and keep their wording', async ({
  page,
}) => {
  const qrCode = page.getByRole('switch', { name: 'QR code to the lesson' });
  const task = page.getByRole('textbox', { name: /^Task for/ });
  await openAs(page, 'plus');
  await newDashboard(page);
  await addWidget(page, 'Guitar chord');
  await openTool(page, 'Share');
  await button(page, 'Create link').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  await closeSheet(page);
  await openTool(page, 'Print worksheet');
  await expect(qrCode).toBeChecked();
  await choose(page, 'Print as', 'Questions');
  await expect(qrCode).not.toBeChecked();
  await task.fill('Which chord is it?');
  await button(sheet(page), 'Back').click();
  await openTool(page, 'Print worksheet');
  await expect(task).toHaveValue('Which chord is it?');
});

test('publishing asks for a widget and a title, and suggests tags @phone', async ({
  page,
}) => {
  const title = freshWord();
  const publish = button(sheet(page), 'Publish');
  await openAs(page, 'plus');
  await newDashboard(page);
  await openTool(page, 'Publish');
  await expect(page.getByText('Add at least one widget')).toBeVisible();
  await closeSheet(page);
  await addWidget(page, 'Fretboard');
  await openTool(page, 'Publish');
  await expect(page.getByRole('checkbox', { name: 'Guitar' })).toBeChecked();
  await expect(publish).toBeDisabled();
  await titleField(sheet(page)).fill(title);
  await field(page, 'Other tags').fill('#Blues #slow');
  await closeSheet(page);
  await openTool(page, 'Publish');
  await publish.click();
  await expect(button(page, 'Unpublish')).toBeVisible();
  await closeSheet(page);

  await button(page, 'Back').click();
  await expect(row(page, title)).toContainText('published');
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('searchbox', { name: 'Search Community' }).fill(title);
  await expect(row(page, title)).toContainText('guitar · blues · slow');
});

test('after a downgrade, Share and Publish open Plans, but what is public can be withdrawn', async ({
  page,
}) => {
  const owner = await makeAccount('plus');
  await makeDashboard(owner, 'Oldest');
  const { id } = await makeShared(owner, 'Locked');
  await callAs(owner)('publish', { id, tags: [] });
  await db.doc(`users/${owner.id}`).update({ plan: 'free' });
  await signIn(page, owner);
  await row(page, 'Oldest').click();
  for (const tool of ['Share', 'Publish']) {
    await button(page, tool).click();
    await expect(heading(page, 'Plans')).toBeVisible();
    await button(page, 'Back').click();
    await expect(titleField(page)).toBeVisible();
  }
  await button(page, 'Back').click();

  await row(page, 'Locked').click();
  await openTool(page, 'Publish');
  await button(page, 'Unpublish').click();
  await expect(page.getByText('What becomes public')).toBeVisible();
  await closeSheet(page);
  await openTool(page, 'Share');
  await revoke(page);
  expect((await db.doc(`dashboards/${id}`).get()).get('visibility')).toBe(
    'private',
  );
});

for (const tool of ['Share', 'Publish']) {
  test(`${tool} says when it is offline`, async ({ page }) => {
    await openAs(page, 'plus');
    await newDashboard(page);
    await goOffline(page);
    await openTool(page, tool);
    await expect(page.getByText("You're offline")).toBeVisible();
  });
}
