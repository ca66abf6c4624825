import glyphs from '../../assets/fonts/glyphs.json';
import {
  addWidget,
  choose,
  closeSheet,
  heading,
  newDashboard,
  openSettings,
  setKey,
} from './editor';
import { button, expect, openAsGuest, test } from './fixtures';
import { expectLight, listen } from './listen';

const OPEN_STRINGS = { 1: 64, 2: 59, 3: 55, 4: 50, 5: 45, 6: 40 };

const spot = (scope, start) =>
  scope.getByRole('button', { name: new RegExp(`^${start},`) });

/** The dots that are really painted, with their letters, by string and fret: `{ '5/3': 'C' }`. */
const paintedOn = (neck, picture = 'svg') =>
  neck.evaluate(
    (card, [selector, outlines]) => {
      const svg = card.querySelector(selector);
      const origin = svg?.getBoundingClientRect();
      const strokesOf = d => d.replace(/[^mlq]/g, '');
      const painted = {};
      for (const fret of svg
        ? card.querySelectorAll('[aria-label^="String"]')
        : []) {
        const { x, y, width, height } = fret.getBoundingClientRect();
        const centre = new DOMPoint(
          x + width / 2 - origin.x,
          y + height / 2 - origin.y,
        );
        const dots = [...svg.querySelectorAll('path[stroke]')];
        const letters = [...svg.querySelectorAll('path')]
          .flatMap(
            path => path.getAttribute('d').match(/M[\d. ]+m[^M]+/g) ?? [],
          )
          .filter(traced => {
            const [left, foot] = traced.match(/[\d.]+/g);
            return (
              Math.abs(left - centre.x) < width / 2 &&
              Math.abs(foot - centre.y) < height / 2
            );
          })
          .flatMap(traced =>
            outlines.filter(([, d]) => strokesOf(d) === strokesOf(traced)),
          )
          .map(([letter]) => letter);
        if (dots.some(path => path.isPointInFill(centre))) {
          const [string, number] = fret.ariaLabel.match(/\d+/g);
          painted[`${string}/${number}`] = letters.join('');
        }
      }
      return painted;
    },
    [picture, Object.entries(glyphs)],
  );

/** From now on, lists every change to a picture and every write to the device's store. */
const watchChanges = page =>
  page.evaluateHandle(() => {
    const changes = [];
    const observer = new MutationObserver(() => changes.push('redrawn'));
    for (const part of document.querySelectorAll(
      'article svg, article [role=group]',
    )) {
      observer.observe(part, {
        subtree: true,
        childList: true,
        attributeFilter: ['d', 'fill', 'stroke', 'aria-label'],
      });
    }
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      changes.push('saved');
      return put.apply(this, args);
    };
    return changes;
  });

test('check 2: G major marks exactly its notes on six strings and frets 0 to 12', async ({
  page,
}) => {
  const names = { 7: 'G', 9: 'A', 11: 'B', 0: 'C', 2: 'D', 4: 'E', 6: 'F♯' };
  const expected = Object.entries(OPEN_STRINGS)
    .flatMap(([string, open]) =>
      Array.from({ length: 13 }, (_, fret) => [
        `${string}/${fret}`,
        names[(open + fret) % 12],
      ]),
    )
    .filter(([, name]) => name);
  await newDashboard(page);
  const neck = await addWidget(page, 'Fretboard');
  await setKey(page, 'G', 'Major');

  await expect(spot(neck, 'String \\d, fret \\d+')).toHaveCount(78);
  await expect
    .poll(() => paintedOn(neck))
    .toEqual(Object.fromEntries(expected));
  await expect(neck.getByRole('button', { name: /marked as/ })).toHaveCount(
    expected.length,
  );
});

test('a beginner finds middle C on both instruments, and the light changes nothing', async ({
  page,
}) => {
  const ear = await listen(page);
  await newDashboard(page);
  const neck = await addWidget(page, 'Fretboard');
  const piano = await addWidget(page, 'Piano keyboard');
  // Leaving saves at once, so no write is still to come after going back in.
  await page.goBack();
  await page.getByText(/^2 widgets/).click();
  await expect(spot(piano, 'C 4, middle C')).toBeVisible();
  await expect(spot(neck, 'String 3, fret 5')).toBeVisible();
  const changes = await watchChanges(page);

  await expect(async () => {
    await spot(piano, 'C 4, middle C').click();
    await neck.getByTestId('sounding').waitFor({ timeout: 2000 });
    expect(await paintedOn(neck, '[data-testid=sounding] svg')).toEqual({
      '2/1': '',
      '3/5': '',
      '4/10': '',
    });
  }).toPass();
  await expect(page.getByTestId('sounding')).toHaveCount(0);
  await expectLight(piano, () => spot(neck, 'String 3, fret 5').click());
  await expect(page.getByTestId('sounding')).toHaveCount(0);

  expect((await ear.notes()).slice(-2)).toMatchObject([
    { instrument: 'piano', midi: 60 },
    { instrument: 'guitar', midi: 60 },
  ]);
  expect(await changes.jsonValue()).toEqual([]);
});

test('three fingers play a chord on the keyboard @phone', async ({ page }) => {
  const ear = await listen(page);
  await newDashboard(page);
  const piano = await addWidget(page, 'Piano keyboard');
  await spot(piano, 'C 4').tap({ trial: true });
  const touchPoints = await Promise.all(
    ['C 4', 'D sharp 4', 'G 4'].map(async (name, id) => {
      const { x, y, width, height } = await spot(piano, name).boundingBox();
      return { id, x: x + width / 2, y: y + height / 2 };
    }),
  );

  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints,
  });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect
    .poll(async () => (await ear.midis()).sort())
    .toEqual([60, 63, 67]);
});

test('a left-handed neck starts at its nut, on the right @phone', async ({
  page,
}) => {
  const ear = await listen(page);
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^Left-handed/ }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await newDashboard(page);
  const neck = await addWidget(page, 'Fretboard');
  const [open, third] = [0, 3].map(fret =>
    spot(neck, `String 5, fret ${fret}`),
  );

  await expect(open).toBeInViewport();
  expect((await open.boundingBox()).x).toBeGreaterThan(
    (await third.boundingBox()).x,
  );
  expect(await paintedOn(neck)).toMatchObject({ '5/0': 'A', '5/3': 'C' });
  await third.tap();
  await expect.poll(ear.midis).toEqual([48]);
});

test('a teacher adds the blue note to box 1, and it follows the key', async ({
  page,
}) => {
  await newDashboard(page);
  const neck = await addWidget(page, 'Fretboard');
  await setKey(page, 'A', 'Minor pentatonic');
  const settings = await openSettings(neck);
  await choose(settings, 'Position', 'Pentatonic box');
  await spot(settings, 'String 5, fret 6').click();
  await spot(settings, 'String 1, fret 8').click();
  await expect(button(settings, 'Reset dots')).toBeVisible();
  await closeSheet(page);
  await expect(heading(neck)).toContainText('box 1');
  const inA = await paintedOn(neck);
  expect(Object.keys(inA).join(' ')).toBe(
    '6/5 6/8 5/5 5/6 5/7 4/5 4/7 3/5 3/7 2/5 2/8 1/5',
  );

  await setKey(page, 'E');
  await expect
    .poll(async () => Object.keys(await paintedOn(neck)).join(' '))
    .toBe('6/0 6/3 5/0 5/1 5/2 4/0 4/2 3/0 3/2 2/0 2/3 1/0');
  await setKey(page, 'A');
  await expect.poll(() => paintedOn(neck)).toEqual(inA);
});
