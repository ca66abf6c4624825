import fc from 'fast-check';
import {
  contentRefusal,
  DAMAGED,
  readLayout,
  TOO_NEW,
  writeLayout,
} from './layout';
import { openWidget } from './openWidget';

const widget = (id, fields = {}) => ({
  id,
  type: 'piano',
  x: 0,
  y: 0,
  w: 6,
  h: 5,
  followGlobal: true,
  config: {},
  ...fields,
});
const layoutOf = widgets => JSON.stringify({ format: 1, widgets });
const many = count =>
  Array.from({ length: count }, (_, at) => widget(`w${at}`));

test('types and fields from a later release are kept', () => {
  const widgets = [widget('a', { type: 'banjo', colour: 'red' })];
  expect(readLayout(writeLayout(widgets))).toEqual(widgets);
});

test.each([
  null,
  'text',
  widget('a'),
  widget('b', { x: 7 }),
  widget('b', { y: -1 }),
  widget('b', { y: 1e9 }),
  widget('b', { h: 1e9 }),
  widget('b', { w: 1.5 }),
  widget('b', { caption: 'x'.repeat(121) }),
  widget('b', { key: { root: 'H', scale: 'major' } }),
  widget('b', { key: { root: 'C', scale: 'constructor' } }),
  widget('b', { type: 'unreadable' }),
])(
  '%j is a notice under the other widgets, and is saved back untouched',
  entry => {
    const layout = layoutOf([widget('a'), entry]);
    const [good, bad] = readLayout(layout);
    expect(good).toEqual(widget('a'));
    expect(bad).toMatchObject({ x: 0, y: 5, w: 12 });
    expect(openWidget(bad)).toBeUndefined();
    expect(writeLayout([good, bad])).toBe(layout);
  },
);

test('any entries get ids of their own and survive a save', () => {
  const entry = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom('a', 'unreadable-0', 'unreadable-1').map(id => widget(id)),
  );
  fc.assert(
    fc.property(fc.array(entry).map(layoutOf), layout => {
      const widgets = readLayout(layout);
      expect(new Set(widgets.map(({ id }) => id)).size).toBe(widgets.length);
      expect(writeLayout(widgets)).toBe(layout);
    }),
    { seed: 1 },
  );
});

test.each([
  ['cut short', '{"format":1,"widg', DAMAGED],
  ['without widgets', '{"format":1}', DAMAGED],
  ['of 101 widgets', layoutOf(many(101)), DAMAGED],
  ['over 700 KB', layoutOf(['♯'.repeat(240_000)]), DAMAGED],
  ['of a later format', '{"format":2,"pages":[]}', TOO_NEW],
])('a layout %s is refused', (_name, layout, message) => {
  expect(() => readLayout(layout)).toThrow(message);
});

test('the limits count widgets and bytes', () => {
  const holding = config =>
    contentRefusal({ widgets: [widget('a', { config })] });
  expect(contentRefusal({ widgets: many(100) })).toBeUndefined();
  expect(contentRefusal({ widgets: many(101) })).toMatch('100 widgets');
  expect(holding('x'.repeat(699_000))).toBeUndefined();
  expect(holding('é'.repeat(350_000))).toMatch('700 KB');
});
