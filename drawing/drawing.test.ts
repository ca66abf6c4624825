import { palettes } from '../Palette';
import { bandsOf } from './bands';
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
