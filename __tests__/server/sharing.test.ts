import { randomUUID } from 'node:crypto';
import { writeLayout } from '../../model/layout';
import {
  freshWord,
  makeDashboard,
  makePublished,
  makeShared,
} from '../community';
import { callAs, db, makeAccount } from '../stack';
import { shelfOf, stored } from './shelves';

const guest = callAs(null);
let owner, teacher, pupil;

beforeEach(async () => {
  owner = await makeAccount('plus');
  teacher = callAs(owner);
  pupil = callAs(await makeAccount());
});

const listed = async id =>
  (await db.collection('listings').where('id', '==', id).get()).docs.map(doc =>
    doc.data(),
  );

describe('a link', () => {
  test('has 128 bits, needs an account and shows the latest edits', async () => {
    const { id, token } = await makeShared(owner);
    expect(token).toMatch(/^[\da-f]{32}$/);
    expect(await teacher('share', { id })).toMatchObject({ token });
    await expect(guest('viewDashboard', { token })).rejects.toThrow('Sign in');
    expect(await pupil('viewDashboard', { id })).toBeNull();

    await pupil('viewDashboard', { token: `${token.toUpperCase()}.` });
    await db.doc(`dashboards/${id}`).update({ title: 'Week two' });
    expect(await pupil('listLessons')).toMatchObject([
      { token, title: 'Week two' },
    ]);
    await pupil('forgetLesson', { token });
    expect(await pupil('listLessons')).toEqual([]);
  });

  test.each(['', '..', 'a/b', '__x__', 'f'.repeat(32), 'f'.repeat(5000)])(
    'that is mistyped opens nothing (%#)',
    async text => {
      expect(await pupil('viewDashboard', { token: text })).toBeNull();
      expect(await pupil('viewDashboard', { id: text })).toBeNull();
    },
  );

  test('outlasts publishing and unpublishing, and not revoking', async () => {
    const { id, token } = await makeShared(owner);
    const steps = [];
    for (const step of 'publish unpublish publish revokeLink unpublish share'.split(
      ' ',
    )) {
      await teacher(step, { id, tags: [] });
      const opens = await pupil('viewDashboard', { token });
      steps.push(
        `${(await stored(id)).visibility} ${opens ? 'opens' : 'dead'}`,
      );
    }
    expect(steps).toEqual([
      'published opens',
      'shared opens',
      'published opens',
      'published dead',
      'private dead',
      'shared dead',
    ]);
    expect(await pupil('listLessons')).toEqual([]);
  });
});

test('deleting ends the link and the listing for good, and copies stay', async () => {
  const { id, token } = await makeShared(owner);
  const copyId = randomUUID();
  await teacher('publish', { id, tags: [] });
  await pupil('copyDashboard', { source: { token }, copyId });
  const shelf = await shelfOf(owner);
  await shelf.sync();
  await shelf.remove(id);
  await shelf.sync();
  expect(await listed(id)).toEqual([]);
  expect(await pupil('viewDashboard', { token })).toBeNull();
  expect(await stored(copyId)).toMatchObject({ deletedAt: null });
  await expect(teacher('share', { id })).rejects.toThrow("isn't in your");

  await shelf.restore(id);
  await shelf.sync();
  await teacher('publish', { id, tags: [] });
  expect(await pupil('viewDashboard', { token })).toBeNull();
});

test('nothing that others can read holds an email or a token', async () => {
  const { id, token } = await makeShared(owner);
  await teacher('publish', { id, tags: ['guitar'] });
  const readable = JSON.stringify([
    await stored(id),
    await listed(id),
    await guest('viewDashboard', { id }),
    await pupil('viewDashboard', { id }),
    await pupil('listLessons'),
  ]);
  expect(readable).toContain(owner.displayName);
  expect(readable).not.toMatch(new RegExp(`@|${token}`));
});

test('only the owner reads or changes who can reach a dashboard', async () => {
  const id = await makePublished(owner);
  const stranger = callAs(await makeAccount('premium'));
  for (const name of 'readAccess share revokeLink publish unpublish'.split(
    ' ',
  )) {
    const input = { id, tags: [] };
    await expect(stranger(name, input)).rejects.toThrow("isn't in your");
    await expect(guest(name, input)).rejects.toThrow('Sign in');
  }
});

test('the Free plan can withdraw, but not share or publish', async () => {
  const { id } = await makeShared(owner);
  await teacher('publish', { id, tags: [] });
  await db.doc(`users/${owner.id}`).update({ plan: 'free' });
  expect(await guest('viewDashboard', { id })).toMatchObject({ id });
  await teacher('unpublish', { id });
  await teacher('revokeLink', { id });
  for (const name of ['share', 'publish']) {
    await expect(teacher(name, { id, tags: [] })).rejects.toThrow('Plus plan');
  }
  expect(await stored(id)).toMatchObject({ visibility: 'private', rev: 1 });
});

test.each([
  [{ layout: writeLayout([]) }, 'widget'],
  [{ title: 'Untitled dashboard' }, 'title'],
  [{ layout: '{' }, 'damaged'],
])('publishing %j is refused', (fields, reason) =>
  expect(makePublished(owner, 'Lesson', [], fields)).rejects.toThrow(reason),
);

describe('copying', () => {
  const counts = async id =>
    [await stored(id), ...(await listed(id))].map(one => one.copyCount);

  test('counts once for a double tap and a retry, and not at the free limit', async () => {
    const id = await makePublished(owner, 'Lesson', ['guitar']);
    const order = { source: { id }, copyId: randomUUID() };
    await Promise.all([1, 2].map(() => pupil('copyDashboard', order)));
    await pupil('copyDashboard', order);
    await expect(
      pupil('copyDashboard', { ...order, copyId: randomUUID() }),
    ).rejects.toThrow('room for one');

    expect(await counts(id)).toEqual([1, 1, 1]);
    expect(await stored(order.copyId)).toMatchObject({
      layout: (await stored(id)).layout,
      visibility: 'private',
      sourceDashboardId: id,
      copyCount: 0,
      tags: [],
    });
  });

  test('by 20 people at once adds exactly 20', async () => {
    const id = await makePublished(owner, 'Lesson', [], { copyCount: 3 });
    const people = await Promise.all(
      Array.from({ length: 20 }, () => makeAccount()),
    );
    await Promise.all(
      people.map(one =>
        callAs(one)('copyDashboard', { source: { id }, copyId: randomUUID() }),
      ),
    );
    expect(await counts(id)).toEqual([23, 23, 23]);
  });

  test('needs the link of a shared dashboard, and not just its id', async () => {
    const { id } = await makeShared(owner);
    for (const source of [{ id }, { id: await makeDashboard(owner) }]) {
      await expect(
        pupil('copyDashboard', { source, copyId: randomUUID() }),
      ).rejects.toThrow('no longer available');
    }
  });
});

test.each(['author', 'reader'])(
  "deleting the %s's account leaves no record of them",
  async who => {
    const reader = await makeAccount();
    const { id, token } = await makeShared(owner, freshWord());
    await teacher('publish', { id, tags: [] });
    const read = callAs(reader);
    await read('viewDashboard', { token });
    await read('hideAuthor', { id });
    await read('report', {
      source: { id },
      reason: 'Something else',
      note: '',
    });

    const leaver = who === 'author' ? owner : reader;
    const mark = new RegExp(who === 'author' ? `${id}|${owner.id}` : reader.id);
    const traces = async () => {
      const names = ['access', 'listings', 'hiddenAuthors', 'reports'];
      const all = await Promise.all(
        names.map(name => db.collection(name).get()),
      );
      return all
        .flatMap(({ docs }) => docs)
        .filter(doc => mark.test(doc.id + JSON.stringify(doc.data()))).length;
    };
    expect(await traces()).toBe(who === 'author' ? 5 : 2);
    await callAs(leaver)('deleteAccount', leaver);
    expect(await traces()).toBe(0);
  },
);
