import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { createBackend } from '../services/firebase';

export const openAuth = (options: FirebaseOptions) =>
  initializeAuth(initializeApp(options), {
    persistence: browserLocalPersistence,
  });

export const connect = (options: FirebaseOptions) =>
  createBackend(openAuth(options));
