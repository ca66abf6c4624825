import { gameResult } from '../../__tests__/gameResult';
import { learn, levelOf, tallyOf, weightOf } from './knowledge';
import { bestScore, daysInARow, readResults } from './results';

test('results are put in order, without those that cannot be read', () => {
  const [first, second] = [1, 2].map(playedAt => gameResult({ playedAt }));
  expect(
    readResults([second, null, gameResult({ gameId: 'newer' }), first]),
  ).toEqual([first, second]);
});

test("the best score is of that game's standard rounds, though it is negative", () => {
  const results = [
    gameResult({ score: -5 }),
    gameResult({ score: -2 }),
    gameResult({ score: 40, standard: false }),
    gameResult({ score: 9, gameId: 'name-the-fret', standard: false }),
  ];
  expect(bestScore(results, 'find-the-note')).toBe(-2);
  expect(bestScore(results, 'name-the-fret')).toBeUndefined();
});

test.each([
  [[], 0],
  [['03-02T00:01', '03-01T23:59', '02-28T00:01', '02-26T12:00'], 3],
  [['03-01T00:01', '03-01T09:00'], 1],
  [['02-28T23:59'], 0],
])('on 2 March, rounds at %j are %d days in a row', (times, days) => {
  const local = time => new Date(`2027-${time}`).getTime();
  const results = times.map(time => gameResult({ playedAt: local(time) }));
  expect(daysInARow(results, local('03-02T23:00'))).toBe(days);
});

test('a place that is learnt stops being pressed, and its accuracy climbs', () => {
  const missed = learn([gameResult({ misses: [503] })]);
  const learnt = learn(Array(4).fill(gameResult({ hits: [503] })), missed);
  expect([missed, learnt].map(known => levelOf(tallyOf(known, [503])))).toEqual(
    ['weak', 'known'],
  );
  const unseen = weightOf(learnt, 504, 0);
  expect(weightOf(missed, 503, 0)).toBeGreaterThan(unseen);
  expect(weightOf(learnt, 503, 0)).toBeLessThan(unseen);
});
