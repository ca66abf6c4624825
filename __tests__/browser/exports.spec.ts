import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { postJson } from '../../dev/postJson';
import { createDashboard } from '../../functions/dashboards/create';
import { lesson, ONE_OF_EACH, pagesOf } from '../exports';
import { makeAccount, serverWith, standIns } from '../stack';
import { field, signIn } from './accounts';
import {
  addWidget,
  choose,
  keyButton,
  newDashboard,
  titleField,
} from './editor';
import { button, expect, goOffline, test } from './fixtures';
import { openTool } from './saving';

async function openLesson(page, seeds, plan = 'plus') {
  const user = await makeAccount(plan);
  const order = { ownerId: user.id, id: randomUUID(), content: lesson(seeds) };
  await createDashboard(serverWith(), order);
  await signIn(page, user);
  await page.goto(`/dashboards/${order.id}`);
  await expect(titleField(page)).toBeVisible();
  return user;
}

async function save(page) {
  await expect(button(page, 'Save')).toBeEnabled({ timeout: 45_000 });
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save').click(),
  ]);
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

test('check 11: Print worksheet opens a PDF with each widget', async ({
  page,
  isMobile,
}) => {
  await openLesson(page, ONE_OF_EACH);
  await titleField(page).fill('R&B <week 4>');
  await openTool(page, 'Print worksheet');
  const { name, bytes } = await save(page);
  expect(name).toBe('R&B week 4.pdf');
  if (isMobile) {
    const first = page.getByRole('img', { name: /^Page 1 of/ });
    const hasInk = canvas =>
      canvas
        .getContext('2d')
        .getImageData(0, 0, 600, 200)
        .data.join()
        .includes('255,0,0,0,255');
    await expect.poll(() => first.evaluate(hasInk)).toBe(true);
  } else {
    await expect(page.getByTitle(name)).toHaveAttribute('src', /^blob:/);
  }
  expect((await pagesOf(bytes)).join(' ')).toMatch(
    /^R&B <week 4>.*whole neck.*Middle C.*open.*G♯4.*Scale wheel.*vii° D♯°.*4 sharps.*Lydian.*17 19.*Practise slowly.*youtu\.be/,
  );
  const [tab] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Print').click(),
  ]);
  await expect.poll(() => tab.url()).toMatch(/^blob:/);
});

test('options change this print and not the dashboard', async ({ page }) => {
  await openLesson(page, [{ type: 'keySignature' }, { type: 'scaleWheel' }]);
  await openTool(page, 'Print worksheet');
  expect((await save(page)).bytes.includes('[0 0 612 792]')).toBe(true);
  await choose(page, 'Print as', 'Questions with answer key');
  await choose(page, 'Paper', 'A4');
  await choose(page, 'Scale wheel · E major', 'Omit');
  await field(page, 'Task for Key signature · E major').fill('Your turn 🎸');
  await button(page, 'Print in E major').click();
  await choose(page, 'Key note', 'F');
  const { bytes } = await save(page);
  const [questions, key] = await pagesOf(bytes);
  expect(bytes.includes('[0 0 595.28 841.89]')).toBe(true);
  expect(questions).toContain('1. Your turn □');
  expect(questions).not.toMatch(/B♭|2\./);
  expect(key).toContain('1 flat: B♭');
  await expect(
    page.getByText('each shows as a box: 🎸 (U+1F3B8)'),
  ).toBeVisible();
  await button(page.getByRole('dialog'), 'Back').click();
  await expect(keyButton(page)).toHaveAccessibleName('Key: E major');
});

test('a dashboard made this second exports as an image, whole or in part', async ({
  page,
}) => {
  await signIn(page, await makeAccount('plus'));
  await newDashboard(page, 'Fresh');
  await addWidget(page, 'Fretboard');
  await addWidget(page, 'Scale wheel');
  await openTool(page, 'Export screenshot');
  expect((await save(page)).bytes.readUInt32BE(16)).toBe(2720);
  await expect(page.getByRole('img', { name: 'Fresh.png' })).toBeAttached();
  await field(page, 'Picture of').selectOption('Scale wheel · C major');
  expect((await save(page)).bytes.readUInt32BE(16)).toBe(928);
});

test('both actions open Plans for a free user', async ({ page }) => {
  await openLesson(page, [{ type: 'scaleWheel' }], 'free');
  for (const tool of ['Print worksheet', 'Export screenshot']) {
    await openTool(page, tool);
    await expect(
      page.getByText('Exporting or printing needs the Plus plan'),
    ).toBeVisible();
    await button(page, 'Back').click();
    await expect(titleField(page)).toBeVisible();
  }
});

test('a stopped store and a lost connection are explained, and can be retried', async ({
  page,
  context,
}) => {
  const user = await openLesson(page, [{ type: 'scaleWheel' }]);
  const setDown = down =>
    postJson(`${standIns}/media/outage`, { prefix: user.id, down });
  const problem = page.getByRole('dialog').getByRole('alert');
  await setDown(true);
  await openTool(page, 'Print worksheet');
  await expect(problem).toContainText("The file couldn't be stored", {
    timeout: 45_000,
  });
  await expect(button(page, 'Print')).toBeDisabled();
  await setDown(false);

  await goOffline(page);
  await button(problem, 'Try again').click();
  await expect(problem).toContainText("You're offline");
  await page.route('**/media/files/*', route => route.abort(), { times: 1 });
  await context.setOffline(false);
  await button(problem, 'Try again').click();
  await expect(problem).toContainText("couldn't be downloaded");

  await button(problem, 'Try again').click();
  expect((await pagesOf((await save(page)).bytes))[0]).toContain('Scale wheel');
});
