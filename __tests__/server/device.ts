import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { connectEmulators } from '../../dev/connectEmulators';
import { TEST_PORTS } from '../../dev/ports';
import { PASSWORD } from '../../dev/seed';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** The app's own `Backend`, through the rules and the Functions emulator, as a user or a guest. */
export async function deviceOf(user?) {
  const backend = connectEmulators(
    options => initializeAuth(initializeApp(options, randomUUID())),
    TEST_PORTS,
  );
  if (user) {
    await backend.auth.signIn(user.email, PASSWORD);
  }
  return backend;
}
