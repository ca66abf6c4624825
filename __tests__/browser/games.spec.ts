import AxeBuilder from '@axe-core/playwright';
import { createDashboard } from '../../functions/dashboards/create';
import { BLANK } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import { DEFAULT_PREFS } from '../../model/prefs';
import { callAs, makeAccount, serverWith } from '../stack';
import { openAs, signIn } from './accounts';
import { card, choose, openSettings, openWith } from './editor';
import { button, expect, goOffline, test } from './fixtures';
import {
  askedNote,
  askedPlace,
  figure,
  NECK,
  noteAt,
  openGame,
  openGames,
  placesOf,
  resultsOf,
  spot,
} from './games';
import { listen } from './listen';

const onServer = user => expect.poll(() => resultsOf(user));

/** Stops the page's clock, so that a slow machine has the same minute as a quick one. */
async function startRound(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await button(page, 'Start').click();
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await spot(page, [1, 12]).count()).toBe(1);
  }).toPass();
}

async function runOut(page) {
  await page.clock.fastForward(60_000);
  await page.clock.resume();
}

const hide = (page, hidden) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

const isAccessible = async page =>
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze())
      .violations,
  ).toEqual([]);

test('check 12: Name the fret opens Plans for a free user', async ({
  page,
}) => {
  const refusal = page.getByText('This game needs the Plus plan.');
  await openAs(page, 'free');
  await openGames(page);
  await page.getByText('Name the fret').click();
  await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
  await expect(refusal).toBeVisible();

  await page.goto('/games/name-the-fret');
  await button(page, 'Start').click();
  await expect(refusal).toBeVisible();
});

test('a round of Find the note, played offline, reaches the server once @phone', async ({
  page,
  context,
}) => {
  await page.clock.install();
  const user = await openAs(page, 'free');
  await openGame(page, 'Find the note');
  await goOffline(page);
  await startRound(page);
  await expect(
    page.getByRole('button', { name: /^String \d, fret \d+$/ }),
  ).toHaveCount(78);
  await expect(spot(page, [6, 0])).toBeInViewport({ ratio: 0.99 });
  await expect(spot(page, [1, 12])).toBeInViewport({ ratio: 0.99 });

  const first = await askedNote(page);
  const places = placesOf(first);
  const mistakes = NECK.filter(place => noteAt(place) !== first).slice(0, 2);
  for (const place of [...mistakes, places[0], ...places]) {
    await spot(page, place).tap();
  }
  const correct = places.length + 1;
  const score = correct - 2;
  await expect(figure(page, `Score: ${score - 1}`)).toBeVisible();
  const second = await askedNote(page);
  expect(second).not.toBe(first);
  await spot(page, placesOf(second).at(-1)).tap();
  await expect(figure(page, `Score: ${score}`)).toBeVisible();
  await runOut(page);

  await expect(page.getByText(`Score ${score}`)).toBeVisible();
  await expect(page.getByText('New best score')).toBeVisible();
  for (const place of mistakes) {
    await expect(spot(page, place)).toHaveAccessibleName(
      new RegExp(`, ${noteAt(place)}, wrong$`),
    );
  }
  await button(page, 'Back').click();
  await expect(figure(page, `Best: ${score}`)).toBeVisible();
  await expect(page.getByText('1 day in a row')).toBeVisible();
  await expect(
    page.getByRole('img', { name: `Recent rounds: ${score}` }),
  ).toBeVisible();
  await expect(spot(page, places.at(-1))).toHaveAccessibleName(/, known$/);
  await isAccessible(page);
  await onServer(user).toEqual([]);

  await context.setOffline(false);
  await onServer(user).toMatchObject([
    { gameId: 'find-the-note', score, correct, wrong: 2, standard: true },
  ]);
});

test('a round of Name the fret takes taps and keys, and waits in the background', async ({
  page,
}) => {
  await page.clock.install();
  const ear = await listen(page);
  const user = await openAs(page, 'plus');
  await openGame(page, 'Name the fret');
  await startRound(page);
  const [string, fret] = await askedPlace(page);
  await expect
    .poll(ear.midis)
    .toEqual([[64, 59, 55, 50, 45, 40][string - 1] + fret]);

  const above = place => noteAt([place[0], place[1] + 1]);
  const type = (place, accidental) =>
    page.keyboard.type(
      noteAt(place).length > 1 ? accidental : `${noteAt(place)}\n`,
    );
  const replies = [
    [1, place => type(place, `${noteAt(place)[0].toLowerCase()}#`)],
    [2, place => button(page, noteAt(place)).click()],
    [1, place => button(page, above(place)).click()],
    ...[2, 3, 4, 5, 6, 7, 8, 9].map(score => [
      score,
      place => type(place, `${above(place)}b`),
    ]),
  ];
  for (const [score, reply] of replies) {
    await reply(await askedPlace(page));
    await expect(figure(page, `Score: ${score}`)).toBeVisible();
  }

  await page.clock.fastForward(20_000);
  await hide(page, true);
  await expect(page.getByText('Paused')).toBeVisible();
  await page.clock.fastForward(300_000);
  await hide(page, false);
  await button(page, 'Resume').click();
  await expect(figure(page, 'Time: 40')).toBeVisible();
  await runOut(page);

  await expect(page.getByText('Score 9')).toBeVisible();
  await onServer(user).toMatchObject([
    { gameId: 'name-the-fret', score: 9, correct: 10, wrong: 1 },
  ]);
  await isAccessible(page);
});

test('practice keeps to its strings and frets, left-handed and in flats, and sets no best score', async ({
  page,
}) => {
  const prefs = { ...DEFAULT_PREFS, leftHanded: true, accidentals: 'flats' };
  const user = await openAs(page, 'free', { prefs });
  await openGame(page, 'Find the note');
  await choose(page, 'Round', 'Practice');
  for (const string of [6, 4, 3, 2, 1]) {
    await page.getByRole('checkbox', { name: `String ${string}` }).click();
  }
  await button(page, 'First fret: more').click();
  for (let fret = 12; fret > 1; fret--) {
    await button(page, 'Last fret: less').click();
  }
  const naturals = page.getByRole('switch', { name: 'Naturals only' });
  await naturals.click();
  await expect(page.getByText(/no notes to ask/)).toBeVisible();
  await naturals.click();
  await page.getByRole('switch', { name: 'No clock' }).click();
  await button(page, 'First fret: less').click();
  await button(page, 'Start').click();

  const [open, fretted] = [spot(page, [5, 0]), spot(page, [5, 1])];
  await expect(button(page, 'Finish')).toBeVisible();
  expect((await open.boundingBox()).x).toBeGreaterThan(
    (await fretted.boundingBox()).x,
  );
  for (const score of [1, 2]) {
    await { A: open, 'B flat': fretted }[await askedNote(page)].click();
    await expect(figure(page, `Score: ${score}`)).toBeVisible();
  }
  await isAccessible(page);
  await page.goBack();
  await onServer(user).toMatchObject([{ score: 2, standard: false }]);
  await expect(figure(card(page, 'Find the note'), 'Best: –')).toBeVisible();
});

test('a guest drills a widget in its own tuning, hears the misses, and keeps the result', async ({
  page,
}) => {
  const ear = await listen(page);
  const config = {
    show: 'chord',
    tuning: 'dropD',
    strings: [6, 6],
    frets: [0, 3],
  };
  await openWith(page, [{ type: 'fretboard', config }]);
  await button(await openSettings(card(page)), 'Practise this').click();
  await expect(
    page.getByRole('button', { name: /will be asked$/ }),
  ).toHaveAccessibleName('String 6, fret 2, E, will be asked');
  await page.getByRole('switch', { name: 'No clock' }).click();
  await button(page, 'Start').click();

  await spot(page, [6, 0]).click();
  await expect(page.getByText('That was D, not E')).toBeVisible();
  await expect.poll(ear.midis).toEqual([38]);
  await spot(page, [6, 2]).click();
  await expect.poll(ear.midis).toEqual([38, 40]);
  await button(page, 'Finish').click();
  await expect(spot(page, [6, 2])).toHaveAccessibleName(/E, missed$/);
  await ear.forget();
  await button(page, 'Hear them').click();
  await expect.poll(ear.midis).toEqual([38, 40]);

  const user = await signIn(page, await makeAccount());
  await onServer(user).toMatchObject([
    { score: 0, correct: 1, wrong: 1, hits: [], misses: [] },
  ]);
});

test("a student practises a shared lesson's box in either game @phone", async ({
  page,
}) => {
  const teacher = await makeAccount('plus');
  const { id } = teacher;
  const box = {
    type: 'fretboard',
    config: { pattern: 'box' },
    key: { root: 'G', scale: 'minor' },
  };
  const content = { ...BLANK, widgets: placeSeeds([], [box], () => 'box') };
  await createDashboard(serverWith(), { ownerId: id, id, content });
  const { token } = await callAs(teacher)('share', { id });

  await openAs(page, 'plus');
  await page.goto(`/shared/${token}`);
  await button(await openSettings(card(page)), 'Practise this').click();
  await expect(
    page.getByRole('button', { name: /will be asked$/ }),
  ).toHaveCount(12);
  await choose(page, 'Game', 'Name the fret');
  await button(page, 'Start').click();
  await expect(figure(page, 'Neck').getByRole('button')).toHaveCount(6 * 4);
  expect(['G', 'A sharp', 'C', 'D', 'F']).toContain(
    noteAt(await askedPlace(page)),
  );
  await expect(button(page, 'B flat')).toBeInViewport();
});
