import {
  addWidget,
  card,
  closeSheet,
  newDashboard,
  openSettings,
  setKey,
} from './editor';
import { button, expect, test as base } from './fixtures';
import { expectLight, listen } from './listen';

const RIFF = `[Lick]
   Am
e|---------|-----5---|
B|---------|-5-8-----|
G|-----5-7-|---------|
D|-5-7-----|---------|
A|---------|---------|
E|---------|---------|`;
const RIFF_NOTES = [55, 57, 60, 62, 64, 67, 69];

/** Answers for every other host, and lists what was asked of them. */
const test = base.extend({
  outside: [
    async ({ context, baseURL }, run) => {
      const requests = [];
      await context.route(
        url => url.hostname !== new URL(baseURL).hostname,
        route => {
          requests.push(route.request());
          return route.fulfill({
            contentType: 'text/html',
            body: 'Answered locally',
          });
        },
      );
      await run(requests);
    },
    { auto: true },
  ],
});

const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

async function addFilled(page, kind, name, text) {
  const added = await addWidget(page, kind);
  await field(await openSettings(added), name).fill(text);
  await closeSheet(page);
  return added;
}

test('a teacher builds a pentatonic lesson with a riff, notes and a video', async ({
  page,
  outside,
  baseURL,
}) => {
  const ear = await listen(page);
  await newDashboard(page, 'The minor pentatonic');
  const neck = await addWidget(page, 'Fretboard');
  const riff = await addFilled(page, 'Guitar tab', 'Tab', RIFF);
  const notes = await addFilled(
    page,
    'Text',
    'Text',
    '## Box one\n1. Play it over [Am7].',
  );
  const video = await addFilled(
    page,
    'Video',
    'Video link',
    'https://youtu.be/aB3_dE-6gH9?si=tracker&t=1m35s',
  );
  await setKey(page, 'A', 'Minor pentatonic');

  await button(notes, 'Play Am7').click();
  await expect.poll(ear.midis).toEqual([45, 52, 55, 60, 64]);
  await ear.forget();
  await expectLight(neck, () => button(riff, 'Play').click());
  await expect.poll(ear.midis).toEqual(RIFF_NOTES);

  await page.reload();
  await expect(notes.getByRole('heading', { name: 'Box one' })).toBeVisible();
  await button(riff, 'Play from string 2 fret 8').click();
  await expect.poll(ear.midis).toEqual([67, 69]);

  expect(outside).toEqual([]);
  await button(video, 'Play video').click();
  await expect(
    video.frameLocator('iframe').getByText('Answered locally'),
  ).toBeVisible();
  expect(
    outside.map(request => [request.url(), request.headers().referer]),
  ).toEqual([
    [
      'https://www.youtube-nocookie.com/embed/aB3_dE-6gH9?autoplay=1&playsinline=1&rel=0&start=95',
      `${baseURL}/`,
    ],
  ]);
});

test('tab is kept as typed, names what it cannot read, and loops @phone', async ({
  page,
}) => {
  const ear = await listen(page);
  await newDashboard(page);
  const riff = await addWidget(page, 'Guitar tab');
  const settings = await openSettings(riff);
  await button(settings, 'Insert an empty stave').tap();
  await expect(field(settings, 'Tab')).toHaveValue(/^(\w\|-+\|\n){6}$/);

  const typed = `${RIFF.replaceAll('--', '—')}\n\n|--3--|\n|--5--|`;
  await field(settings, 'Tab').fill(typed);
  await expect(
    settings.getByText('Lines 10 to 11: a stave needs 6 strings'),
  ).toBeVisible();
  await settings.getByLabel('Loop').click();
  await expect(field(settings, 'Tab')).toHaveValue(typed);
  await closeSheet(page);

  await button(riff, 'Play from string 1 fret 5').tap();
  await expect(riff.getByTestId('sounding')).toBeVisible();
  await expect
    .poll(async () => (await ear.midis()).slice(0, 3))
    .toEqual([69, 55, 57]);
});

test('notes are formatted from the toolbar, keep HTML as text and explain their limit', async ({
  page,
  outside,
}) => {
  await newDashboard(page);
  const settings = await openSettings(await addWidget(page, 'Text'));
  const text = field(settings, 'Text');
  await text.fill('slowly');
  await text.press('Shift+Home');
  await button(settings, 'Bold').click();
  await expect(text).toHaveValue('**slowly**');
  await page.keyboard.type('evenly');
  await button(settings, 'Bulleted list').click();
  await expect(text).toHaveValue('- **evenly**');
  await settings.getByRole('radio', { name: 'Preview' }).click();
  await expect(settings.getByRole('listitem').getByText('evenly')).toHaveCSS(
    'font-family',
    /SemiBold/,
  );
  await settings.getByRole('radio', { name: 'Write' }).click();

  const html = '<img src="https://example.com/a.png"><b>loud</b>';
  await text.fill('a'.repeat(10_005));
  await expect(settings.getByText('10,005 / 10,000')).toBeVisible();
  await expect(settings.getByRole('alert')).toContainText('10,000 characters');
  await text.fill(
    `${html} ![grip](https://example.com/b.png) [old](http://example.com)`,
  );
  await closeSheet(page);

  const notes = card(page, 'Text');
  await expect(notes).toContainText(html);
  await expect(notes.getByRole('link')).toHaveText(['grip']);
  expect(outside).toEqual([]);
  const opened = page.context().waitForEvent('page');
  await notes.getByRole('link').press('Enter');
  await expect(await opened).toHaveURL('https://example.com/b.png');
});

test('leaving the Editor asks about notes that are too long to save @phone', async ({
  page,
}) => {
  const tooLong = 'a'.repeat(10_005);
  await newDashboard(page);
  const notes = await addWidget(page, 'Text');
  const text = (await openSettings(notes)).getByRole('textbox', {
    name: 'Text',
  });
  await text.fill(tooLong);
  await closeSheet(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await openSettings(notes);
  await expect(text).toHaveValue(tooLong);
  await closeSheet(page);
  await button(page, 'Back').click();
  await button(page, 'Discard and leave').click();
  await expect(button(page, 'New dashboard')).toBeVisible();
});

test('a look-alike video host is refused', async ({ page }) => {
  await newDashboard(page);
  const settings = await openSettings(await addWidget(page, 'Video'));
  await field(settings, 'Video link').fill(
    'https://youtube.com.example.com/watch?v=aB3_dE-6gH9',
  );
  await expect(settings.getByRole('alert')).toHaveText(
    'Unsupported video link',
  );
});
