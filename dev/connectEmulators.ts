import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { createBackend } from '../services/firebase';
import type { Ports } from './ports';
import { HOST, PROJECT_ID, urlOf } from './project';

/** The app's real back end, on the emulators. */
export function connectEmulators(
  openAuth: (options: FirebaseOptions) => Auth,
  ports: Ports,
  host = HOST,
) {
  const auth = openAuth({ projectId: PROJECT_ID, apiKey: PROJECT_ID });
  connectAuthEmulator(auth, urlOf(ports.auth, host), { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(auth.app), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(auth.app), host, ports.functions);
  return createBackend(auth);
}
