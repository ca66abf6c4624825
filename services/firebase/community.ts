import type { Firestore } from 'firebase/firestore/lite';

export const createCommunity = (_db: Firestore) => ({});
