import { openAs } from './accounts';
import {
  card,
  heading,
  keyButton,
  newDashboard,
  setKey,
  sheet,
  titleField,
} from './editor';
import { button, expect, openAsGuest, test } from './fixtures';
import { listen } from './listen';

const titles = page => page.getByRole('button', { name: /^Options for / });

const expectTitles = (page, wanted) =>
  expect
    .poll(() => titles(page).evaluateAll(all => all.map(one => one.ariaLabel)))
    .toEqual(wanted.map(title => `Options for ${title}`));

test('Home searches, sorts, renames, duplicates and deletes', async ({
  page,
}) => {
  await openAs(page, 'plus');
  for (const title of ['Étude in F♯', 'Week 10', 'Week 9']) {
    await newDashboard(page, title);
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/');
  }
  await expectTitles(page, ['Week 9', 'Week 10', 'Étude in F♯']);
  await button(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await expectTitles(page, ['Étude in F♯', 'Week 9', 'Week 10']);
  await page.getByRole('searchbox').fill(' f#  etude');
  await expectTitles(page, ['Étude in F♯']);
  await button(page, 'Clear search').click();

  await button(page, 'Options for Week 9').click();
  await button(sheet(page), 'Rename').click();
  await titleField(page).fill(' ');
  await expect(
    sheet(page).getByText('A dashboard needs a title.'),
  ).toBeVisible();
  await titleField(page).fill('Arpeggios');
  await titleField(page).press('Enter');
  await button(page, 'Options for Arpeggios').click();
  await button(sheet(page), 'Duplicate').click();
  await expect(titleField(page)).toHaveValue('Arpeggios (copy)');
  await page.goBack();

  await button(page, 'Options for Week 10').click();
  await button(sheet(page), 'Hold to delete').hover();
  await page.mouse.down();
  await expect(sheet(page)).toBeHidden();
  await page.mouse.up();
  await expectTitles(page, ['Arpeggios', 'Arpeggios (copy)', 'Étude in F♯']);
  await button(page, 'Undo').click();
  await expect(titles(page)).toHaveCount(4);
});

test('a starter plays in any key, and becomes a dashboard only when asked @phone', async ({
  page,
}) => {
  const ear = await listen(page);
  await openAsGuest(page);
  const starter = page.getByRole('button', { name: /^First guitar chords/ });
  await starter.click();
  await setKey(page, 'A');
  await expect(heading(card(page).nth(1))).toContainText('F♯m');
  await button(card(page).first(), 'Play').click();
  await expect.poll(ear.midis).toEqual([45, 52, 57, 61, 64]);
  await button(page, 'Back').click();
  await expect(page.getByText('No dashboards yet')).toBeVisible();

  await starter.click();
  await expect(keyButton(page)).toContainText('G major');
  await button(page, 'Use as starting point').click();
  await expect(titleField(page)).toHaveValue('First guitar chords');
});
