import { createMemory } from './memory';

test('a full memory forgets what has gone unused the longest', () => {
  const recall = createMemory(6);
  const read = [];
  for (const text of ['aa', 'bb', 'cc', 'aa', 'dd', 'aa', 'cc', 'bb']) {
    recall(text, () => read.push(text));
  }
  expect(read).toEqual(['aa', 'bb', 'cc', 'dd', 'bb']);
});

test('a text that is too long to keep is read each time', () => {
  const recall = createMemory(2);
  expect([1, 2].map(result => recall('long', () => result))).toEqual([1, 2]);
});
