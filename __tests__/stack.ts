// What server and browser tests share. Each test makes its own accounts, and nothing is ever cleared.
import { randomUUID } from 'node:crypto';
import { adminOf } from '../dev/admin';
import { serverParts } from '../dev/functions/parts';
import { TEST_PORTS } from '../dev/ports';
import { postJson } from '../dev/postJson';
import { urlOf } from '../dev/project';
import { addAccount, emailOf } from '../dev/seed';
import { answer, createServer } from '../functions/server';
import { asJson } from '../model/calls/contract';

const admin = adminOf(TEST_PORTS);

export const { db, auth } = admin;

export const standIns = urlOf(TEST_PORTS.standIns);

export const freshEmail = () => emailOf(randomUUID());

/** A new account. `fields` are those of its record. */
export const makeAccount = (plan = 'free', fields = {}) =>
  addAccount(admin, {
    id: randomUUID(),
    displayName: 'Tester',
    plan,
    ...fields,
  });

export const recordOf = async ({ id }) =>
  (await db.doc(`users/${id}`).get()).data();

/** The real server in this process. Change its clock or parts with `{ now, parts: { mailer } }`. */
export const serverWith = ({ parts = {}, ...rest } = {}) => ({
  ...createServer(admin.app, { ...serverParts(TEST_PORTS), ...parts }),
  ...rest,
});

/** The server with its clock moved on. */
export const later = minutes =>
  serverWith({ now: () => Date.now() + minutes * 60_000 });

/** Calls handlers in this process, as a user or as a guest (null): `callAs(user)('status')`. */
export const callAs =
  (user, server = serverWith()) =>
  (name, input?): Promise<any> => {
    const token = user
      ? { uid: user.id, auth_time: Math.floor(Date.now() / 1000) }
      : undefined;
    return answer(server, { token }, asJson({ name, input }));
  };

/** The newest mail to an address, with its code and link. */
export async function lastMail(email) {
  const [mail] = await (await fetch(`${standIns}/mail/${email}`)).json();
  return (
    mail && {
      ...mail,
      code: mail.text.match(/\d{4} \d{4}/)?.[0],
      link: mail.text.match(/http\S+/)?.[0],
    }
  );
}

/** A receipt from the stand-in store. `terms` may give `expiresAt`, and a `receipt` to renew. */
export const sell = (plan, terms = {}) =>
  postJson(`${standIns}/store/sell`, { plan, ...terms });
