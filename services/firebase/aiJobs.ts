import type { Firestore } from 'firebase/firestore/lite';

export const createAiJobs = (_db: Firestore) => ({});
