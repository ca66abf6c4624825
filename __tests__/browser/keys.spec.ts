import {
  addWidget,
  card,
  choose,
  closeSheet,
  heading,
  keyButton,
  newDashboard,
  openSettings,
  setKey,
} from './editor';
import { button, expect, test } from './fixtures';
import { expectLight, listen } from './listen';

const NOTES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

const namesOf = buttons => () =>
  buttons.evaluateAll(all => all.map(it => it.ariaLabel));

const barsOf = circle => namesOf(circle.getByRole('button', { name: /^Bar / }));

/** The notes that were struck together, by name, and when. */
async function chordsHeard(ear) {
  const notes = await ear.notes();
  return [...new Set(notes.map(({ at }) => at))].map(at => ({
    at,
    names: notes
      .filter(note => note.at === at)
      .map(({ midi }) => NOTES[midi % 12])
      .sort()
      .join(' '),
  }));
}

test('check 4: tapping D on the circle of fifths shows its seven chords', async ({
  page,
}) => {
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  await button(circle, 'Key of D major').click();

  await expect(keyButton(page)).toHaveAccessibleName(/D major/);
  await expect
    .poll(namesOf(circle.getByRole('button', { name: /^[iv]+°? /i })))
    .toEqual([
      'I D',
      'ii Em',
      'iii F sharp m',
      'IV G',
      'V A',
      'vi Bm',
      'vii° C sharp °',
    ]);
  await expect(circle).toContainText('F♯m');
  await expect(circle).toContainText('C♯°');
});

test('each tap on the circle is a step of its own to undo', async ({
  page,
}) => {
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  for (const key of ['D major', 'A major']) {
    await button(circle, `Key of ${key}`).click();
    await expect(keyButton(page)).toHaveAccessibleName(`Key: ${key}`);
  }
  await button(page, 'Undo').click();
  await expect(keyButton(page)).toHaveAccessibleName('Key: D major');
});

test('a minor ii-V-i is looped and moved to another key', async ({ page }) => {
  const ear = await listen(page);
  const heard = async () =>
    (await chordsHeard(ear)).map(it => it.names).join(' | ');
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  const settings = await openSettings(circle);
  await settings
    .getByRole('textbox', { name: 'Progression' })
    .fill('Dm7b5 G7 | Cm6');
  await closeSheet(page);
  await button(circle, 'Sounds like C minor: use that key').click();
  await expect
    .poll(barsOf(circle))
    .toEqual(['Bar 1, iiø7 Dm7 flat 5', 'Bar 1, V7 G7', 'Bar 2, i6 Cm6']);

  await button(circle, 'Loop').click();
  await button(circle, 'Faster').click();
  await button(circle, 'Play').click();
  await expect
    .poll(heard)
    .toContain('Ab C D F | B D F G | A C Eb G | Ab C D F');
  const [first, , , again] = await chordsHeard(ear);
  expect(again.at - first.at).toBeCloseTo((8 * 60) / 90, 1);

  await button(circle, 'Key of E minor').click();
  const inE = [
    'Bar 1, iiø7 F sharp m7 flat 5',
    'Bar 1, V7 B7',
    'Bar 2, i6 Em6',
  ];
  await expect.poll(barsOf(circle)).toEqual(inE);
  await expect.poll(heard).toContain('B C# E G');

  await page.reload();
  await expect.poll(barsOf(circle)).toEqual(inE);
});

test('a progression is tapped in and laid out as chord widgets @phone', async ({
  page,
}) => {
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  for (const name of [
    'Tap in a progression',
    'Add, I C',
    'Add, iii Em',
    'Add, V G',
    'Remove from bar 2, iii Em',
  ]) {
    await button(circle, name).tap();
  }
  await expect(button(circle, 'Remove from bar 2, V G')).toBeVisible();
  await button(circle, 'Done').tap();
  await expect.poll(barsOf(circle)).toEqual(['Bar 1, I C', 'Bar 2, V G']);

  const settings = await openSettings(circle);
  await choose(settings, 'Sound', 'Guitar');
  await button(settings, 'Lay out as chord widgets').click();
  await expect(heading(card(page, 'Guitar chord'))).toHaveText([/^C/, /^G/]);
});

test('spots move in the same update as their picture', async ({ page }) => {
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  await button(circle, 'Tap in a progression').click();
  const removable = await button(circle, 'Add, I C').evaluate(
    add =>
      new Promise(resolve => {
        const view = add.closest('article');
        new MutationObserver(() =>
          resolve(view.querySelectorAll('[aria-label^="Remove from"]').length),
        ).observe(view.querySelector('svg'), {
          subtree: true,
          attributes: true,
        });
        add.click();
      }),
  );
  expect(removable).toBe(1);
});

test('the wheel, signature and modes follow the key, and light up with a chord', async ({
  page,
}) => {
  const ear = await listen(page);
  await newDashboard(page);
  const circle = await addWidget(page, 'Circle of fifths');
  const wheel = await addWidget(page, 'Scale wheel');
  const signature = await addWidget(page, 'Key signature');
  const modes = await addWidget(page, 'Mode table');
  await setKey(page, 'C', 'Minor');
  await expect(signature).toContainText('3flats:B♭E♭A♭');
  await expect(button(wheel, 'E flat, minor third')).toBeVisible();

  await button(modes, 'Play C Lydian').click();
  await expect.poll(ear.midis).toEqual([60, 62, 64, 66, 67, 69, 71, 72]);

  await button(signature, 'Relative key: E flat major').click();
  await expect(heading(modes)).toContainText('Modes on E♭');

  await expectLight(wheel, () => button(circle, 'Play').click());
});
