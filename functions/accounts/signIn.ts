import { FirebaseAuthError } from 'firebase-admin/auth';
import { randomBytes, randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { accountCalls } from '../../model/calls/accounts';
import { newUser, type User } from '../../model/user';
import type { Handlers, Server } from '../area';
import { NotSignedIn } from '../caller';
import { users } from '../store';
import { spendCode } from './codes';

type Calls = Handlers<typeof accountCalls>;

export function ignoreMissingLogin(error: unknown) {
  if (
    error instanceof FirebaseAuthError &&
    error.code === 'auth/user-not-found'
  ) {
    return undefined;
  }
  throw error;
}

/** A login has no record until `openAccount` has run for it. */
const updateIfMade = ({ db }: Server, id: string, change: Partial<User>) =>
  db.runTransaction(async transaction => {
    const { exists, ref } = await transaction.get(users(db).doc(id));
    if (exists) {
      transaction.update(ref, change);
    }
  });

/** Anyone can sign up with any address. This shuts them out when its owner arrives. */
async function revokePassword(server: Server, id: string) {
  const password = randomBytes(48).toString('base64');
  await server.auth.updateUser(id, { password });
  await server.auth.revokeRefreshTokens(id);
  // Tokens tell time in whole seconds, so the owner's must be from the next one.
  const sessionsFrom = Math.floor(server.now() / 1000) + 1;
  await updateIfMade(server, id, { sessionsFrom });
  await sleep(1000);
}

export const redeemCode: Calls['redeemCode'] = async (
  context,
  { email, code },
) => {
  const { auth, caller } = context;
  await spendCode(context, email, code);
  const known = await auth.getUserByEmail(email).catch(ignoreMissingLogin);
  const { uid, emailVerified } =
    known ?? (await auth.createUser({ email, emailVerified: true }));

  const passwordRemoved = !emailVerified && (await caller.find())?.id !== uid;
  if (passwordRemoved) {
    await revokePassword(context, uid);
  }
  await auth.updateUser(uid, { emailVerified: true });
  await updateIfMade(context, uid, { email, emailProved: true });
  const token = await auth.createCustomToken(uid);
  return { token, isNew: !known, passwordRemoved };
};

export const openAccount: Calls['openAccount'] = async (context, given) => {
  const { db, auth, caller, now } = context;
  const login =
    caller.claimedId &&
    (await auth.getUser(caller.claimedId).catch(ignoreMissingLogin));
  if (!login || !login.email) {
    throw new NotSignedIn();
  }
  const fresh = newUser({
    id: login.uid,
    email: login.email,
    emailProved: login.emailVerified,
    // Others see this name, so it takes nothing from the address.
    displayName: given.displayName ?? `Player ${randomInt(1000, 10_000)}`,
    prefs: given.prefs,
    sessionsFrom: new Date(login.tokensValidAfterTime ?? 0).getTime() / 1000,
    createdAt: now(),
  });
  await db.runTransaction(async transaction => {
    const { exists, ref } = await transaction.get(users(db).doc(fresh.id));
    if (!exists) {
      transaction.create(ref, fresh);
    }
  });
  // A half-deleted account still opens, so that its owner can finish the job.
  const found = await caller.find();
  return found?.deleting ? found : caller.user();
};
