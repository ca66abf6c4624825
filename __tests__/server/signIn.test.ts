import { PASSWORD } from '../../dev/seed';
import { answer } from '../../functions/server';
import { idFor } from '../../functions/store';
import { displayNameSchema } from '../../model/credentials';
import { DEFAULT_PREFS as prefs } from '../../model/prefs';
import {
  callAs,
  db,
  freshEmail,
  lastMail,
  later,
  makeAccount,
  recordOf,
  serverWith,
} from '../stack';
import { deviceOf } from './device';

jest.mock('firebase-functions/logger');

const WRONG = 'wrong or has expired';
const guest = callAs(null);

async function codeFor(email) {
  await guest('sendCode', { email });
  return { email, code: (await lastMail(email)).code };
}

describe('a code', () => {
  test('is stored hashed, and works once even when sent twice at a time', async () => {
    const sent = await codeFor(freshEmail());
    const stored = await db.doc(`signInCodes/${idFor(sent.email)}`).get();
    expect(Object.keys(stored.data()).sort()).toEqual([
      'expiresAt',
      'hash',
      'salt',
      'tries',
    ]);
    expect(stored.get('hash').includes(sent.code.replace(' ', ''))).toBe(false);

    const results = await Promise.allSettled([
      guest('redeemCode', sent),
      guest('redeemCode', sent),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('lasts ten minutes', async () => {
    const sent = await codeFor(freshEmail());
    await expect(callAs(null, later(10))('redeemCode', sent)).rejects.toThrow(
      WRONG,
    );
    expect(await callAs(null, later(8))('redeemCode', sent)).toMatchObject({
      isNew: true,
    });
  });

  test('serves only its address, until the next one is sent', async () => {
    const first = await codeFor(freshEmail());
    const other = await codeFor(freshEmail());
    await expect(
      guest('redeemCode', { ...first, email: other.email }),
    ).rejects.toThrow(WRONG);
    await codeFor(first.email);
    await expect(guest('redeemCode', first)).rejects.toThrow(WRONG);
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries is %s', async (tries, status) => {
    const sent = await codeFor(freshEmail());
    const code = sent.code.replace(/\d/, digit => (Number(digit) + 1) % 10);
    for (let made = 0; made < tries; made++) {
      await expect(guest('redeemCode', { ...sent, code })).rejects.toThrow(
        WRONG,
      );
    }
    expect(await Promise.allSettled([guest('redeemCode', sent)])).toMatchObject(
      [{ status }],
    );
  });

  test('is sent five times an hour, with the same replies whether or not there is an account', async () => {
    for (const email of [freshEmail(), (await makeAccount()).email]) {
      for (let sent = 0; sent < 5; sent++) {
        expect(await guest('sendCode', { email })).toBeUndefined();
      }
      await expect(
        guest('sendCode', { email: email.toUpperCase() }),
      ).rejects.toThrow('Too many codes');
      expect(
        await callAs(null, later(60))('sendCode', { email }),
      ).toBeUndefined();
    }
  });

  test('is sent a hundred times an hour for one network', async () => {
    const address = 'a school';
    await db
      .doc(`throttles/${idFor(address)}`)
      .set({ used: 99, expiresAt: later(30).now() });
    const send = () =>
      answer(
        serverWith(),
        { address },
        { name: 'sendCode', input: { email: freshEmail() } },
      );
    await send();
    await expect(send()).rejects.toThrow('Too many codes');
  });

  test('that cannot be mailed is reported, and costs neither a send nor the last code', async () => {
    const mailer = { sendMail: () => Promise.reject(new Error('550')) };
    const call = callAs(null, serverWith({ parts: { mailer } }));
    const email = freshEmail();
    await callAs(null)('sendCode', { email });
    for (let tries = 0; tries < 6; tries++) {
      await expect(call('sendCode', { email })).rejects.toThrow(
        "couldn't be sent",
      );
    }
    const { code } = await lastMail(email);
    expect(await call('redeemCode', { email, code })).toHaveProperty('token');
  });
});

describe('signing in by code', () => {
  test('ends the password and sessions of an address that was never proved', async () => {
    const user = await makeAccount('free', { emailProved: false });
    const intruder = await deviceOf(user);
    const owner = await deviceOf();
    const { token, passwordRemoved } = await owner.call(
      'redeemCode',
      await codeFor(user.email),
    );
    expect(passwordRemoved).toBe(true);
    expect(await owner.auth.signInWithToken(token)).toBe(user.id);
    expect(await owner.profile.read(user.id)).toMatchObject({
      emailProved: true,
    });

    await expect(deviceOf(user)).rejects.toThrow('Wrong email or password.');
    expect(await intruder.profile.read(user.id)).toBeUndefined();
    await expect(intruder.call('deleteAccount', user)).rejects.toThrow(
      'Sign in to continue.',
    );
    expect(await intruder.auth.userId()).toBeUndefined();

    await owner.auth.setPassword('my own password');
    expect(await owner.auth.signIn(user.email, 'my own password')).toBe(
      user.id,
    );
  });

  test.each([
    ['an address that was proved', true, false],
    ['whoever proves it while signed in', false, true],
  ])('keeps the password of %s', async (_, emailProved, signedIn) => {
    const user = await makeAccount('free', { emailProved });
    const reply = await callAs(signedIn ? user : null)(
      'redeemCode',
      await codeFor(user.email),
    );
    expect(reply).toMatchObject({ passwordRemoved: false, isNew: false });
    const device = await deviceOf(user);
    expect(await device.profile.read(user.id)).toMatchObject({
      emailProved: true,
    });
  });
});

test('a new account is a free member whatever it asks for, and is made once', async () => {
  const { auth, call } = await deviceOf();
  const id = await auth.signUp(freshEmail(), PASSWORD);
  await call('openAccount', {
    displayName: 'First',
    prefs,
    plan: 'premium',
    role: 'moderator',
  });
  await call('openAccount', { displayName: 'Second', prefs });
  expect(await recordOf({ id })).toMatchObject({
    displayName: 'First',
    plan: 'free',
    role: 'member',
  });
});

test.each([
  '🎸',
  '🎸🎹',
  'é'.repeat(30),
  '🎸'.repeat(15),
  '🎸'.repeat(30),
  'a'.repeat(31),
])('the form and the rules agree on the name %s', async name => {
  const user = await makeAccount();
  const { profile } = await deviceOf(user);
  const [{ status }] = await Promise.allSettled([
    profile.rename(user.id, name),
  ]);
  expect(status === 'fulfilled').toBe(
    displayNameSchema.safeParse(name).success,
  );
});
