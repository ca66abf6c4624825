import fc from 'fast-check';
import { WIDGET_TYPES } from '../widgets';
import { inReadingOrder } from './content';
import { placeSeeds, sizeOf, withCopy, without } from './grid';
import { boxOf, nudged, pulled, show, viewOf } from './gridView';
import { readLayout, writeLayout } from './layout';

const WIDE = viewOf(1360);
const PHONE = viewOf(390);

function lay(sizes) {
  const ids = Object.keys(sizes);
  const seeds = Object.values(sizes).map(([type, w, h]) => ({ type, w, h }));
  return placeSeeds([], seeds, () => ids.shift());
}

const lesson = lay({
  neck: ['fretboard', 8, 8],
  circle: ['circleOfFifths', 4, 16],
  g: ['guitarChord', 2, 8],
  c: ['guitarChord', 2, 8],
  keys: ['piano', 4, 8],
  notes: ['text', 4, 8],
});

const cells = widgets =>
  Object.fromEntries(widgets.map(({ id, x, y, w, h }) => [id, [x, y, w, h]]));
const order = widgets => inReadingOrder(widgets).map(({ id }) => id);
const changed = widgets =>
  cells(
    widgets.filter(
      one => `${cells([one])[one.id]}` !== `${cells(lesson)[one.id]}`,
    ),
  );
const move = (id, x, y) => ({ id, handle: 'move', x, y });
const resize = (id, x, y) => ({ id, handle: 'resize', x, y });

test('seeds fill the grid in their order', () => {
  expect(cells(lesson)).toEqual({
    neck: [0, 0, 8, 8],
    circle: [8, 0, 4, 16],
    g: [0, 8, 2, 8],
    c: [2, 8, 2, 8],
    keys: [4, 8, 4, 8],
    notes: [0, 16, 4, 8],
  });
  expect(boxOf(lesson[0], WIDE)).toEqual({
    x: 16,
    y: 16,
    width: 880,
    height: 304,
  });
});

test('a seed with a key keeps it, and its size is held to the grid', () => {
  const key = { root: 'A', scale: 'minor' };
  expect(
    placeSeeds([], [{ type: 'piano', key, w: 99, h: 0 }], () => 'a'),
  ).toMatchObject([
    { followGlobal: false, key, w: 12, h: sizeOf('piano').minH },
  ]);
});

test('a copy goes beside its original, or else under it', () => {
  expect(changed(withCopy(lesson, lesson[5], 'copy'))).toEqual({
    copy: [4, 16, 4, 8],
  });
  expect(changed(withCopy(lesson, lesson[2], 'copy'))).toEqual({
    copy: [0, 16, 2, 8],
    notes: [0, 24, 4, 8],
  });
});

describe('on a wide screen', () => {
  test('a card dragged past its neighbours changes places with them', () => {
    expect(changed(pulled(lesson, WIDE, move('neck', 0, 3)))).toEqual({});
    expect(changed(pulled(lesson, WIDE, move('neck', 0, 5)))).toEqual({
      g: [0, 0, 2, 8],
      c: [2, 0, 2, 8],
      keys: [4, 0, 4, 8],
      neck: [0, 8, 8, 8],
    });
  });

  test('a widened card stays put, and pushes down even a neighbour that began higher', () => {
    expect(changed(pulled(lesson, WIDE, resize('keys', 1, 0)))).toEqual({
      keys: [4, 8, 5, 8],
      circle: [8, 16, 4, 16],
    });
  });

  test('a card keeps its least size', () => {
    const { minW, minH } = sizeOf('text');
    expect(changed(pulled(lesson, WIDE, resize('notes', -9, -9)))).toEqual({
      notes: [0, 16, minW, minH],
    });
  });

  test('an arrow key passes one neighbour, and stops at the edge', () => {
    expect(cells(nudged(lesson, WIDE, move('notes', 0, -1))).notes).toEqual([
      0, 8, 4, 8,
    ]);
    expect(nudged(lesson, WIDE, move('neck', -1, 0))).toBe(lesson);
  });
});

describe('reflowed', () => {
  test('a phone shows chords two abreast, and the rest at full width', () => {
    expect(cells(show(lesson, PHONE))).toEqual({
      neck: [0, 0, 12, 8],
      circle: [0, 8, 12, 16],
      g: [0, 24, 6, 8],
      c: [6, 24, 6, 8],
      keys: [0, 32, 12, 8],
      notes: [0, 40, 12, 8],
    });
  });

  test.each([320, 360, 390, 720, 820, 999, 1024, 1100])(
    'no card is under 160 px at %i px',
    width => {
      const view = viewOf(width);
      const widths = show(lesson, view).map(cell => boxOf(cell, view).width);
      expect(Math.min(...widths)).toBeGreaterThanOrEqual(160);
    },
  );

  test('a card grows to its drawing, unless no card could hold that', () => {
    const view = viewOf(
      390,
      new Map([
        ['neck', 400],
        ['notes', 9000],
      ]),
    );
    const { neck, notes } = cells(show(lesson, view));
    expect([neck[3], notes[3]]).toEqual([11, 8]);
  });

  test('swapping two chords changes only those two', () => {
    expect(changed(pulled(lesson, PHONE, move('g', 6, 0)))).toEqual({
      c: [0, 8, 2, 8],
      g: [2, 8, 2, 8],
    });
  });

  test('a taller card keeps its stored width, and a chord can take the whole width', () => {
    expect(changed(pulled(lesson, PHONE, resize('notes', -1, 2)))).toEqual({
      notes: [0, 16, 4, 10],
    });
    expect(
      cells(show(pulled(lesson, PHONE, resize('c', 5, 0)), PHONE)).c,
    ).toEqual([0, 32, 12, 8]);
  });

  test('an arrow key can take any card to either end', () => {
    for (const { id } of lesson) {
      const pressed = y =>
        lesson.reduce(layout => nudged(layout, PHONE, move(id, 0, y)), lesson);
      expect([order(pressed(-1))[0], order(pressed(1))[5]]).toEqual([id, id]);
    }
  });
});

const overlapping = widgets =>
  widgets.filter(a =>
    widgets.some(
      b =>
        a !== b &&
        a.x < b.x + b.w &&
        b.x < a.x + a.w &&
        a.y < b.y + b.h &&
        b.y < a.y + a.h,
    ),
  );

test("a stranger's overlapping or far-flung layout is shown tidily", () => {
  const heap = lesson.map(widget => ({ ...widget, x: 0, y: 9000 }));
  expect(overlapping(show(heap, WIDE))).toEqual([]);
  expect(show(heap, WIDE)[0].y).toBe(0);
});

test('any pulls leave a layout that is whole, stores, and shows as stored', () => {
  const int = (min, max) => fc.integer({ min, max });
  const size = fc.tuple(
    fc.constantFrom(...WIDGET_TYPES),
    int(1, 12),
    int(1, 20),
  );
  const step = fc.tuple(
    fc.constantFrom(WIDE, PHONE, viewOf(820)),
    fc.constantFrom(move, resize),
    fc.nat(),
    int(-12, 12),
    int(-40, 40),
  );
  fc.assert(
    fc.property(
      fc.array(size, { minLength: 1 }),
      fc.array(step),
      (sizes, steps) => {
        let layout = lay(sizes);
        for (const [view, pull, pick, x, y] of steps) {
          const { id } = layout[pick % layout.length];
          const next = pulled(layout, view, pull(id, x, y));
          const others = widgets =>
            view.spans && order(widgets).filter(other => other !== id);
          expect(others(next)).toEqual(others(layout));
          expect(order(next).sort()).toEqual(order(layout).sort());
          expect(overlapping(next)).toEqual([]);
          expect(cells(show(next, WIDE))).toEqual(cells(next));
          expect(order(show(next, PHONE))).toEqual(order(next));
          expect(readLayout(writeLayout(next))).toEqual(next);
          layout = next;
        }
        expect(order(without(layout, order(layout)[0]))).toEqual(
          order(layout).slice(1),
        );
      },
    ),
    { seed: 12, numRuns: 150 },
  );
});
