import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE } from '../../model/credentials';
import { Refusal } from '../../model/Refusal';
import type { Context, Server } from '../area';
import { collectionOf, deleteAll, idFor } from '../store';
import { clearThrottle, refundThrottle, throttle } from '../throttle';
import { mailCode } from './mail';

/** A whole class may sign in from one network. */
const SENDS_PER_HOUR = { email: 5, network: 100 };

const TOO_MANY = 'Too many codes were asked for.';
const WRONG =
  'That code is wrong or has expired. Check it, or ask for a new one.';

const codes = collectionOf<{
  salt: string;
  hash: Buffer;
  tries: number;
  expiresAt: number;
}>('signInCodes');

const hashOf = (code: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);

/** Never looks for an account, so neither its reply nor its timing tells of one. */
export async function sendCode(
  context: Context,
  { email, reset }: { email: string; reset?: boolean },
) {
  const { db, now, parts, caller } = context;
  if (caller.address) {
    await throttle(context, caller.address, SENDS_PER_HOUR.network, TOO_MANY);
  }
  await throttle(context, email, SENDS_PER_HOUR.email, TOO_MANY);

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const salt = randomUUID();
  const hash = await hashOf(code, salt);
  const expiresAt = now() + CODE.minutes * 60_000;
  // A mail that fails costs neither the last code nor one of the hour's sends.
  await mailCode(parts, email, code, reset).catch(async error => {
    await refundThrottle(context, email);
    throw error;
  });
  await codes(db).doc(idFor(email)).set({ salt, hash, tries: 0, expiresAt });
}

/** Uses up the address's code, or one of its tries. */
export async function spendCode(
  { db, now }: Server,
  email: string,
  code: string,
) {
  const ref = codes(db).doc(idFor(email));
  const accepted = await db.runTransaction(async transaction => {
    const sent = (await transaction.get(ref)).data();
    if (!sent || sent.expiresAt <= now() || sent.tries >= CODE.tries) {
      return false;
    }
    const matches = timingSafeEqual(await hashOf(code, sent.salt), sent.hash);
    if (matches) {
      transaction.delete(ref);
    } else {
      transaction.update(ref, { tries: sent.tries + 1 });
    }
    return matches;
  });
  if (!accepted) {
    throw new Refusal(WRONG);
  }
}

export const forgetCodes = (server: Server, email: string) =>
  Promise.all([
    codes(server.db).doc(idFor(email)).delete(),
    clearThrottle(server, email),
  ]);

export const sweepCodes = ({ db, now }: Server) =>
  deleteAll(codes(db).where('expiresAt', '<=', now()));
