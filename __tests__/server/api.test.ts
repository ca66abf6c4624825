import { Refusal } from '../../model/Refusal';
import { callAs, makeAccount, serverWith } from '../stack';
import { callerOf } from '../../functions/caller';
import { runNightly } from '../../functions/server';
import { deviceOf } from './device';

test('a guest can ask what the server offers', async () => {
  const { call } = await deviceOf();
  expect(await call('status', undefined)).toMatchObject({ purchases: true });
});

test("a refusal reaches the app in the server's words", async () => {
  const { call } = await deviceOf();
  const refusal = await call('redeemReceipt', { receipt: 'x' }).catch(
    error => error,
  );
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal.message).toBe('Sign in to continue.');
});

test.each([
  ['constructor', {}],
  ['noSuchCall', {}],
  ['sendCode', { email: 7 }],
  ['sendCode', null],
])('%s with %j is refused unread', (name, input) =>
  expect(callAs(null)(name, input)).rejects.toThrow("couldn't read that"),
);

test('a feature needs its plan', async () => {
  const { id } = await makeAccount('plus');
  const caller = callerOf(serverWith(), { token: { uid: id, auth_time: 1 } });
  expect(await caller.userWith('share')).toMatchObject({ id });
  await expect(caller.userWith('ai')).rejects.toThrow('needs the Premium plan');
});

test("one area's nightly failure stops no other, and is reported", async () => {
  const nightly = jest.fn();
  const areas = [
    { nightly: () => Promise.reject(new Error('down')) },
    { nightly },
  ];
  await expect(runNightly(serverWith({ areas }))).rejects.toThrow('down');
  expect(nightly).toHaveBeenCalled();
});
