import {
  eraseDashboards,
  purgeDeleted,
} from '../../functions/dashboards/purge';
import { stamped } from '../../functions/dashboards/store';
import { runNightly } from '../../functions/server';
import { DELETED_MS } from '../../model/records';
import { db, makeAccount, serverWith } from '../stack';
import { rename, summaryOf, titled, titlesOn } from '../sync/device';
import { shelfOf, stored, upload, versionsOf } from './shelves';

async function begin() {
  const user = await makeAccount('plus');
  const shelf = await shelfOf(user);
  const id = await upload(shelf, titled('Lesson'));
  await shelf.history.save(id);
  return { user, shelf, id };
}

async function remove(shelf, id) {
  await shelf.remove(id);
  await shelf.sync();
}

test('a deleted dashboard is private, and so it is when it comes back', async () => {
  const { shelf, id } = await begin();
  await db.doc(`dashboards/${id}`).update({ visibility: 'published' });
  await remove(shelf, id);
  expect(await stored(id)).toMatchObject({
    visibility: 'private',
    deletedAt: expect.any(Number),
    rev: 1,
  });

  await shelf.restore(id);
  await shelf.sync();
  expect(await stored(id)).toMatchObject({
    visibility: 'private',
    deletedAt: null,
    rev: 1,
  });
});

test('the nightly job purges after 30 days, with versions and files, and devices follow', async () => {
  const { shelf, id } = await begin();
  const deletedAt = Date.now() - DELETED_MS;
  const dashboardPurged = jest.fn();
  const server = serverWith();
  server.areas = [...server.areas, { dashboardPurged }];
  async function nightAfter(age) {
    await runNightly({ ...server, now: () => deletedAt + age });
    await shelf.sync();
    return [
      await stored(id),
      ...(await versionsOf(id)),
      summaryOf(shelf, id),
    ].filter(Boolean);
  }
  await remove(shelf, id);
  await db.doc(`dashboards/${id}`).update(stamped({ deletedAt }));

  expect(await nightAfter(DELETED_MS - 1)).toHaveLength(3);
  expect(await nightAfter(DELETED_MS)).toEqual([]);
  expect(dashboardPurged.mock.calls.map(call => call[1])).toContain(id);
});

test('a device that missed both deletion and purge drops its copy, unless it has edited it', async () => {
  const { user, shelf, id } = await begin();
  const edited = await upload(shelf, titled('Other'));
  const away = await shelfOf(user);
  away.device.online.set(false);
  await remove(shelf, id);
  await remove(shelf, edited);
  await purgeDeleted(serverWith({ now: () => Date.now() + DELETED_MS }));

  await rename(away, edited, 'Worked on');
  away.device.online.set(true);
  await away.sync();
  await shelf.sync();
  for (const one of [away, shelf]) {
    expect(one.summaries.get()).toHaveLength(1);
    expect(titlesOn(one)).toEqual(['Worked on']);
  }
});

test("erasing an account's dashboards can be cut off and run again", async () => {
  const { user, id } = await begin();
  const failing = {
    dashboardPurged: () => Promise.reject(new Error('Cut off')),
  };
  await expect(
    eraseDashboards(serverWith({ areas: [failing] }), user),
  ).rejects.toThrow('Cut off');
  expect(await stored(id)).toBeDefined();

  await eraseDashboards(serverWith(), user);
  expect([await stored(id), await versionsOf(id)]).toEqual([undefined, []]);
});
