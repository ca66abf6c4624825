import { BLANK } from '../model/content';
import { viewOf } from '../model/gridView';
import { draftReducer, startDraft } from './draft';

const G = { root: 'G', scale: 'major' };
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

const add = (...newIds) => ({
  type: 'add',
  seeds: newIds.map(() => ({ type: 'fretboard' })),
  newIds,
});
const typed = title => ({ type: 'rename', title, run: 'title' });
const start = startDraft(
  draftReducer(startDraft(BLANK), add('a', 'b')).content,
);
const after = (...actions) => actions.reduce(draftReducer, start);

test.each([
  typed('Blues'),
  add('c'),
  { type: 'setKey', key: G },
  { type: 'follow', id: 'a', follows: false },
  { type: 'caption', id: 'a', caption: 'Slowly' },
  { type: 'configure', id: 'a', patch: { labels: 'degree' } },
  { type: 'duplicate', id: 'a', newId: 'c' },
  { type: 'remove', id: 'a' },
  {
    type: 'pull',
    view: viewOf(1360),
    pull: { id: 'a', handle: 'move', x: 2, y: 0 },
  },
])('$type is undone and redone', edit => {
  expect(after(edit).content).not.toEqual(start.content);
  expect(after(edit, UNDO).content).toBe(start.content);
  expect(after(edit, UNDO, REDO).content).toEqual(after(edit).content);
});

test('a run of typing is one step, until it ends', () => {
  expect(after(typed('B'), typed('Bl'), UNDO).content).toBe(start.content);
  expect(
    after(typed('B'), { type: 'endRun' }, typed('Bl'), UNDO).content.title,
  ).toBe('B');
});

test('an edit or a run that changes nothing is no step', () => {
  expect(after({ type: 'setKey', key: { ...BLANK.key } }, UNDO, REDO)).toBe(
    start,
  );
  expect(after(typed('B'), typed(BLANK.title)).past).toEqual([]);
});

test('a new edit ends what could be redone', () => {
  expect(after(typed('B'), UNDO, add('c')).future).toEqual([]);
});

test("a widget sets the dashboard's key only while it follows it", () => {
  const setKey = { type: 'setKey', id: 'a', key: G };
  expect(after(setKey).content.key).toEqual(G);
  const { content } = after(
    { type: 'follow', id: 'a', follows: false },
    setKey,
  );
  expect([content.key, content.widgets[0].key]).toEqual([BLANK.key, G]);
});

test('an edit leaves other widgets as the same objects', () => {
  expect(after(typed('B')).content.widgets).toBe(start.content.widgets);
  expect(
    after(add('c'), { type: 'caption', id: 'a', caption: 'x' }).content
      .widgets[1],
  ).toBe(start.content.widgets[1]);
});

test.each([
  [
    add(...Array.from({ length: 99 }, (_, index) => `w${index}`)),
    /100 widgets/,
  ],
  [
    { type: 'configure', id: 'a', patch: { text: 'x'.repeat(700_000) } },
    /700 KB/,
  ],
])('an edit past a limit is refused whole (%#)', (edit, reason) => {
  expect(after(edit).content).toBe(start.content);
  expect(after(edit).refused.reason).toMatch(reason);
});
