import { db } from '../stack';
import { button, expect } from './fixtures';

// The tests' own neck, so that they do not agree with a mistake in the app's.
const NAMES = 'C,C sharp,D,D sharp,E,F,F sharp,G,G sharp,A,A sharp,B'.split(
  ',',
);
const OPEN = { 1: 'E', 2: 'B', 3: 'G', 4: 'D', 5: 'A', 6: 'E' };

export const noteAt = ([string, fret]) =>
  NAMES[(NAMES.indexOf(OPEN[string]) + fret) % 12];

export const NECK = [1, 2, 3, 4, 5, 6].flatMap(string =>
  Array.from({ length: 13 }, (_, fret) => [string, fret]),
);

export const placesOf = note => NECK.filter(place => noteAt(place) === note);

export const spot = (page, [string, fret]) =>
  page.getByRole('button', {
    name: new RegExp(`^String ${string}, fret ${fret}(,|$)`),
  });

export const figure = (scope, name) =>
  scope.getByRole('group', { name, exact: true });

export const openGames = page =>
  page.getByRole('tab', { name: 'Games' }).click();

export async function openGame(page, name) {
  await openGames(page);
  await button(page, `Play ${name}`).click();
  await expect(button(page, 'Start')).toBeVisible();
}

const question = page =>
  page
    .getByRole('status', { name: /Find every|which note/ })
    .getAttribute('aria-label');

export const askedNote = async page =>
  (await question(page)).match(/Find every (.+?),/)[1];

export const askedPlace = async page =>
  (await question(page))
    .match(/String (\d), fret (\d+)/)
    .slice(1)
    .map(Number);

export const resultsOf = async ({ id }) =>
  (await db.collection('gameResults').where('userId', '==', id).get()).docs.map(
    doc => doc.data(),
  );
