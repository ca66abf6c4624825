import { ROW } from '../../model/gridView';
import { card, openWith } from './editor';
import { button, expect, test } from './fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('with reduced motion, a card changes places without a frame in between', async ({
  page,
}) => {
  const size = { w: 8, h: 8 };
  await openWith(page, [
    { type: 'fretboard', ...size },
    { type: 'piano', ...size },
  ]);
  const seen = await card(page, 'Piano keyboard').evaluateHandle(view => {
    const topOf = element => element.getBoundingClientRect().y;
    const places = new Set();
    (function look() {
      places.add(Math.round(topOf(view) - topOf(view.parentElement)));
      requestAnimationFrame(look);
    })();
    return places;
  });
  const rises = () =>
    seen.evaluate(([first, ...later]) => later.map(top => first - top));

  await button(page, 'Move Fretboard').press('ArrowDown');
  await expect.poll(rises).toEqual([size.h * ROW]);
});
