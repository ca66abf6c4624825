// The rules, in a project of their own. Each test makes its own users, so nothing is cleared.
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { TEST_PORTS } from '../../dev/ports';
import { HOST } from '../../dev/project';
import { newUser } from '../../model/user';

export const SIGNED_IN_AT = 1000;

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: HOST,
      port: TEST_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Writes as the server does. */
export const put = (path, fields) =>
  environment.withSecurityRulesDisabled(server =>
    server.firestore().doc(path).set(fields, { merge: true }),
  );

export const guest = () => ({
  db: environment.unauthenticatedContext().firestore(),
});

/** Signed in, but without the record that the server makes. */
export function newcomer() {
  const id = randomUUID();
  return {
    id,
    db: environment
      .authenticatedContext(id, { auth_time: SIGNED_IN_AT })
      .firestore(),
  };
}

export async function member(plan, fields = {}) {
  const { id, db } = newcomer();
  await put(
    `users/${id}`,
    newUser({
      id,
      email: 'a@tonequilt.test',
      displayName: 'Tester',
      createdAt: 0,
      plan,
      ...fields,
    }),
  );
  return { id, db };
}

/** Whether the rules let a request through. */
export const allowed = request =>
  request.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** Tries each case in turn, and gives those that got through. */
export async function allowedAmong(cases, attempt) {
  const passed = [];
  for (const one of cases) {
    if (await allowed(attempt(one))) {
      passed.push(one);
    }
  }
  return passed;
}

/** Who among a guest, a stranger and the owner gets each request through: `['owner get']`. */
export async function access(owner, requests) {
  const people = { guest: guest(), stranger: await member('premium'), owner };
  const cases = Object.keys(people).flatMap(who =>
    Object.keys(requests).map(what => `${who} ${what}`),
  );
  return allowedAmong(cases, name => {
    const [who, what] = name.split(' ');
    return requests[what](people[who].db);
  });
}
