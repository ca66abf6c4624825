import { serverTimestamp } from 'firebase/firestore';
import { GAME_IDS, GAMES } from '../../model/games/catalogue';
import { MOST_PLACES } from '../../model/games/results';
import { gameResult } from '../gameResult';
import { access, allowed, allowedAmong, member } from './world';

function save({ db, id: userId }, fields = {}) {
  const result = gameResult({ userId, syncedAt: serverTimestamp(), ...fields });
  return db.doc(`gameResults/${result.id}`).set(result);
}

const FREE_GAMES = GAME_IDS.filter(game => !GAMES[game].paid);

test("nobody writes another user's result", async () => {
  const owner = await member('free');
  expect(await access(owner, { create: db => save({ ...owner, db }) })).toEqual(
    ['owner create'],
  );
});

test('a result is written once, and cannot be taken over', async () => {
  const [owner, other] = [await member('free'), await member('free')];
  const result = gameResult();
  expect(await allowed(save(owner, result))).toBe(true);
  expect(await allowed(save(owner, result))).toBe(false);
  expect(await allowed(save(other, result))).toBe(false);
});

test.each([
  ['free', {}, FREE_GAMES],
  ['plus', { planExpiresAt: 1 }, FREE_GAMES],
  ['plus', {}, GAME_IDS],
  ['premium', {}, GAME_IDS],
])('%s %j may store %j', async (plan, fields, games) => {
  const user = await member(plan, fields);
  expect(
    await allowedAmong([...GAME_IDS, 'other'], gameId =>
      save(user, { gameId }),
    ),
  ).toEqual(games);
});

test('the score is correct minus wrong, and every field is bounded', async () => {
  const user = await member('free');
  const most = Array(MOST_PLACES).fill(612);
  const sound = [
    { score: 3, correct: 5 },
    { hits: most, misses: most },
  ];
  const unsound = [
    { score: 1 },
    { score: 3, wrong: -2 },
    { score: -0.5, correct: 1.5 },
    { score: '-1' },
    { playedAt: 'today' },
    { standard: 1 },
    { hits: [...most, 1] },
    { misses: ['x'.repeat(2000)] },
    { syncedAt: new Date(0) },
    { plan: 'premium' },
  ];
  expect(
    await allowedAmong([...sound, ...unsound], fields => save(user, fields)),
  ).toEqual(sound);
});
