import { PLANS } from '../../model/plans';
import { access, allowed, allowedAmong, member, newcomer } from './world';

describe.each(PLANS)('on %s', plan => {
  test('only its owner reads and updates a user, and nobody lists or deletes one', async () => {
    const owner = await member(plan);
    const path = `users/${owner.id}`;
    expect(
      await access(owner, {
        get: db => db.doc(path).get(),
        list: db => db.collection('users').get(),
        update: db => db.doc(path).update({ displayName: 'Other' }),
        delete: db => db.doc(path).delete(),
      }),
    ).toEqual(['owner get', 'owner update']);
  });

  test('a user changes their name and preferences, and nothing beside them', async () => {
    const { id, db } = await member(plan);
    const attempt = flaw =>
      db
        .doc(`users/${id}`)
        .update({ displayName: 'Jo', 'prefs.volume': 1, ...flaw });
    const flaws = [
      ...PLANS.filter(other => other !== plan).map(other => ({ plan: other })),
      { planExpiresAt: 1 },
      { role: 'moderator' },
      { email: 'b@tonequilt.test' },
      { emailProved: true },
      { freeSlot: 'nothing' },
      { sessionsFrom: 1 },
      { purgedThrough: 1 },
      { deleting: true },
      { displayName: 'J' },
      { displayName: 'J'.repeat(31) },
      { 'prefs.volume': 1.1 },
      { 'prefs.accidentals': 'naturals' },
      { 'prefs.leftHanded': 'yes' },
      { 'prefs.theme': 'blue' },
      { 'prefs.plan': 'premium' },
    ];
    expect(await allowedAmong([...flaws, {}], attempt)).toEqual([{}]);
  });
});

test('the slot is not claimed without a new dashboard', async () => {
  const { id, db } = await member('free');
  expect(
    await allowed(db.doc(`users/${id}`).update({ freeSlot: 'nothing' })),
  ).toBe(false);
});

test('nobody makes their own record', async () => {
  const { id, db } = newcomer();
  expect(await allowed(db.doc(`users/${id}`).set({ displayName: 'Jo' }))).toBe(
    false,
  );
});
