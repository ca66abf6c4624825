import { randomUUID } from 'node:crypto';
import { createDashboard } from '../../functions/dashboards/create';
import { stamped } from '../../functions/dashboards/store';
import { NO_ROOM, READ_ONLY } from '../../model/slot';
import { snapshotOf } from '../../model/snapshot';
import { callAs, db, makeAccount, recordOf, serverWith } from '../stack';
import { rename, summaryOf, titled, titlesOn } from '../sync/device';
import { shelfOf, stored, upload, versionsOf } from './shelves';

const YEAR = 365 * 86_400_000;

const ownedBy = async ({ id }) =>
  (await db.collection('dashboards').where('ownerId', '==', id).get()).docs;

/** The dashboards that one sync reads. */
async function readBy(shelf) {
  const changes = jest.spyOn(shelf.backend.records, 'changes').mockClear();
  await shelf.sync();
  const pages = await Promise.all(
    changes.mock.results.map(({ value }) => value),
  );
  return pages.flatMap(({ found }) => found.map(({ id }) => id));
}

test('a device alone writes without a function, and another reads only what changed', async () => {
  const user = await makeAccount('plus');
  const [one, other] = await Promise.all([shelfOf(user), shelfOf(user)]);
  const call = jest.spyOn(one.backend, 'call');
  await upload(one, titled('Scales'));
  const id = await upload(one, titled('Chords'));
  expect(await readBy(other)).toHaveLength(2);

  await rename(one, id, 'Triads');
  await one.sync();
  expect(await readBy(other)).toEqual([id]);
  expect(titlesOn(other)).toEqual(['Scales', 'Triads']);
  expect([await readBy(one), await readBy(other)]).toEqual([[], []]);
  expect(call).not.toHaveBeenCalled();
});

test('a pull reads every page, and a write that shows up late', async () => {
  const user = await makeAccount('plus');
  const shelf = await shelfOf(user);
  const first = await stored(await upload(shelf, titled('First')));
  const batch = db.batch();
  for (let count = 0; count < 120; count++) {
    batch.set(db.doc(`dashboards/${randomUUID()}`), stamped(first));
  }
  await batch.commit();
  await shelf.sync();
  expect(titlesOn(shelf)).toHaveLength(121);

  const syncedAt = new Date(first.syncedAt.toMillis() + 1);
  await db.doc(`dashboards/${user.id}`).set({ ...first, syncedAt });
  expect(await readBy(shelf)).toEqual([user.id]);
});

test('the later edit wins whatever the clocks say, and a free user gets the other back', async () => {
  const user = await makeAccount('free');
  let waited = 0;
  const fast = await shelfOf(user, { now: () => Date.now() + YEAR + waited });
  const id = await upload(fast, titled('Start'));
  const slow = await shelfOf(user, { now: () => Date.now() - YEAR });

  fast.device.online.set(false);
  await rename(fast, id, 'Earlier');
  waited = 600_000;
  await rename(slow, id, 'Later');
  await slow.sync();
  fast.device.online.set(true);
  await fast.sync();
  await slow.sync();

  for (const shelf of [fast, slow]) {
    expect(titlesOn(shelf)).toEqual(['Later']);
    expect(shelf.device.told()).toEqual([
      expect.stringContaining('two places'),
    ]);
  }
  const [loser] = await fast.history.list(id);
  await fast.history.restore(id, loser.number);
  expect(titlesOn(fast)).toEqual(['Earlier']);
  const readable = await fast.history.list(id);
  expect(readable.map(({ snapshot }) => snapshot.title)).toEqual([
    'Later',
    'Earlier',
  ]);
});

test('six simultaneous creates by a free user give one dashboard, and lose none', async () => {
  const user = await makeAccount('free');
  const shelves = await Promise.all(
    Array.from({ length: 6 }, () => shelfOf(user)),
  );
  const ids = await Promise.all(
    shelves.map((shelf, at) => shelf.create(titled(`Number ${at}`))),
  );
  // A transaction that gives way to the others is tried again, as the app would.
  await Promise.all(shelves.map(shelf => shelf.sync().catch(shelf.sync)));

  const owned = await ownedBy(user);
  expect(owned).toHaveLength(1);
  expect((await recordOf(user)).freeSlot).toBe(owned[0].id);
  expect(shelves.map((shelf, at) => summaryOf(shelf, ids[at]).locked)).toEqual(
    ids.map(id => (id === owned[0].id ? undefined : READ_ONLY)),
  );
});

test('after a downgrade only the oldest can be edited, and a late edit becomes a version', async () => {
  const user = await makeAccount('plus');
  const shelf = await shelfOf(user);
  const oldest = await upload(shelf, titled('Oldest'));
  const second = await upload(shelf, titled('Second'));
  await db.doc(`users/${user.id}`).update({ planExpiresAt: Date.now() - 1 });

  await rename(shelf, second, 'Too late');
  await rename(shelf, oldest, 'Still mine');
  await shelf.sync();
  expect(titlesOn(shelf)).toEqual(['Second', 'Still mine']);
  expect(await versionsOf(second)).toEqual(['1 conflict Too late']);
  expect(shelf.device.told()).toEqual([expect.stringContaining('Free plan')]);

  shelf.device.plan.set('free');
  await shelf.remove(oldest);
  await rename(shelf, second, 'Mine now');
  await shelf.sync();
  expect((await stored(second)).title).toBe('Mine now');
  expect((await recordOf(user)).freeSlot).toBe(second);
});

test('nobody settles a dashboard for somebody else', async () => {
  const [owner, stranger] = await Promise.all([
    makeAccount('plus'),
    makeAccount('plus'),
  ]);
  const id = randomUUID();
  const step = {
    snapshot: snapshotOf(titled('Mine')),
    lineage: ['a.1'],
    rev: 0,
    editedAt: 0,
  };
  const submit = (caller, { id: ownerId }) =>
    callAs(caller)('settle', { ownerId, id, step, sentAt: 0 });

  await expect(submit(stranger, owner)).rejects.toThrow(
    "isn't in your account",
  );
  await expect(submit(owner, owner)).resolves.toMatchObject({
    title: 'Mine',
    rev: 1,
  });
  await expect(submit(stranger, stranger)).rejects.toThrow(
    "isn't in your account",
  );
  await expect(submit(null, owner)).rejects.toThrow('Sign in');
});

test('the server makes a dashboard once, and only within the plan', async () => {
  const user = await makeAccount('free');
  const alongside = jest.fn();
  const order = id =>
    createDashboard(
      serverWith(),
      { ownerId: user.id, id, content: titled('Copy') },
      alongside,
    );
  const ids = [randomUUID(), randomUUID()];
  const outcomes = await Promise.allSettled(ids.map(order));
  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    NO_ROOM,
  ]);

  const [made] = await ownedBy(user);
  expect(alongside).toHaveBeenCalled();
  alongside.mockClear();
  await order(made.id);
  expect(alongside).not.toHaveBeenCalled();
  expect(titlesOn(await shelfOf(user))).toEqual(['Copy']);
});

test("a damaged record stays as it is until the user asks for the account's copy", async () => {
  const user = await makeAccount('plus');
  const shelf = await shelfOf(user);
  const id = await upload(shelf, titled('Whole'));
  const key = `shelf/${user.id}/dashboard/${id}`;
  shelf.device.disk.set(key, '{');
  await db.doc(`dashboards/${id}`).update(stamped({ copyCount: 1 }));
  await shelf.sync();
  expect(shelf.device.disk.get(key)).toBe('{');

  await shelf.mend(id);
  expect(await shelf.read(id)).toEqual(titled('Whole'));
});
