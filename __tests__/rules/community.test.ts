import { access, member, put } from './world';

async function accessTo(collection, fields = {}) {
  const owner = await member('premium', { role: 'moderator' });
  const name = collection.replace('*', owner.id);
  const path = `${name}/${owner.id}`;
  const record = { userId: owner.id, ownerId: owner.id, ...fields };
  const [field] = [...Object.keys(fields), 'userId'];
  await put(path, record);
  return access(owner, {
    get: db => db.doc(path).get(),
    list: db => db.collection(name).where(field, '==', record[field]).get(),
    create: db => db.collection(name).add(record),
    update: db => db.doc(path).update({ copyCount: 99 }),
    delete: db => db.doc(path).delete(),
  });
}

test('listings are read by all, and written by nobody', async () => {
  expect(await accessTo('listings')).toEqual(
    ['guest', 'stranger', 'owner'].flatMap(who => [
      `${who} get`,
      `${who} list`,
    ]),
  );
});

test('only the one who hid an author can tell', async () => {
  expect(await accessTo('hiddenAuthors')).toEqual(['owner get', 'owner list']);
});

test('shared dashboards cannot be listed, or read by their id', async () => {
  expect(await accessTo('dashboards', { visibility: 'shared' })).toEqual([
    'owner get',
  ]);
});

test.each(['access', 'reports', 'takedowns', 'users/*/lessons'])(
  '%s is closed to everyone',
  async collection => expect(await accessTo(collection)).toEqual([]),
);
