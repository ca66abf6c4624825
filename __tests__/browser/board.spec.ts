import {
  card,
  closeSheet,
  heading,
  openSettings,
  openWith,
  storedLayout,
} from './editor';
import { button, expect, test } from './fixtures';

const THREE = [
  { type: 'fretboard', w: 8, h: 8 },
  { type: 'piano', w: 8, h: 8 },
  { type: 'modeTable', w: 4, h: 9 },
];
const many = count =>
  Array.from({ length: count }, (_, index) => ({
    type: 'fretboard',
    w: 6,
    h: 8,
    caption: `Card ${index + 1}.`,
  }));

const board = page => page.getByTestId('board');
const scrollTop = page => board(page).evaluate(view => view.scrollTop);
const stored = async page => JSON.parse(await storedLayout(page)).widgets;

/** Expects something of the saved cell of the widget that was seeded at this index. */
const expectCell = (page, index) =>
  expect.poll(async () =>
    (await stored(page)).find(({ id }) => id === `w${index}`),
  );

async function middleOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses with the mouse and moves, without letting go. */
async function hold(target, dx, dy) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y } = await middleOf(target);
  await mouse.down();
  await mouse.move(x + Math.sign(dx) * 4, y + Math.sign(dy) * 4);
  await mouse.move(x + dx, y + dy, { steps: 6 });
}

/** A real finger, which the browser may take for scrolling. */
async function swipe(target, dx, dy, beforeLifting?) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y } = await middleOf(target);
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (const part of [0.03, 0.1, 0.3, 0.6, 1]) {
    await touch('touchMove', { x: x + dx * part, y: y + dy * part });
  }
  await beforeLifting?.();
  await touch('touchEnd');
}

/** Gives a count of the changes made to any drawing from now on. */
async function watchDrawings(page) {
  await page.evaluate(() => {
    window.redraws = 0;
    const observer = new MutationObserver(() => window.redraws++);
    for (const drawing of document.querySelectorAll('article svg')) {
      observer.observe(drawing, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      observer.observe(drawing.parentNode, { childList: true });
    }
  });
  return () => page.evaluate(() => window.redraws);
}

test('the mouse moves and resizes a card, and no widget is redrawn on the way', async ({
  page,
}) => {
  await openWith(page, THREE);
  const [neck, keys] = [card(page, 'Fretboard'), card(page, 'Piano keyboard')];
  const top = (await neck.boundingBox()).y;
  const redraws = await watchDrawings(page);

  await hold(button(neck, 'Move Fretboard'), 0, 260);
  await expect.poll(() => keys.boundingBox()).toMatchObject({ y: top });
  await expect
    .poll(async () => (await neck.boundingBox()).y)
    .toBeGreaterThan(top + 250);
  await page.mouse.up();
  await expectCell(page, 0).toMatchObject({ x: 0, y: 8 });

  await hold(button(neck, 'Resize Fretboard'), -224, 80);
  await expect
    .poll(async () => (await neck.boundingBox()).width)
    .toBeLessThan(670);
  expect(await redraws()).toBe(0);
  await page.mouse.up();
  await expectCell(page, 0).toMatchObject({ w: 6, h: 10 });
  expect(await redraws()).toBeGreaterThan(0);

  await button(page, 'Undo').click({ clickCount: 2 });
  await expectCell(page, 0).toMatchObject({ y: 0, w: 8, h: 8 });
  await expect
    .poll(() => neck.boundingBox())
    .toMatchObject({ y: top, width: 880 });
});

test('arrow keys move and resize a card, and keep their place', async ({
  page,
}) => {
  await openWith(page, THREE);
  const grip = button(page, 'Move Fretboard');
  await grip.press('ArrowDown');
  await expect(grip).toBeFocused();
  await expect(
    page.getByText('Column 1, row 9, 8 wide, 8 high'),
  ).toBeAttached();
  await button(page, 'Resize Fretboard').press('ArrowLeft');
  await page.keyboard.press('ArrowDown');
  await grip.press('ArrowRight');
  await expectCell(page, 0).toMatchObject({ x: 1, y: 8, w: 7, h: 9 });
});

test('a drag at either edge scrolls the page', async ({ page }) => {
  await openWith(page, many(40));
  await hold(button(page, 'Move Fretboard').first(), 0, 790);
  await expect.poll(() => scrollTop(page)).toBeGreaterThan(600);
  await expect(heading(card(page).first())).toBeInViewport();
  await page.mouse.move(30, 70, { steps: 4 });
  await expect.poll(() => scrollTop(page)).toBe(0);
  await page.mouse.up();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a finger drags by the grip and the corner, and scrolls from anywhere else @phone', async ({
  page,
}) => {
  await openWith(page, [...THREE, { type: 'scaleWheel' }]);
  await swipe(button(page, 'Resize Fretboard'), 0, 90);
  await expectCell(page, 0).toMatchObject({ x: 0, y: 0, w: 8, h: 10 });
  expect(await scrollTop(page)).toBe(0);

  await swipe(button(page, 'Move Piano keyboard'), 0, -300);
  await expectCell(page, 1).toMatchObject({ y: 0, w: 8 });
  const before = await storedLayout(page);

  const fret = page.getByRole('button', { name: /^String 3, fret 5,/ });
  await swipe(fret, 0, -200);
  await expect.poll(() => scrollTop(page)).toBeGreaterThan(100);
  expect(await storedLayout(page)).toBe(before);
});

test('a neck swipes sideways, and a finger at the edge carries a card down @phone', async ({
  page,
}) => {
  await openWith(page, [...THREE, { type: 'scaleWheel' }]);
  await expect(heading(card(page, 'Fretboard'))).toContainText('swipe');
  await swipe(
    page.getByRole('button', { name: /^String 3, fret 6,/ }),
    -300,
    0,
  );
  const farFret = page.getByRole('button', { name: /^String 3, fret 10,/ });
  await expect(farFret).toBeInViewport();
  await swipe(button(page, 'Move Fretboard'), 0, 680, () =>
    expect
      .poll(() =>
        page
          .getByTestId('board')
          .evaluate(
            view => view.scrollHeight - view.clientHeight - view.scrollTop,
          ),
      )
      .toBeLessThan(1),
  );
  await expect(card(page).last()).toHaveAccessibleName('Fretboard');
  expect((await middleOf(farFret)).x).toBeLessThan(page.viewportSize().width);
});

test('editing on a phone keeps the widget in view and the wide layout as it was @phone', async ({
  page,
}) => {
  await openWith(page, THREE);
  const before = await stored(page);
  const last = card(page, 'Mode table');
  const settings = await openSettings(last);
  await expect.poll(async () => (await last.boundingBox()).y).toBeLessThan(160);
  await settings.getByLabel('Caption').fill('Bright first');
  await closeSheet(page);
  before[2].caption = 'Bright first';
  await expect.poll(() => stored(page)).toEqual(before);
});

test('of a hundred cards only the near ones are mounted, and the keyboard goes on to the rest', async ({
  page,
}) => {
  await openWith(page, many(100));
  const numbered = number => card(page).filter({ hasText: `Card ${number}.` });
  await expect(numbered(20)).toHaveCount(0);
  for (let number = 1; number < 20; number++) {
    await button(numbered(number), 'Resize Fretboard').focus();
    await expect(numbered(number + 1)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(heading(numbered(number + 1))).toBeFocused();
  }
  await board(page).evaluate(view => (view.scrollTop = view.scrollHeight));
  await expect(numbered(100)).toBeInViewport();
  expect(await card(page).count()).toBeLessThan(20);

  await button(await openSettings(numbered(100)), 'Duplicate').click();
  await expect(
    page.getByText('A dashboard can hold 100 widgets.'),
  ).toBeVisible();
});

test('a card grows to its text, and no handle hides what a drawing offers @phone', async ({
  page,
}) => {
  const text = `${'A line\n\n'.repeat(14)}The end`;
  await openWith(page, [
    { type: 'guitarChord' },
    { type: 'text', h: 5, config: { text } },
  ]);
  const bottomOf = async target => {
    const { y, height } = await target.boundingBox();
    return y + height;
  };
  await expect
    .poll(() => bottomOf(card(page).last()))
    .toBeGreaterThan(await bottomOf(page.getByText('The end')));

  const { x, y, width, height } = await card(page).first().boundingBox();
  await page.touchscreen.tap(x + width - 16, y + height - 18);
  await expect(button(page, 'Undo')).toBeEnabled();
});

for (const [width, share] of [
  ['a wide screen', 0.7],
  ['a phone @phone', 1],
]) {
  test(`a long caption leaves its diagram room on ${width}`, async ({
    page,
  }) => {
    const captions = ['Ring', 'Let every single string ring out. '.repeat(3)];
    await openWith(
      page,
      captions.map(caption => ({ type: 'guitarChord', caption, w: 2 })),
    );
    const diagrams = page.getByRole('button', { name: /^Play C, / });
    await expect(async () => {
      const [roomy, captioned] = await diagrams.evaluateAll(all =>
        all.map(one => one.getBoundingClientRect().toJSON()),
      );
      const caption = await page.getByText(captions[1]).boundingBox();
      expect(caption.height).toBeGreaterThan(60);
      expect(captioned.bottom).toBeLessThanOrEqual(caption.y);
      expect(captioned.height).toBeGreaterThanOrEqual(share * roomy.height);
    }).toPass();
  });
}
