import '../esModules';
import { randomUUID } from 'node:crypto';
import { postJson } from '../../dev/postJson';
import { createDashboard } from '../../functions/dashboards/create';
import { purgeDeleted } from '../../functions/dashboards/purge';
import { exporting } from '../../functions/exports';
import { idFor } from '../../functions/store';
import { snapshotOf } from '../../model/snapshot';
import { HANDOUT, lesson, pagesOf, SCREENSHOT } from '../exports';
import { callAs, db, later, makeAccount, serverWith, standIns } from '../stack';
import { deviceOf } from './device';

jest.mock('firebase-functions/logger');

const content = lesson([{ type: 'keySignature' }]);

async function teacher(plan = 'plus') {
  const user = await makeAccount(plan);
  const id = randomUUID();
  await createDashboard(serverWith(), { ownerId: user.id, id, content });
  const order = { id, snapshot: snapshotOf(content), options: HANDOUT };
  const own = db.collection('exports').where('userId', '==', user.id);
  return {
    user,
    id,
    order,
    send: (changes = {}, server?) =>
      callAs(user, server)('exportDashboard', { ...order, ...changes }),
    records: async () => (await own.get()).docs.map(doc => doc.data()),
  };
}

const textAt = async ({ url }) =>
  (await pagesOf(await (await fetch(url)).arrayBuffer())).join(' ');

test('the function prints what the app sends, saved or not, and records it', async () => {
  const { user, id, order, records } = await teacher();
  const { call } = await deviceOf(user);
  const snapshot = { ...order.snapshot, title: '調号 🎸', globalKey: 'F' };
  const file = await call('exportDashboard', { ...order, snapshot });
  expect(await textAt(file)).toMatch(/^調号 □.*1 flat: B♭/);
  expect(file.missing).toEqual(['🎸']);
  expect(await records()).toEqual([
    {
      id: expect.any(String),
      userId: user.id,
      dashboardId: id,
      kind: 'pdf',
      fileKey: expect.stringMatching(/\.pdf$/),
      createdAt: expect.any(Number),
    },
  ]);
  const image = await call('exportDashboard', {
    ...order,
    options: SCREENSHOT,
  });
  expect((await fetch(image.url)).headers.get('content-type')).toBe(
    'image/png',
  );
});

test('only the owner exports, and only on a paid plan', async () => {
  const [free, paid] = [await teacher('free'), await teacher()];
  await expect(callAs(null)('exportDashboard', paid.order)).rejects.toThrow(
    'Sign in',
  );
  await expect(free.send()).rejects.toThrow('needs the Plus plan');
  await expect(paid.send({ id: free.id })).rejects.toThrow(
    "isn't in your account",
  );
  await expect(
    paid.send({ snapshot: { ...paid.order.snapshot, layout: '{' } }),
  ).rejects.toThrow('damaged');
  await db.doc(`dashboards/${paid.id}`).update({ deletedAt: Date.now() });
  await expect(paid.send()).rejects.toThrow("isn't in your account");
  expect([...(await free.records()), ...(await paid.records())]).toEqual([]);
});

test('a lesson gets its QR code once it is shared, unless the teacher declines', async () => {
  const { user, id, send } = await teacher();
  expect(await textAt(await send())).not.toContain('Scan');
  await callAs(user)('share', { id });
  expect(await textAt(await send())).toContain('Scan');
  expect(
    await textAt(await send({ options: { ...HANDOUT, withLink: false } })),
  ).not.toContain('Scan');
});

test('the 121st export of an hour waits', async () => {
  const { user, send } = await teacher();
  await send();
  await db.doc(`throttles/${idFor(`export ${user.id}`)}`).update({ used: 119 });
  await send();
  await expect(send()).rejects.toThrow(
    /120 times an hour. Try again in \d+ min/,
  );
  await expect((await teacher()).send()).resolves.toHaveProperty('url');
  await expect(send({}, later(61))).resolves.toHaveProperty('url');
});

test('a store that stops in mid-export is explained, and leaves no file for good', async () => {
  const { user, send, records } = await teacher();
  const setDown = down =>
    postJson(`${standIns}/media/outage`, { prefix: user.id, down });
  const { media } = serverWith().parts;
  const put = (key, bytes) => media.put(key, bytes).then(() => setDown(true));
  const stopping = serverWith({ parts: { media: { ...media, put } } });
  await expect(send({}, stopping)).rejects.toThrow("couldn't be stored");
  await expect(exporting.nightly(later(61))).rejects.toThrow();
  const [{ fileKey }] = await records();

  await setDown(false);
  expect(await textAt(await send())).toContain('4 sharps');
  const stranded = await media.getUrl(fileKey);
  await exporting.nightly(later(61));
  expect((await fetch(stranded)).status).toBe(404);
});

test.each([
  ['expiry', () => exporting.nightly(later(61))],
  [
    'the purge',
    async ({ id }) => {
      await db.doc(`dashboards/${id}`).update({ deletedAt: 1 });
      await purgeDeleted(serverWith());
    },
  ],
  [
    'account deletion',
    ({ user }) => callAs(user)('deleteAccount', { id: user.id }),
  ],
])('%s removes the file and its record', async (_, remove) => {
  const owner = await teacher();
  const { url } = await owner.send();
  await exporting.nightly(serverWith());
  expect((await fetch(url)).status).toBe(200);
  await remove(owner);
  expect((await fetch(url)).status).toBe(404);
  expect(await owner.records()).toEqual([]);
});
