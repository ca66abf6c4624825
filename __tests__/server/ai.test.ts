import { randomUUID } from 'node:crypto';
import { ai } from '../../functions/ai';
import { AI_FAILED } from '../../model/ai';
import { callAs, db, makeAccount, serverWith } from '../stack';

const MINUTE = 60_000;
const NOON = new Date().setUTCHours(36, 0, 0, 0);
const standIn = serverWith().parts.model;

/** The clock stands at noon, so that no test runs across midnight. */
const serverAt = (minutes, parts = {}) =>
  serverWith({ now: () => NOON + minutes * MINUTE, parts });

const build = (user, server = serverAt(0), id = randomUUID()) =>
  callAs(user, server)('buildDashboard', {
    id,
    wish: { prompt: 'slow blues in A', song: '', artist: '' },
  });

const chord = (user, prompt, server = serverAt(0)) =>
  callAs(user, server)('generateChord', { id: randomUUID(), prompt });

const left = async (user, minutes = 0) =>
  (await callAs(user, serverAt(minutes))('aiAllowance')).left;

async function stored(collection, { id }, field = 'userId') {
  const found = await db.collection(collection).where(field, '==', id).get();
  return found.docs.map(one => one.data());
}

/** Starts a job whose model answers only when it is told to. */
async function stalled(user, id = randomUUID()) {
  let job;
  const answer = await new Promise(asked => {
    const model = question =>
      new Promise(go => asked(go)).then(() => standIn(question));
    job = build(user, serverAt(0, { model }), id);
  });
  return { id, job, answer };
}

test('a job makes a private dashboard, is recorded, and counts', async () => {
  const user = await makeAccount('premium');
  const job = await build(user);
  expect(job).toMatchObject({ kind: 'dashboard', status: 'done', error: null });
  expect(await stored('aiJobs', user)).toEqual([job]);
  const made = await db.doc(`dashboards/${job.resultDashboardId}`).get();
  expect(made.data()).toMatchObject({
    ownerId: user.id,
    globalKey: 'A',
    visibility: 'private',
  });
  expect(await callAs(user, serverAt(60))('aiAllowance')).toEqual({
    left: 49,
    resetsAt: NOON + 720 * MINUTE,
  });
});

test.each(['free', 'plus'])('a %s user is refused', async plan => {
  const user = await makeAccount(plan);
  await expect(build(user)).rejects.toThrow('needs the Premium plan');
  await expect(chord(user, 'Am')).rejects.toThrow('needs the Premium plan');
  expect(await stored('aiJobs', user)).toEqual([]);
});

test('of 60 simultaneous requests exactly 50 succeed, and the next day starts afresh', async () => {
  const user = await makeAccount('premium');
  const results = await Promise.allSettled(
    Array.from({ length: 60 }, () => build(user)),
  );
  expect(
    results.map(it => it.value?.status ?? it.reason.message).sort(),
  ).toEqual([
    ...Array(10).fill("You've used today's 50 AI jobs."),
    ...Array(50).fill('done'),
  ]);
  expect(await stored('dashboards', user, 'ownerId')).toHaveLength(50);
  expect(await left(user, 719)).toBe(0);
  expect(await left(user, 720)).toBe(50);
});

test('a double tap makes one job', async () => {
  const user = await makeAccount('premium');
  const [id, model] = [randomUUID(), jest.fn(standIn)];
  const tap = (who = user) => build(who, serverAt(0, { model }), id);
  await Promise.all([tap(), tap()]);
  expect((await tap()).status).toBe('done');
  expect(model).toHaveBeenCalledTimes(1);
  expect(await stored('dashboards', user, 'ownerId')).toHaveLength(1);
  expect(await left(user)).toBe(49);
  await expect(tap(await makeAccount('premium'))).rejects.toThrow(
    "isn't in your account",
  );
});

test('failed jobs do not count, and have a limit of their own', async () => {
  const user = await makeAccount('premium');
  const babbling = serverAt(0, { model: async () => 'la la la' });
  for (let count = 0; count < 20; count++) {
    await build(user, babbling);
  }
  expect(await stored('aiJobs', user)).toMatchObject(
    Array(20).fill({ status: 'failed', error: AI_FAILED }),
  );
  expect(await left(user)).toBe(50);
  await expect(build(user, serverAt(15))).rejects.toThrow(
    'Try again in 45 min',
  );
  expect((await build(user, serverAt(60))).status).toBe('done');
});

test('a job whose function died is marked failed, and its slot is used again', async () => {
  const user = await makeAccount('premium');
  const [asked, forgotten] = [await stalled(user), await stalled(user)];
  expect((await build(user, serverAt(1), asked.id)).status).toBe('pending');
  expect(await left(user, 1)).toBe(48);

  expect((await build(user, serverAt(3), asked.id)).error).toBe(AI_FAILED);
  await ai.nightly(serverAt(3));
  expect((await db.doc(`aiJobs/${forgotten.id}`).get()).get('status')).toBe(
    'failed',
  );
  const jobs = await Promise.all(
    Array.from({ length: 50 }, () => chord(user, 'C', serverAt(3))),
  );
  expect(jobs.filter(job => job.status === 'done')).toHaveLength(50);
  expect(await left(user, 3)).toBe(0);
});

test('a chord name needs no model, and a description does', async () => {
  const user = await makeAccount('premium');
  const bare = serverAt(0, { model: undefined });
  expect(await chord(user, 'f♯ minor', bare)).toMatchObject({
    kind: 'chord',
    resultChord: 'F#m',
  });
  expect((await chord(user, 'the Hendrix chord')).resultChord).toBe('E7#9');
  expect((await chord(user, 'my lunch')).error).toBe(AI_FAILED);

  expect((await callAs(null, bare)('status')).ai).toBe(false);
  await expect(chord(user, 'the Hendrix chord', bare)).rejects.toThrow(
    'AI is unavailable',
  );
  await expect(build(user, bare)).rejects.toThrow('AI is unavailable');
  expect(await left(user)).toBe(48);
});

test.each([
  [' ', 'Describe the music'],
  ['x'.repeat(501), '500 characters'],
])(
  'a description that is empty or too long is refused (%#)',
  async (prompt, why) => {
    const call = callAs(await makeAccount('premium'));
    const wish = { prompt, song: '', artist: '' };
    await expect(
      call('buildDashboard', { id: randomUUID(), wish }),
    ).rejects.toThrow(why);
  },
);

test('deleting the account leaves nothing, even of a job under way', async () => {
  const user = await makeAccount('premium');
  await build(user);
  const { job, answer } = await stalled(user);
  await callAs(user)('deleteAccount', { id: user.id });
  answer();
  await expect(job).rejects.toThrow();
  expect(await stored('aiJobs', user)).toEqual([]);
  expect(await stored('aiSlots', user)).toEqual([]);
  expect(await stored('dashboards', user, 'ownerId')).toEqual([]);
});
