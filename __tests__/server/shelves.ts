import { db } from '../stack';
import { closeShelves, makeDevice } from '../sync/device';
import { deviceOf } from './device';

afterEach(closeShelves);

/** A device with the user's shelf open, on the emulators. */
export async function shelfOf(user, options = {}) {
  const backend = await deviceOf(user);
  const device = makeDevice({
    owner: user.id,
    plan: user.plan,
    backend,
    ...options,
  });
  return Object.assign(await device.open(), { device, backend });
}

/** Makes a dashboard and sends it. */
export async function upload(shelf, content) {
  const id = await shelf.create(content);
  await shelf.sync();
  return id;
}

export const stored = async id =>
  (await db.doc(`dashboards/${id}`).get()).data();

/** Each as "number kind title", the oldest first. */
export async function versionsOf(id) {
  const { docs } = await db
    .collection(`dashboards/${id}/versions`)
    .orderBy('number')
    .get();
  return docs.map(doc =>
    ['number', 'kind', 'snapshot.title'].map(name => doc.get(name)).join(' '),
  );
}
