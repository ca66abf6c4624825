import { kindOf, WIDGET_TYPES } from '../../widgets';
import { card, keyButton, openWith, setKey } from './editor';
import { button, expect, test } from './fixtures';

const C_MAJOR = { root: 'C', scale: 'major' };
const CONFIGS = {
  fretboard: { pattern: 'caged', shape: 'A' },
  piano: { labels: 'finger' },
  guitarChord: { chord: 'Am7', chosenIn: C_MAJOR },
  pianoChord: { chord: 'G/B', chosenIn: C_MAJOR },
  circleOfFifths: { progression: 'C Am F G', typedIn: C_MAJOR },
  tab: { text: 'e|-0-|\nB|-1-|\nG|-0-|\nD|-2-|\nA|-3-|\nE|---|' },
  text: { text: 'Play [Am7] **slowly**' },
  video: { link: 'https://vimeo.com/76979871' },
};

test.use({ viewport: { width: 1360, height: 3200 } });

test('all eleven types survive a change of key, undo, saving and a reload', async ({
  page,
}) => {
  await openWith(
    page,
    WIDGET_TYPES.map(type => ({ type, config: CONFIGS[type] })),
  );
  const faces = () =>
    Promise.all(
      WIDGET_TYPES.map(type =>
        card(page, kindOf(type).name).evaluate(
          one =>
            one.textContent +
            [...one.querySelectorAll('path')].map(path =>
              path.getAttribute('d'),
            ),
        ),
      ),
    );
  await expect(card(page, 'Text')).toContainText('slowly');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const inC = await faces();

  await setKey(page, 'E flat');
  await expect
    .poll(async () => (await faces()).map((face, index) => face !== inC[index]))
    .toEqual(WIDGET_TYPES.map(type => kindOf(type).keyed));
  const inEFlat = await faces();
  await button(page, 'Undo').click();
  await expect.poll(faces).toEqual(inC);
  await button(page, 'Redo').click();
  await page.reload();
  await expect(keyButton(page)).toContainText('E♭ major');
  await expect.poll(faces).toEqual(inEFlat);
  await setKey(page, 'C');
  await expect.poll(faces).toEqual(inC);
});
