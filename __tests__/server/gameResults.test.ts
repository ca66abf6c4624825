import { gameResult } from '../gameResult';
import { db, makeAccount } from '../stack';
import { titled } from '../sync/device';
import { shelfOf, stored, upload } from './shelves';

const arrived = async ({ id }) =>
  (await db.doc(`gameResults/${id}`).get()).exists;

test("a paid game's result after a downgrade holds nothing up, and goes once the plan is back", async () => {
  const user = await makeAccount('free');
  const shelf = await shelfOf(user);
  const [paid, free] = [gameResult({ gameId: 'name-the-fret' }), gameResult()];
  await shelf.results.add(paid);
  await shelf.results.add(free);
  const id = await upload(shelf, titled('Scales'));
  expect((await stored(id)).title).toBe('Scales');
  expect([await arrived(paid), await arrived(free)]).toEqual([false, true]);

  await db.doc(`users/${user.id}`).update({ plan: 'plus' });
  shelf.device.plan.set('plus');
  await shelf.sync();
  expect(await arrived(paid)).toBe(true);
});
