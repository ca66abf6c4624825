import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { createBackend } from '../services/firebase';

export const openAuth = (options: FirebaseOptions) =>
  initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence(createAsyncStorage('sign-in')),
  });

export const connect = (options: FirebaseOptions) =>
  createBackend(openAuth(options));
