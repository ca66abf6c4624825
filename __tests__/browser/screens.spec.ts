import { placeSeeds } from '../../model/grid';
import { writeLayout } from '../../model/layout';
import { freshWord, makePublished, makeShared } from '../community';
import { callAs, makeAccount } from '../stack';
import { signIn } from './accounts';
import { axeFaults, overflows, tabFaults } from './audit';
import { sheet } from './editor';
import { button, expect, openAsGuest, test } from './fixtures';

const LONG_TITLE =
  'Week 12: diminished passing chords in every key, for Tuesday evenings';

/** A stop is an address, or the start of a button's name. A list is pressed in turn, and Escape then closes its sheet. */
const TOURS = {
  async guest(page) {
    await openAsGuest(page);
    return [
      ...['/', ['Saved on this device'], '/deleted', '/settings', '/credits'],
      ...['/sign-in', '/plans', '/account/delete', '/shared/none', '/nowhere'],
      ...['/dashboards/none', '/starters/first-guitar-chords'],
      ...['/chords', ['More filters'], '/name-a-shape/guitar'],
      ...['/chords/guitar/Am7', ['Add to dashboard']],
    ];
  },

  async teacher(page) {
    const user = await makeAccount('premium');
    const seeds = [{ type: 'guitarChord' }, { type: 'fretboard' }];
    const id = await makePublished(user, LONG_TITLE, ['guitar'], {
      globalKey: 'F#',
      globalScale: 'minor pentatonic',
      layout: writeLayout(placeSeeds([], seeds, freshWord)),
    });
    await callAs(user)('saveVersion', { id });
    await signIn(page, user);
    const narrow = page.viewportSize().width < 720;
    const tool = name => (narrow ? ['More', name] : [name]);
    return [
      ...['/', ['Options for', 'Rename'], `/dashboards/${id}`],
      ...[['Key:'], ['Add widget'], ['Settings']],
      ...['Share', 'Publish', 'Export screenshot', 'Print worksheet'].map(tool),
      ...[`/dashboards/${id}/history`, narrow ? ['Version 1'] : 'Version 1'],
      '/ai',
    ];
  },

  async pupil(page) {
    const author = await makeAccount('plus');
    const id = await makePublished(author, LONG_TITLE);
    const { token } = await makeShared(author, LONG_TITLE);
    await signIn(page, await makeAccount('plus', { role: 'moderator' }));
    return [
      ...['/community', `/community/${id}`, ['More', 'Report this']],
      ...[`/shared/${token}`, '/hidden-authors', '/reports'],
      ...['/settings', ['Display name'], '/account/email'],
      ...['/account/password', '/account/delete', '/games'],
      ...['/games/name-the-fret', 'Start'],
      ...['/games/find-the-note', 'Start', 'Pause', 'Finish'],
    ];
  },
};

const LOOKS = [
  { theme: 'Dark', width: 1360, height: 900, text: 100, tag: [] },
  { theme: 'Light', width: 320, height: 568, text: 200, tag: '@phone' },
];

async function audit(page, place) {
  await expect(page.getByRole('heading').first()).toBeAttached();
  await expect(page.locator('[role=progressbar]:visible svg')).toHaveCount(0);
  const close = button(sheet(page), 'Close');
  if (await close.count()) {
    await close.click({ trial: true });
  }
  const faults = [
    ...(await overflows(page)),
    ...(await axeFaults(page)),
    ...(await tabFaults(page)),
  ];
  expect.soft(faults, place).toEqual([]);
}

const named = (page, start) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) }).last();

async function visitSheet(page, names) {
  const opener = await named(page, names[0]).elementHandle();
  for (const name of names) {
    await named(page, name).press('Enter');
    await expect(sheet(page).getByRole('heading').first()).toBeInViewport();
    await audit(page, name);
  }
  await sheet(page).getByRole('button').first().press('Escape');
  await expect(sheet(page)).toBeHidden();
  await expect.soft
    .poll(() => opener.evaluate(one => one.matches(':focus')), {
      message: `${names}`,
    })
    .toBe(true);
}

async function visit(page, stop) {
  if (Array.isArray(stop)) {
    return visitSheet(page, stop);
  }
  await (stop.startsWith('/')
    ? page.goto(stop)
    : named(page, stop).press('Enter'));
  await audit(page, stop);
}

for (const { theme, text, tag, ...viewport } of LOOKS) {
  test.describe(
    `${theme}, ${viewport.width} px, ${text}% text`,
    { tag },
    () => {
      test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });
      test.slow();

      for (const [who, begin] of Object.entries(TOURS)) {
        test(`a ${who}'s screens fit, pass axe and work by keyboard`, async ({
          page,
          context,
        }) => {
          const browser = await context.newCDPSession(page);
          const fontSizes = { standard: (16 * text) / 100 };
          await browser.send('Page.setFontSizes', { fontSizes });
          const stops = await begin(page);
          await page.getByRole('tab', { name: 'Settings' }).press('Enter');
          await page.getByRole('radio', { name: theme }).press('Space');
          for (const stop of stops) {
            await visit(page, stop);
          }
        });
      }
    },
  );
}
