import { users } from '../functions/store';
import { PLAN_NAMES, PLANS } from '../model/plans';
import { newUser, type User } from '../model/user';
import type { Admin } from './admin';

export const PASSWORD = 'tonequilt-dev';

export const emailOf = (id: string) => `${id}@tonequilt.test`;

export const LOGINS = PLANS.map(plan => ({
  id: plan,
  plan,
  displayName: `${PLAN_NAMES[plan]} tester`,
}));

/** Makes a login and its record. The address counts as proved unless `given` says otherwise. */
export async function addAccount(
  { auth, db }: Admin,
  given: Pick<User, 'id' | 'displayName'> & Partial<User>,
) {
  const user = newUser({
    email: emailOf(given.id),
    emailProved: true,
    createdAt: Date.now(),
    ...given,
  });
  await auth.createUser({
    uid: user.id,
    email: user.email,
    emailVerified: user.emailProved,
    password: PASSWORD,
  });
  await users(db).doc(user.id).set(user);
  return user;
}

/** Adds the test logins that are missing, and leaves the others as they are. */
export async function seed(admin: Admin) {
  const known = await admin.auth.getUsers(
    LOGINS.map(({ id }) => ({ email: emailOf(id) })),
  );
  const missing = LOGINS.filter(
    ({ id }) => !known.users.some(({ email }) => email === emailOf(id)),
  );
  await Promise.all(missing.map(login => addAccount(admin, login)));
}
