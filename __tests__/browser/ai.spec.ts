import { postJson } from '../../dev/postJson';
import { db, standIns } from '../stack';
import { field, openAs } from './accounts';
import {
  card,
  choose,
  heading,
  keyButton,
  newDashboard,
  sheet,
  titleField,
} from './editor';
import { button, expect, goOffline, test } from './fixtures';

const description = page => field(page, 'Describe the music');
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function openBuilder(page, plan = 'premium') {
  const user = await openAs(page, plan);
  await button(page, 'Build with AI').click();
  return user;
}

async function jobsOf({ id }) {
  const found = await db.collection('aiJobs').where('userId', '==', id).get();
  return found.docs.map(job => job.get('status')).sort();
}

/** Starts a job on which the stand-in model stalls, until `tell` gives it another fault or none. */
async function startStalled(page) {
  const user = await openBuilder(page);
  const words = `Folk song in G for ${user.id}`;
  const tell = fault => postJson(`${standIns}/model/faults`, { words, fault });
  await tell('stall');
  await description(page).fill(words);
  await button(page, 'Build dashboard').dblclick();
  await expect(shown(page, 'Building your dashboard…')).toBeVisible();
  await expect.poll(() => jobsOf(user)).toEqual(['pending']);
  return { user, words, tell };
}

test('check 10: "slow blues in A" opens a dashboard in A', async ({ page }) => {
  await openBuilder(page);
  await expect(
    shown(page, /50 of 50 jobs left today · resets at/),
  ).toBeVisible();
  await description(page).fill('slow blues in A');
  await button(page, 'Build dashboard').click();
  await expect(titleField(page)).toHaveValue('Slow blues in A');
  await expect(keyButton(page)).toContainText('A blues');
  await expect(heading(card(page).first())).toContainText('A7');

  await button(page, 'Back').click();
  await expect(shown(page, 'Slow blues in A')).toBeVisible();
  await button(page, 'Build with AI').click();
  await expect(shown(page, /49 of 50 jobs left/)).toBeVisible();
});

test('below Premium, AI opens Plans', async ({ page }) => {
  await openBuilder(page, 'plus');
  await expect(
    shown(page, 'Building with AI needs the Premium plan.'),
  ).toBeVisible();
  await button(page, 'Get Premium').click();
  await expect(description(page)).toBeVisible();
});

test('the form says what is wrong, and a song fills in title and artist', async ({
  page,
  context,
}) => {
  await openBuilder(page);
  await button(page, 'Build dashboard').click();
  await expect(page.getByRole('alert')).toHaveText(/Describe the music, or/);
  await description(page).fill('x'.repeat(501));
  await expect(shown(page, '501 / 500')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText(/500 characters/);
  await description(page).clear();

  await field(page, 'Song (optional)').fill('wonderwal');
  await page.getByRole('button', { name: 'Wonderwall' }).click();
  await expect(field(page, 'Artist')).toHaveValue('Oasis');
  await goOffline(page);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Build dashboard')).toBeDisabled();
  await context.setOffline(false);
  await button(page, 'Build dashboard').click();
  await expect(titleField(page)).toHaveValue('Wonderwall');
});

test('when the model stops in mid-job, the description is kept and a retry works', async ({
  page,
}) => {
  const { user, words, tell } = await startStalled(page);
  await tell('stop');
  await expect(page.getByRole('alert')).toHaveText(
    /^Couldn't build this; try rephrasingThe AI didn't answer/,
  );
  await expect(description(page)).toHaveValue(words);
  await expect(shown(page, /50 of 50 jobs left/)).toBeVisible();

  await tell(undefined);
  await button(page, 'Try again').click();
  await expect(titleField(page)).toHaveValue(/Folk song|Song in G/);
  expect(await jobsOf(user)).toEqual(['done', 'failed']);
});

test('a job outlives the screen, a reload and the connection @phone', async ({
  page,
  context,
}) => {
  const { user, tell } = await startStalled(page);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(shown(page, 'Building your dashboard…')).toBeVisible();
  await goOffline(page);
  await expect(shown(page, 'Waiting for a connection')).toBeVisible();
  await tell(undefined);
  await expect.poll(() => jobsOf(user)).toEqual(['done']);

  await context.setOffline(false);
  await expect(shown(page, /\d widgets · just now/)).toBeVisible();
  await button(page, 'Open').click();
  await expect(keyButton(page)).toContainText('G major');
});

async function generate(scope, words) {
  await field(scope, 'Chord').fill(words);
  await button(scope, 'Generate chord diagram').click();
}

test('a described chord becomes guitar and piano diagrams', async ({
  page,
}) => {
  const user = await openBuilder(page);
  await choose(page, 'What to make', 'Chord diagram');
  await generate(page, 'my lunch');
  await expect(page.getByRole('alert')).toContainText('try rephrasing');
  await generate(page, 'the Hendrix chord');
  await button(page, 'Generate chord diagram').click();
  await expect(page.getByRole('heading', { name: 'E7♯9' })).toBeVisible();
  await expect(shown(page, /49 of 50 jobs left/)).toBeVisible();
  await button(page, 'Add to dashboard').click();
  await button(sheet(page), 'A new dashboard').click();
  await expect(heading(card(page))).toContainText(['E7♯9', 'E7♯9']);
  expect(await jobsOf(user)).toEqual(['done', 'failed']);
});

test('the Widget Picker generates a chord @phone', async ({ page }) => {
  await openAs(page, 'premium');
  await newDashboard(page);
  await button(page, 'Add widget').click();
  await sheet(page)
    .getByRole('button', { name: 'Generate chord diagram' })
    .click();
  await generate(sheet(page), 'bb maj7');
  await expect(heading(card(page))).toContainText(['B♭maj7', 'B♭maj7']);
});
