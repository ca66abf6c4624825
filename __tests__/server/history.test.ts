import { keepAutomatically } from '../../functions/dashboards/versions';
import { callAs, db, makeAccount, serverWith } from '../stack';
import { rename, titled, titlesOn } from '../sync/device';
import { shelfOf, stored, upload, versionsOf } from './shelves';

const MINUTE = 60_000;

async function begin(plan = 'plus') {
  const user = await makeAccount(plan);
  const shelf = await shelfOf(user);
  return { user, shelf, id: await upload(shelf, titled('First')) };
}

test('a restore is a new version, after one for any edit that no version holds', async () => {
  const { shelf, id } = await begin();
  await shelf.history.save(id);
  await rename(shelf, id, 'Second');
  expect(await shelf.history.save(id)).toBe(2);
  await shelf.history.restore(id, 1);
  await rename(shelf, id, 'Unsaved');
  await shelf.history.restore(id, 2);

  expect(titlesOn(shelf)).toEqual(['Second']);
  expect(await versionsOf(id)).toEqual([
    '1 saved First',
    '2 saved Second',
    '3 restored First',
    '4 automatic Unsaved',
    '5 restored Second',
  ]);
});

test('the newest 50 versions are kept, and a repeated restore makes one', async () => {
  const { user, id } = await begin();
  for (let count = 0; count < 51; count++) {
    await callAs(user)('saveVersion', { id });
  }
  const restore = number =>
    callAs(user)('restoreVersion', { id, number, writer: 'once' });
  await expect(restore(1)).rejects.toThrow('no longer available');
  await restore(9);
  await restore(9);

  const versions = await versionsOf(id);
  expect([versions.length, versions[0], versions[49]]).toEqual([
    50,
    '3 saved First',
    '52 restored First',
  ]);
});

test('an edit after ten minutes keeps what it replaced', async () => {
  const { shelf, id } = await begin();
  await db
    .doc(`dashboards/${id}`)
    .update({ createdAt: Date.now() - 10 * MINUTE });
  await rename(shelf, id, 'Second');
  await new Promise(done => {
    const stop = db
      .collection(`dashboards/${id}/versions`)
      .onSnapshot(({ empty }) => empty || done(stop()));
  });
  expect(await versionsOf(id)).toEqual(['1 automatic First']);
});

test.each([
  ['plus', [0, 1, 1, 2]],
  ['free', [0, 0, 0, 0]],
])(
  'on %s, edits at 5, 11, 20 and 22 minutes leave %j versions',
  async (plan, expected) => {
    const { id } = await begin(plan);
    const before = await stored(id);
    const counts = [];
    for (const minutes of [5, 11, 20, 22]) {
      const now = () => before.createdAt + minutes * MINUTE;
      await keepAutomatically(serverWith({ now }), id, before);
      counts.push((await versionsOf(id)).length);
    }
    expect(counts).toEqual(expected);
  },
);

test('versions are for their owner, on a paid plan', async () => {
  const { user, id } = await begin();
  const stranger = await makeAccount('premium');
  await callAs(user)('saveVersion', { id });
  await db.doc(`users/${user.id}`).update({ plan: 'free' });

  await expect(callAs(user)('saveVersion', { id })).rejects.toThrow(
    'Plus plan',
  );
  await expect(callAs(stranger)('saveVersion', { id })).rejects.toThrow(
    "isn't in your account",
  );
  for (const caller of [user, stranger]) {
    await expect(
      callAs(caller)('restoreVersion', { id, number: 1, writer: 'a' }),
    ).rejects.toThrow('no longer available');
  }
});
