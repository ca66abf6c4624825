import { addWidget, newDashboard, openSettings, titleField } from './editor';
import { button, expect, test } from './fixtures';
import { asksBeforeClosing, cloud } from './saving';

const SAVED = 'Saved on this device';

/** The autosave's second never passes, however slow the machine. */
async function typeAndFreeze(page, title) {
  await expect(titleField(page)).toBeVisible();
  await page.evaluate(() => {
    window.setTimeout = () => 0;
  });
  await titleField(page).fill(title);
  await expect(cloud(page, 'Saving…')).toBeVisible();
}

test('an edit survives a reload or a closed tab in the same moment', async ({
  page,
  context,
}) => {
  await newDashboard(page);
  const address = page.url();
  await typeAndFreeze(page, 'Before the reload');
  await page.reload();
  await expect(titleField(page)).toHaveValue('Before the reload');

  await typeAndFreeze(page, 'Before the close');
  await page.close();
  const next = await context.newPage();
  await next.goto(address);
  await expect(titleField(next)).toHaveValue('Before the close');
});

test('two tabs follow each other, and keep both edits when they cross', async ({
  page,
  context,
}) => {
  await newDashboard(page);
  const other = await context.newPage();
  await other.goto(page.url());
  await titleField(other).fill('Shared');
  await expect(titleField(page)).toHaveValue('Shared');

  await typeAndFreeze(other, 'Earlier');
  await titleField(page).fill('Later');
  await expect(cloud(page, SAVED)).toBeVisible();
  await other.reload();
  await expect(titleField(other)).toHaveValue('Later');
  await cloud(page, 'Needs a look').click();
  await button(page, 'Compare').click();
  await button(page, 'Restore').click();
  await expect(titleField(other)).toHaveValue('Earlier');
});

/** Makes writes fail until `makeRoom`: to IndexedDB, and with `pocket` to `localStorage` too. */
const fillUp = (page, { pocket = false } = {}) =>
  page.evaluate(both => {
    const { put } = IDBObjectStore.prototype;
    const refuse = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    window.makeRoom = () =>
      Object.assign(IDBObjectStore.prototype, { put }) && null;
    IDBObjectStore.prototype.put = refuse;
    if (both) {
      Storage.prototype.setItem = refuse;
    }
  }, pocket);

test('a full store is reported, and the edit is saved once there is room', async ({
  page,
}) => {
  await newDashboard(page);
  await fillUp(page);
  await titleField(page).fill('Squeezed in');
  await expect(cloud(page, 'Not saved')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('storage is full');

  await page.evaluate(() => window.makeRoom());
  await button(page, 'Try again').click();
  await expect(cloud(page, SAVED)).toBeVisible();
  await page.reload();
  await expect(titleField(page)).toHaveValue('Squeezed in');
});

test('closing the tab asks only while an edit is stored nowhere', async ({
  page,
}) => {
  await newDashboard(page);
  await fillUp(page);
  await titleField(page).fill('In the pocket');
  await expect(cloud(page, 'Not saved')).toBeVisible();
  expect(await asksBeforeClosing(page)).toBe(false);
  await page.reload();
  await expect(titleField(page)).toHaveValue('In the pocket');

  await fillUp(page, { pocket: true });
  await typeAndFreeze(page, 'Only in memory');
  expect(await asksBeforeClosing(page)).toBe(true);
  await expect(cloud(page, 'Not saved')).toBeVisible();
  await page.evaluate(() => window.makeRoom());
  await button(page, 'Try again').click();
  await expect(cloud(page, SAVED)).toBeVisible();
  expect(await asksBeforeClosing(page)).toBe(false);
});

test('closing the tab asks about notes that are too long to save', async ({
  page,
}) => {
  await newDashboard(page);
  const settings = await openSettings(await addWidget(page, 'Text'));
  const text = settings.getByRole('textbox', { name: 'Text' });
  await text.fill('a'.repeat(10_001));
  await expect.poll(() => asksBeforeClosing(page)).toBe(true);
  await text.fill('Short enough');
  await expect.poll(() => asksBeforeClosing(page)).toBe(false);
});

test('Recently deleted restores a dashboard, or opens Plans if there is no room @phone', async ({
  page,
}) => {
  for (const title of ['First', 'Second']) {
    await newDashboard(page, title);
    await button(page, 'Back').click();
    await button(page, `Options for ${title}`).click();
    await button(page, 'Hold to delete').press('Enter');
    await button(page, 'Delete').click();
    await expect(page.getByText('No dashboards yet')).toBeVisible();
  }
  await button(page, 'Recently deleted').click();
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await button(page, 'Restore First').click();
  await expect(button(page, 'Restore First')).toBeHidden();
  await button(page, 'Restore Second').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await page.goto('/');
  await expect(
    page.getByRole('button', { name: /^Options for/ }),
  ).toHaveAccessibleName('Options for First');
});
