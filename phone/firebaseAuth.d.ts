import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase publishes the types of its browser build only.
declare module 'firebase/auth' {
  export const getReactNativePersistence: (
    storage: ReactNativeAsyncStorage,
  ) => Persistence;
}
