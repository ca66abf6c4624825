import type { Firestore } from 'firebase/firestore/lite';

export const createRecords = (_db: Firestore) => ({});
