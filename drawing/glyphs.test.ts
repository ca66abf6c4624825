import '../__tests__/esModules';
import { readFileSync } from 'node:fs';
import * as fontkit from 'fontkit';
import glyphs from '../assets/fonts/glyphs.json';
import { palettes } from '../Palette';
import { outlineOf } from './glyphs';
import { marker } from './markers';
import { merge } from './merge';

test('note names are traced over their markers, and any other label stays text', () => {
  const shapes = [
    ...marker({ x: 20, y: 20 }, 14, 'root', 'F♯'),
    ...marker({ x: 60, y: 20 }, 14, 'fifth', 'C𝄪'),
    { x: 0, y: 0, text: 'Dm', size: 12 },
    { x: 0, y: 0, text: 'G', size: 12, weight: 'bold' },
  ];
  const { dark } = palettes;
  const merged = merge(shapes, dark, outlineOf);
  expect(merged.map(({ text, fill }) => text ?? dark[fill])).toEqual([
    'Dm',
    'G',
    dark.root,
    dark.fifth,
    dark.onRoot,
  ]);
  const { x, y } = merge(shapes, dark).at(-1);
  expect(merged.at(-1).d.match(/M[\d. ]+/g)).toEqual(
    x.map((along, index) => `M${along} ${y[index]}`),
  );
});

test('each traced character has the outline that the font gives it', () => {
  const font = fontkit.create(
    readFileSync('assets/fonts/TonequiltSans-Regular.ttf'),
  );
  for (const text of Object.keys(glyphs)) {
    const label = { x: 0, y: 0, text, size: font.unitsPerEm, anchor: 'start' };
    const [, ...steps] = outlineOf(label).split(/[mlq]/);
    const corners = font
      .glyphForCodePoint(text.codePointAt(0))
      .path.commands.filter(({ args }) => args.length > 0)
      .map(({ args }) => args.slice(-2));
    expect(steps).toHaveLength(corners.length);
    let [x, y] = [0, 0];
    steps.forEach((step, index) => {
      const [dx, dy] = step
        .match(/-?[\d.]+/g)
        .slice(-2)
        .map(Number);
      [x, y] = [x + dx, y - dy];
      const [cornerX, cornerY] = corners[index];
      expect(Math.hypot(x - cornerX, y - cornerY)).toBeLessThan(2);
    });
  }
});
