import './stayLocal';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Ports } from './ports';
import { HOST, PROJECT_ID } from './project';

/** The Admin SDK, which this points at the emulators and at nothing else. */
export function adminOf(ports: Ports) {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
  return { app, auth: getAuth(app), db: getFirestore(app) };
}

export type Admin = ReturnType<typeof adminOf>;
