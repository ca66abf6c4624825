import { readFileSync } from 'node:fs';
import * as fontkit from 'fontkit';
import glyphs from '../assets/fonts/glyphs.json';
import { palettes } from '../Palette';
import { bandsOf } from './bands';
import { outlineOf } from './glyphs';
import { marker } from './markers';
import { textWidth } from './measure';
import { merge } from './merge';
import { around, line } from './paths';
import { neighbour, spotAt } from './spots';
import { toSvg } from './toSvg';

test('markers of one role become one path and one text, over the layer below', () => {
  const dots = [20, 60, 100].flatMap(x =>
    marker({ x, y: 20 }, 14, 'third', 'B'),
  );
  const merged = merge([...dots, { d: line(0, 20, 120, 20), stroke: 'line' }]);
  expect(merged).toMatchObject([
    { stroke: 'line' },
    { fill: 'third', stroke: 'ink' },
    { text: 'BBB', fill: 'onThird' },
  ]);
});

test('labels are joined where the theme gives their paints one colour', () => {
  const dots = ['root', 'third', 'fifth'].flatMap((role, index) =>
    marker({ x: 40 * index, y: 20 }, 14, role, 'CEG'[index]),
  );
  const texts = palette =>
    merge(dots, palette).flatMap(({ text }) => text ?? []);
  expect(texts(palettes.dark)).toEqual(['CEG']);
  expect(texts(palettes.light)).toEqual(['CG', 'E']);
});

test('a merged label keeps a position for each character, centred on its point', () => {
  const [{ text, x }] = merge([{ x: 100, y: 0, text: 'F𝄪 m', size: 20 }]);
  expect(text).toHaveLength(3);
  expect(x).toHaveLength(3);
  expect(x[0]).toBeCloseTo(100 - textWidth('F𝄪 m', 20) / 2, 1);
  expect(x[2] - x[0]).toBeCloseTo(textWidth('F𝄪 ', 20), 1);
});

test('other scripts are left whole for the platform to shape', () => {
  const labels = ['Привет мир', '你好'].map(text => ({
    x: 0,
    y: 0,
    text,
    size: 14,
  }));
  expect(merge(labels).map(({ text, x }) => [text, x.length])).toEqual([
    ['Привет мир', 1],
    ['你好', 1],
  ]);
});

test('markup in a label stays text in SVG', () => {
  const shapes = [{ x: 0, y: 0, size: 14, text: '<b>R&B</b>\u0000' }];
  expect(toSvg({ width: 10, height: 10, shapes }, palettes.light)).toContain(
    '>&#60;b&#62;R&#38;B&#60;/b&#62; </text>',
  );
});

test('the later of two spots wins, within its polygon', () => {
  const square = { name: 'square', x: 0, y: 0, width: 10, height: 10 };
  const polygon = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 0, y: 10 },
  ];
  const spots = [square, { ...square, name: 'corner', polygon }];
  expect([2, 8, 12].map(at => spotAt(spots, { x: at, y: at })?.name)).toEqual([
    'corner',
    'square',
    undefined,
  ]);
});

test('arrows keep to a row or column and stop at the edge', () => {
  const boxes = [0, 30].flatMap(y =>
    [0, 60, 120].map(x => around({ x, y }, 20)),
  );
  expect(neighbour(boxes, 0, { x: 1, y: 0 })).toBe(1);
  expect(neighbour(boxes, 1, { x: 0, y: 1 })).toBe(4);
  expect(neighbour(boxes, 2, { x: 1, y: 0 })).toBe(2);
});

test('a tall picture is cut only at its breaks, and keeps every shape', () => {
  const shapes = [50, 150, 250, 350, 450].map(y => ({ d: line(0, y, 9, y) }));
  const picture = {
    width: 9,
    height: 500,
    shapes,
    breaks: [100, 200, 300, 400],
  };
  const cut = (...rooms) =>
    bandsOf(picture, ...rooms).map(band => [
      band.top,
      band.height,
      band.shapes.length,
    ]);
  expect(cut(250, 120)).toEqual([
    [0, 100, 1],
    [100, 200, 2],
    [300, 200, 2],
  ]);
  expect(cut(500)).toEqual([[0, 500, 5]]);
});

test('note names are traced over their markers, and any other label stays text', () => {
  const shapes = [
    ...marker({ x: 20, y: 20 }, 14, 'root', 'F♯'),
    ...marker({ x: 60, y: 20 }, 14, 'fifth', 'C𝄪'),
    { x: 0, y: 0, text: 'Dm', size: 12 },
    { x: 0, y: 0, text: 'G', size: 12, weight: 'bold' },
  ];
  const merged = merge(shapes, palettes.dark, outlineOf);
  expect(merged.map(({ text, fill }) => text ?? fill)).toEqual([
    'Dm',
    'G',
    'root',
    'fifth',
    'onRoot',
  ]);
  const { x, y } = merge(shapes, palettes.dark).at(-1);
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
      const [dx, dy] = step.split(' ').slice(-2).map(Number);
      [x, y] = [x + dx, y - dy];
      const [cornerX, cornerY] = corners[index];
      expect(Math.hypot(x - cornerX, y - cornerY)).toBeLessThan(2);
    });
  }
});
