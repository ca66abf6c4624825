import { setTimeout as wait } from 'node:timers/promises';
import { db, makeAccount } from '../stack';
import { playSchedule } from '../sync/schedule';
import { deviceOf } from './device';

/** The real rules and functions, with every wait cut short. */
async function emulatedWorld() {
  const user = await makeAccount('plus');
  const world = {
    owner: user.id,
    plan: user.plan,
    backends: await Promise.all([user, user, user].map(deviceOf)),
    setPlan: plan =>
      db.doc(`users/${user.id}`).update({ plan: (world.plan = plan) }),
    async dashboards() {
      const { docs } = await db
        .collection('dashboards')
        .where('ownerId', '==', user.id)
        .get();
      return Promise.all(
        docs.map(async doc => {
          const versions = await doc.ref.collection('versions').get();
          return {
            ...doc.data(),
            id: doc.id,
            versions: versions.docs.map(one => one.data()),
          };
        }),
      );
    },
    travel: ms => wait(ms / 60),
    pass: ms => wait(Math.min(ms, 100)),
    finish: work => work,
  };
  return world;
}

test.each([1, 2, 4])('schedule %i holds on the emulators', async seed => {
  expect(await playSchedule(seed, await emulatedWorld(), 60)).not.toEqual([]);
});
