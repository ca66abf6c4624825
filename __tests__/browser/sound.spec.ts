import { addWidget, card, newDashboard } from './editor';
import { button, expect, openAsGuest, test } from './fixtures';
import { listen } from './listen';

const banner = page => page.getByText('Sound is off');
const fret = (page, string, number) =>
  card(page, 'Fretboard').getByRole('button', {
    name: RegExp(`^String ${string}, fret ${number}\\b`),
  });

async function openWith(page, widget) {
  const ear = await listen(page);
  await newDashboard(page);
  await addWidget(page, widget);
  return ear;
}

test('check 3: string 5, fret 3 plays C3 at about 130.8 Hz', async ({
  page,
  hasTouch,
}) => {
  const ear = await openWith(page, 'Fretboard');
  await fret(page, 5, 3)[hasTouch ? 'tap' : 'click']();
  const cents = 1200 * Math.log2((await ear.pitch()) / 130.81);
  expect(Math.abs(cents)).toBeLessThan(5);
  const [note, ...others] = await ear.notes();
  expect(note).toMatchObject({ instrument: 'guitar', midi: 48 });
  expect(note.delay).toBeLessThanOrEqual(0);
  expect(others).toEqual([]);
  await expect(banner(page)).toBeHidden();
});

test('the very first touch on a page sounds @phone', async ({ page }) => {
  const ear = await openWith(page, 'Fretboard');
  const address = page.url();
  await button(page, 'Back').tap();
  await expect(page.getByText(/1 widget/)).toBeVisible();
  await page.goto('about:blank');

  // Playwright's own queries count as gestures, so this page is read through the protocol alone.
  const protocol = await page.context().newCDPSession(page);
  const read = async expression =>
    (
      await protocol.send('Runtime.evaluate', {
        expression,
        returnByValue: true,
      })
    ).result.value;
  const place = () =>
    read(
      `document.querySelector('[aria-label^="String 5, fret 3"]')?.getBoundingClientRect().toJSON()`,
    );
  await page.goto(address);
  await expect.poll(place).toBeDefined();
  const { x, y, width, height } = await place();
  expect(await read('navigator.userActivation.hasBeenActive')).toBe(false);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect.poll(() => read('ear.loudest')).toBeDefined();
  expect(await ear.midis()).toEqual([48]);
  await expect(banner(page)).toBeHidden();
});

test('a chord is strummed 30 ms a string', async ({ page }) => {
  const ear = await openWith(page, 'Guitar chord');
  await card(page, 'Guitar chord')
    .getByRole('button', { name: /^Play/ })
    .first()
    .click();
  await expect.poll(ear.midis).toEqual([48, 52, 55, 60, 64]);
  const notes = await ear.notes();
  expect(notes.map(({ at }) => Math.round(1000 * (at - notes[0].at)))).toEqual([
    0, 30, 60, 90, 120,
  ]);
});

test('a seventh note fades the oldest out', async ({ page }) => {
  const ear = await openWith(page, 'Fretboard');
  const spots = fret(page, 5, '[1-7]');
  await expect(spots).toHaveCount(7);
  // Once through loads them, so that the second time none has to wait.
  await spots.evaluateAll(all => all.forEach(spot => spot.click()));
  await page.waitForFunction(() => window.ear.notes.length === 7);
  await ear.forget();

  await spots.evaluateAll(async ([first, ...rest]) => {
    first.click();
    while (window.ear.context.currentTime === window.ear.notes[0].at) {
      await new Promise(resolve => setTimeout(resolve));
    }
    rest.forEach(spot => spot.click());
  });
  const [oldest, ...six] = await ear.notes();
  expect(oldest.until - six[5].at).toBeCloseTo(0.09);
  expect(six.map(({ at, until }) => Math.round(until - at))).toEqual([
    3, 3, 3, 3, 3, 3,
  ]);
});

test('a scale lights up as it plays, and stops on leaving the screen', async ({
  page,
}) => {
  const ear = await openWith(page, 'Fretboard');
  await button(card(page, 'Fretboard'), 'Play').click();
  await expect(page.getByTestId('sounding')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New dashboard')).toBeVisible();
  const left = await page.evaluate('ear.context.currentTime');
  await ear.silence();
  const ends = (await ear.notes()).map(({ until }) => until);
  expect(ends).not.toEqual([]);
  expect(Math.max(...ends)).toBeLessThan(left + 0.1);
});

test('sound returns after an interruption', async ({ page }) => {
  const ear = await openWith(page, 'Fretboard');
  await fret(page, 5, 3).click();
  await expect.poll(ear.midis).toEqual([48]);
  await page.evaluate('ear.context.suspend()');
  await fret(page, 5, 5).press('Enter');
  await expect.poll(ear.midis).toEqual([48, 50]);
  expect(await page.evaluate('ear.context.state')).toBe('running');
});

test('"Sound is off" at volume 0, until it is turned up', async ({ page }) => {
  const ear = await listen(page);
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (let percent = 80; percent > 0; percent -= 5) {
    await button(page, 'Volume: less').click();
  }
  await page.getByRole('tab', { name: 'Home' }).click();
  await newDashboard(page);
  await addWidget(page, 'Fretboard');
  await expect(banner(page)).toBeVisible();
  await fret(page, 5, 3).click();
  await expect.poll(ear.midis).toEqual([48]);
  await expect(page.getByTestId('sounding')).toBeHidden();
  expect(await ear.level()).toBe(0);

  await button(page, 'Turn up').click();
  await expect(banner(page)).toBeHidden();
  await fret(page, 5, 3).click();
  expect(await ear.pitch()).toBeCloseTo(130.8, 0);
});

test('"Sound is off" while the browser blocks audio', async ({ page }) => {
  const ear = await openWith(page, 'Fretboard');
  await page.waitForFunction(() => window.ear.context);
  await page.evaluate(() => {
    window.ear.context.resume = () => new Promise(() => {});
    return window.ear.context.suspend();
  });
  await fret(page, 5, 3).click();
  await expect(page.getByText('Allow sound for this site')).toBeVisible();

  await page.evaluate('delete ear.context.resume');
  await fret(page, 5, 5).click();
  await expect.poll(ear.midis).toEqual([50]);
  await expect(banner(page)).toBeHidden();
});

test('"Sound is off" while samples cannot be fetched', async ({ page }) => {
  await page.route('**/*.mp3', route => route.abort());
  const ear = await openWith(page, 'Fretboard');
  await fret(page, 5, 3).click();
  await expect(page.getByText('The notes didn’t load')).toBeVisible();

  await page.unrouteAll();
  await fret(page, 5, 3).click();
  await expect.poll(ear.midis).toEqual([48]);
  await expect(banner(page)).toBeHidden();
});
