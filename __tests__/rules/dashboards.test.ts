import { deleteField, serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../model/limits';
import { PLANS } from '../../model/plans';
import { editedFields, newDashboard } from '../../model/records';
import { snapshotOf } from '../../model/snapshot';
import { titled } from '../sync/device';
import {
  access,
  allowed,
  allowedAmong,
  member,
  newcomer,
  put,
  SIGNED_IN_AT,
} from './world';

const editFrom = rev => ({
  snapshot: snapshotOf(titled(`Revision ${rev + 1}`)),
  lineage: ['a.1'],
  rev,
  editedAt: Date.now(),
});

const made = owner => ({
  ...newDashboard(owner.id, editFrom(0), 0),
  syncedAt: serverTimestamp(),
});

function create(db, owner, { claims = true, ...fields } = {}) {
  const ref = db.collection('dashboards').doc(randomUUID());
  const dashboard = { ...made(owner), ...fields };
  const batch = db.batch().set(ref, {
    ...dashboard,
    createdAt: fields.createdAt ?? dashboard.updatedAt,
  });
  return (
    claims
      ? batch.update(db.doc(`users/${owner.id}`), { freeSlot: ref.id })
      : batch
  ).commit();
}

const update = (db, path, fields = {}) =>
  db
    .doc(path)
    .set(
      { ...editedFields(editFrom(1)), syncedAt: serverTimestamp(), ...fields },
      { merge: true },
    );

/** An owner whose dashboard holds the free slot. */
async function ownerWith(plan, dashboard = {}, user = {}) {
  const id = randomUUID();
  const owner = await member(plan, { freeSlot: id, ...user });
  await put(`dashboards/${id}`, { ...made(owner), ...dashboard });
  return { ...owner, path: `dashboards/${id}` };
}

const AT_THE_LIMITS = {
  title: 'é'.repeat(LIMITS.title),
  layout: 'é'.repeat(LIMITS.layoutBytes / 2),
};

const flaws = () => [
  { ownerId: 'somebody' },
  { visibility: 'published' },
  { visibility: 'shared' },
  { shareToken: 'token' },
  { copyCount: 1 },
  { sourceDashboardId: 'other' },
  { tags: ['guitar'] },
  { deletedAt: 1 },
  { createdAt: 1 },
  { versionCount: 1 },
  { setAside: [{ editId: 'a.1' }] },
  { authorName: 'Somebody' },
  { rev: 3 },
  { title: '' },
  { title: `${AT_THE_LIMITS.title}e` },
  { layout: `${AT_THE_LIMITS.layout}e` },
  { layout: [] },
  { globalKey: 7 },
  { globalScale: 'x'.repeat(41) },
  { lineage: [] },
  { lineage: Array(101).fill('a.1') },
  { updatedAt: Date.now() + 600_000 },
  { updatedAt: Date.now() - 600_000 },
  { syncedAt: new Date(0) },
];

describe.each(PLANS)('on %s', plan => {
  test.each([
    ['private', ['owner get', 'owner list', 'owner update']],
    ['shared', ['owner get', 'owner list', 'owner update']],
    [
      'published',
      [
        'guest get',
        'guest browse',
        'stranger get',
        'stranger browse',
        'owner get',
        'owner list',
        'owner browse',
        'owner update',
      ],
    ],
  ])('a %s dashboard allows %j', async (visibility, expected) => {
    const { path, ...owner } = await ownerWith(plan, { visibility });
    const list =
      (...filter) =>
      db =>
        db
          .collection('dashboards')
          .where(...filter)
          .get();
    expect(
      await access(owner, {
        get: db => db.doc(path).get(),
        list: list('ownerId', '==', owner.id),
        browse: list('visibility', '==', visibility),
        update: db => update(db, path),
        delete: db => db.doc(path).delete(),
      }),
    ).toEqual(expected);
  });

  test('the first dashboard claims the slot, and a second needs a paid plan', async () => {
    const owner = await member(plan);
    expect(await allowed(create(owner.db, owner, { claims: false }))).toBe(
      false,
    );
    expect(
      await access(owner, {
        first: db => create(db, owner),
        reclaim: db => create(db, owner),
        second: db => create(db, owner, { claims: false }),
      }),
    ).toEqual(
      plan === 'free' ? ['owner first'] : ['owner first', 'owner second'],
    );
  });

  test('editing outside the slot needs a paid plan that has not run out', async () => {
    const { db, path, id } = await ownerWith(
      plan,
      {},
      { freeSlot: 'other', planExpiresAt: Date.now() - 1 },
    );
    expect(await allowed(update(db, path))).toBe(false);
    await put(`users/${id}`, { planExpiresAt: Date.now() + 600_000 });
    expect(await allowed(update(db, path))).toBe(plan !== 'free');
  });
});

test('a create with one flaw is refused, and without it allowed', async () => {
  const owner = await member('premium');
  const attempt = fields => create(owner.db, owner, fields);
  expect(await allowedAmong(flaws(), attempt)).toEqual([]);
  expect(await allowed(attempt(AT_THE_LIMITS))).toBe(true);
});

test('an update with one flaw is refused, and without it allowed', async () => {
  const { db, path } = await ownerWith('premium');
  const attempt = fields => update(db, path, fields);
  expect(
    await allowedAmong(
      [...flaws(), { rev: 1 }, { copyCount: deleteField() }],
      attempt,
    ),
  ).toEqual([]);
  expect(await allowed(attempt(AT_THE_LIMITS))).toBe(true);
});

test.each([
  ['a deleted dashboard', { deletedAt: 1 }, {}, ['owner get']],
  ['an account being deleted', {}, { deleting: true }, ['owner get']],
  ['an ended session', {}, { sessionsFrom: SIGNED_IN_AT + 1 }, []],
  [
    'a current session',
    {},
    { sessionsFrom: SIGNED_IN_AT },
    ['owner get', 'owner update'],
  ],
])('%s', async (_name, dashboard, user, expected) => {
  const { path, ...owner } = await ownerWith('plus', dashboard, user);
  expect(
    await access(owner, {
      get: db => db.doc(path).get(),
      update: db => update(db, path),
    }),
  ).toEqual(expected);
});

test('nothing is created before the server has made the user', async () => {
  const owner = newcomer();
  expect(
    await allowedAmong([true, false], claims =>
      create(owner.db, owner, { claims }),
    ),
  ).toEqual([]);
});
