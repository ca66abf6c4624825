import { PLANS } from '../../model/plans';
import { access, member, put } from './world';

const READ = ['owner get', 'owner list'];

/** Tries everything on a record that the server wrote for an owner. */
async function accessTo(collection, plan, ownerField, kind = 'any') {
  const owner = await member(plan);
  const path = `${collection}/${owner.id}`;
  const record = { [ownerField]: owner.id, kind };
  await put(path, record);
  return access(owner, {
    get: db => db.doc(path).get(),
    list: db =>
      db
        .collection(collection)
        .where(ownerField, '==', owner.id)
        .where('kind', '==', kind)
        .get(),
    create: db => db.collection(collection).add(record),
    update: db => db.doc(path).set(record),
    delete: db => db.doc(path).delete(),
  });
}

describe.each(PLANS)('on %s', plan => {
  test.each(['aiJobs', 'exports', 'gameResults'])(
    '%s are read by their owner alone',
    async collection => {
      expect(await accessTo(collection, plan, 'userId')).toEqual(READ);
    },
  );

  test.each([
    ['conflict', READ],
    ['saved', plan === 'free' ? [] : READ],
  ])('a %s version allows %j', async (kind, expected) => {
    expect(
      await accessTo('dashboards/any/versions', plan, 'ownerId', kind),
    ).toEqual(expected);
  });
});

test.each([
  'signInCodes',
  'throttles',
  'receipts',
  'aiSlots',
  'media',
  'media/any/pieces',
])('%s are closed to everyone', async collection => {
  expect(await accessTo(collection, 'premium', 'userId')).toEqual([]);
});
