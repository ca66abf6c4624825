import { randomUUID } from 'node:crypto';

export const gameResult = (fields = {}) => ({
  id: randomUUID(),
  gameId: 'find-the-note',
  score: -1,
  correct: 1,
  wrong: 2,
  playedAt: 0,
  standard: true,
  hits: [],
  misses: [],
  ...fields,
});
