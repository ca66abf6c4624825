import { accounts } from '../../functions/accounts';
import { AREAS } from '../../functions/areas';
import { idFor } from '../../functions/store';
import { DEFAULT_PREFS as prefs } from '../../model/prefs';
import { auth, callAs, db, makeAccount, sell, serverWith } from '../stack';

/** The collections in which a document's path or fields name the user, and "auth" for a login. */
async function tracesOf({ id, email }) {
  const marks = new RegExp([id, idFor(email)].join('|'));
  const found = (await auth.getUsers([{ uid: id }])).users.map(() => 'auth');
  for (const collection of await db.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some(doc => marks.test(doc.id + JSON.stringify(doc.data())))) {
      found.push(collection.id);
    }
  }
  return found.sort();
}

async function customer() {
  const user = await makeAccount();
  await callAs(user)('redeemReceipt', { receipt: await sell('plus') });
  await callAs(user)('sendCode', user);
  return user;
}

const EVERYWHERE = ['auth', 'receipts', 'signInCodes', 'throttles', 'users'];

test('deletion leaves nothing of the account, and cannot reach another', async () => {
  const [user, other] = [await customer(), await customer()];
  await expect(callAs(user)('deleteAccount', other)).rejects.toThrow('Sign in');
  await expect(callAs(null)('deleteAccount', other)).rejects.toThrow('Sign in');
  await callAs(user)('deleteAccount', user);
  await callAs(user)('deleteAccount', user);
  await expect(callAs(user)('openAccount', { prefs })).rejects.toThrow(
    'Sign in',
  );

  expect(await tracesOf(user)).toEqual([]);
  expect(await tracesOf(other)).toEqual(EVERYWHERE);
});

test.each([
  ['its owner', user => callAs(user)('deleteAccount', user)],
  ['the nightly job', () => accounts.nightly(serverWith())],
])('a deletion that was cut off is finished by %s', async (_, finish) => {
  const user = await customer();
  const areas = [
    { eraseUser: () => Promise.reject(new Error('cut')) },
    ...AREAS,
  ];
  await expect(
    callAs(user, serverWith({ areas }))('deleteAccount', user),
  ).rejects.toThrow('cut');
  await expect(
    callAs(user)('redeemReceipt', { receipt: await sell('plus') }),
  ).rejects.toThrow('being deleted');
  expect(await tracesOf(user)).toEqual(['auth', 'users']);

  await finish(user);
  expect(await tracesOf(user)).toEqual([]);
});
