import {
  addWidget,
  card,
  closeSheet,
  heading,
  newDashboard,
  openSettings,
  setKey,
  sheet,
} from './editor';
import { button, expect, openAsGuest, test } from './fixtures';
import { listen } from './listen';

const tiles = page => page.getByTestId('voicing').filter({ visible: true });
const toggle = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });
const playSpot = scope => scope.getByRole('button', { name: /^Play .+, / });

async function openLibrary(page) {
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'Chords' }).click();
  await expect(tiles(page).first()).toHaveAccessibleName(
    'C, open, frets x 3 2 0 1 0',
  );
}

test('check 6: open chords that start on string 5', async ({ page }) => {
  await openLibrary(page);
  await toggle(page, 'Open').click();
  await toggle(page, 'Starting string 5').click();
  await expect(tiles(page).nth(1)).toHaveAccessibleName(/^Am, /);

  const seen = new Set();
  await expect(async () => {
    await tiles(page).evaluateAll(all => all.at(-1).scrollIntoView());
    const names = await tiles(page).evaluateAll(all =>
      all.map(tile => tile.ariaLabel),
    );
    names.forEach(name => seen.add(name));
    expect(seen.size).toBeGreaterThan(50);
  }).toPass({ intervals: [100] });
  for (const name of seen) {
    expect(name).toMatch(/frets (?=.*0)x [0-4]( [x0-4]){4}$/);
  }
});

test('a dead end says what to change', async ({ page }) => {
  await openLibrary(page);
  await toggle(page, 'Triads').click();
  await page.getByRole('searchbox', { name: 'Search chords' }).fill('Cmja7');
  await expect(page.getByText('Can’t read “Cmja7”')).toBeVisible();
  await button(page, 'Cmaj7').click();
  await button(page, 'Turn off Triads').click();
  await expect(tiles(page).first()).toHaveAccessibleName(/^Cmaj7, open/);

  await toggle(page, 'Open').click();
  await page.getByRole('radio', { name: 'Piano' }).click();
  await expect(toggle(page, 'Open')).toBeHidden();
  await expect(tiles(page).first()).toHaveAccessibleName(/C4, E4, G4, B4$/);
});

test('a chord plays when opened, has an address, and goes on a dashboard', async ({
  page,
}) => {
  const ear = await listen(page);
  await openLibrary(page);
  await page.getByRole('searchbox', { name: 'Search chords' }).fill('d/f♯');
  await button(
    page,
    'D/F sharp, open, 1st inversion, frets 2 x 0 2 3 2',
  ).click();
  await expect.poll(ear.midis).toEqual([42, 50, 57, 62, 66]);

  await page.reload();
  await expect(page.getByText('in G major')).toBeVisible();
  await button(page, 'Add to dashboard').click();
  await sheet(page).getByText('A new dashboard').click();
  await expect(playSpot(card(page))).toHaveAccessibleName(/2 x 0 2 3 2$/);

  await page.goto('/chords/piano/Am');
  await button(page, 'Add to dashboard').click();
  await sheet(page).getByText('Untitled dashboard').click();
  await button(page, 'Open').click();
  await expect(playSpot(card(page, 'Piano chord'))).toHaveAccessibleName(
    'Play Am, A3, C4, E4',
  );
});

test('the address follows the voicing that is chosen', async ({ page }) => {
  await page.goto('/chords/guitar/Am7_x02010');
  await page.getByRole('button', { name: /^Am7, .*5 7 5 5 5 5$/ }).click();
  await expect(page).toHaveURL(/Am7_575555$/);
  await page.reload();
  await expect(playSpot(page)).toHaveAccessibleName(/5 7 5 5 5 5$/);
});

test('tapped frets and keys are named', async ({ page }) => {
  await openLibrary(page);
  await button(page, 'Name this shape').click();
  for (const place of ['4, fret 2', '3, open', '2, fret 1']) {
    await button(page, `String ${place}`).click();
  }
  await expect(page.getByText('C major over E')).toBeVisible();
  await page.getByRole('radio', { name: 'Piano' }).click();
  for (const key of ['D4', 'F4', 'A4', 'C5']) {
    await button(page, key).click();
  }
  await expect(page.getByText('D minor seventh')).toBeVisible();
});

test('a chord widget swipes, and keeps an own shape through a change of key', async ({
  page,
}) => {
  await newDashboard(page);
  const chord = await addWidget(page, 'Guitar chord');
  const shows = name =>
    expect(playSpot(chord)).toHaveAccessibleName(`Play ${name}`);
  await playSpot(chord).dragTo(playSpot(chord), {
    sourcePosition: { x: 150, y: 80 },
    targetPosition: { x: 40, y: 80 },
  });
  await shows('C, frets x 3 5 5 5 3');
  await button(chord, 'Previous voicing').press('Enter');
  await shows('C, frets x 3 2 0 1 0');

  const settings = await openSettings(chord);
  await settings.getByRole('textbox', { name: 'Frets' }).fill('x x 5 4 3 x');
  await closeSheet(page);
  await expect(heading(chord)).toContainText('V');
  await setKey(page, 'D');
  await shows('A, frets x x 7 6 5 x');
  await setKey(page, 'C');
  await shows('G, frets x x 5 4 3 x');
});
