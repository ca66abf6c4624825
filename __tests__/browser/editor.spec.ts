import { makeAccount } from '../stack';
import { enterLogin } from './accounts';
import {
  addWidget,
  card,
  choose,
  closeSheet,
  heading,
  keyButton,
  newDashboard,
  openSettings,
  openWith,
  setKey,
  sheet,
  storedLayout,
  titleField,
} from './editor';
import { button, expect, goOffline, test } from './fixtures';
import { listen } from './listen';

test('a dashboard is found as it was after a reload, Back and Forward', async ({
  page,
}) => {
  await newDashboard(page, 'Blues in A');
  await expect(page).toHaveURL(/\/dashboards\/[\w-]+$/);
  const neck = await addWidget(page, 'Fretboard');
  await setKey(page, 'A', 'Blues');
  await page.reload();
  await expect(heading(neck)).toContainText('A blues');
  await expect(page).toHaveTitle('Blues in A · Tonequilt');

  await titleField(page).fill('Slow blues');
  await page.goBack();
  await expect(page.getByRole('button', { name: /^Slow blues/ })).toBeVisible();
  await page.goForward();
  await expect(titleField(page)).toHaveValue('Slow blues');

  await page.goto('/dashboards/nothing-here');
  await expect(page.getByText("This dashboard can't be opened")).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New dashboard')).toBeVisible();
});

test('an empty or over-long title is explained, and the one before is kept', async ({
  page,
}) => {
  await newDashboard(page, 'Jig');
  const title = titleField(page);
  await title.blur();
  await title.fill('x'.repeat(81));
  await expect(page.getByRole('alert')).toHaveText(
    'A title can have 80 characters. This one has 81.',
  );
  await expect(title).toHaveValue('x'.repeat(81));
  await title.fill('');
  await title.pressSequentially('A b');
  await expect(title).toHaveValue('A b');
  while (await title.inputValue()) {
    await title.press('Backspace');
  }
  await expect(page.getByRole('alert')).toHaveText(
    'A dashboard needs a title.',
  );
  await page.reload();
  await expect(title).toHaveValue('Jig');
});

test('a widget is captioned, duplicated, given its own key and removed, and each is undone', async ({
  page,
}) => {
  await openWith(page, [{ type: 'fretboard' }]);
  const necks = card(page, 'Fretboard');
  const settings = await openSettings(necks);
  await settings.getByLabel('Caption').pressSequentially('Slowly');
  await button(settings, 'Duplicate').click();
  await expect(necks).toContainText(['Slowly', 'Slowly']);

  await openSettings(necks.last());
  await settings
    .getByRole('switch', { name: "Follow the dashboard's key" })
    .click();
  await settings.getByRole('searchbox').fill('hirajosi');
  await choose(settings, 'Scale', 'Hirajoshi');
  await closeSheet(page);
  await setKey(page, 'E flat');
  await expect(heading(necks)).toContainText(['E♭ major', 'C hirajoshi']);

  await button(await openSettings(necks.first()), 'Remove').click();
  await expect(heading(necks)).toContainText('C hirajoshi');
  for (let step = 0; step < 6; step++) {
    await page.keyboard.press('Control+z');
  }
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(heading(necks)).toContainText('C major');
  await expect(necks).not.toContainText('Slowly');
  await page.keyboard.press('Control+Shift+z');
  await expect(necks).toContainText('Slowly');
});

test('refused text stays in its field, even after the sheet was closed @phone', async ({
  page,
}) => {
  await openWith(page, [{ type: 'scaleWheel', caption: 'Short' }]);
  const caption = (await openSettings(card(page))).getByLabel('Caption');
  await caption.fill('x'.repeat(125));
  await expect(sheet(page).getByRole('alert')).toContainText('Remove 5');
  await closeSheet(page);
  await expect(page.getByText('Caption was not changed.')).toBeVisible();
  await expect(card(page)).toContainText('Short');
  await openSettings(card(page));
  await expect(caption).toHaveValue('x'.repeat(125));
});

test('the key chooser spells each key with its shorter signature, and offers the other', async ({
  page,
}) => {
  await newDashboard(page);
  await setKey(page, 'D flat');
  await keyButton(page).click();
  await choose(sheet(page), 'Scale', 'Minor');
  await expect(
    sheet(page).getByRole('radio', { name: 'C sharp' }),
  ).toBeChecked();
  await choose(sheet(page), 'Scale', 'Major');
  await button(sheet(page), 'Write it as C♯ major').click();
  await closeSheet(page);
  await expect(keyButton(page)).toHaveAccessibleName('Key: C♯ major');
});

test('a loop follows a change of key, goes on in full screen, and stops with its card', async ({
  page,
}) => {
  const ear = await listen(page);
  await openWith(page, [
    {
      type: 'circleOfFifths',
      config: { progression: 'I', loop: true, tempo: 200 },
    },
  ]);
  const lastChord = async () =>
    new Set((await ear.midis()).slice(-3).map(midi => midi % 12));
  await button(card(page), 'Play').click();
  await expect.poll(lastChord).toContain(4);
  await setKey(page, 'D');
  await expect.poll(lastChord).toContain(6);

  await button(await openSettings(card(page)), 'Full screen').click();
  await expect(button(sheet(page), 'Stop')).toBeVisible();
  await button(sheet(page), 'About this widget').click();
  await expect(sheet(page).getByRole('status')).toContainText('fifth');
  await page.keyboard.press('Escape');

  await button(await openSettings(card(page)), 'Remove').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await ear.silence();
});

test('a widget that cannot be read takes down only its card, and is saved back untouched', async ({
  page,
}) => {
  await openWith(page, [
    { type: 'theremin', config: { aerial: [1, 2] } },
    { type: 'piano', config: 'not a config' },
    { type: 'fretboard' },
  ]);
  const before = JSON.parse(await storedLayout(page)).widgets;
  await expect(page.getByText("This widget can't be shown")).toHaveCount(2);
  await expect(heading(card(page, 'Fretboard'))).toContainText('C major');
  await addWidget(page, 'Scale wheel');
  await expect.poll(() => storedLayout(page)).toContain('scaleWheel');
  expect(JSON.parse(await storedLayout(page)).widgets.slice(0, 3)).toEqual(
    before,
  );
});

test('the Viewer changes key for the viewing only', async ({ page }) => {
  await page.goto('/starters/first-guitar-chords');
  await setKey(page, 'D');
  await expect(heading(card(page, 'Guitar chord').first())).toContainText('D');
  await expect(
    page.getByRole('button', { name: /^(Move|Resize) / }),
  ).toHaveCount(0);
  await button(page, 'Use as starting point').click();
  await expect(titleField(page)).toHaveValue('First guitar chords');
  await expect(keyButton(page)).toHaveAccessibleName('Key: G major');
});

test('a paid tool opens once a guest has signed in, and says when it is offline', async ({
  page,
}) => {
  const user = await makeAccount('plus');
  await newDashboard(page);
  await button(page, 'Share').click();
  await button(page, 'Get Plus').click();
  await enterLogin(page, user);
  await expect(sheet(page)).toHaveAccessibleName(/Share/);
  await closeSheet(page);

  await goOffline(page);
  await page.waitForFunction(() => !navigator.onLine);
  await button(page, 'Share').click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(sheet(page)).toBeHidden();
});
