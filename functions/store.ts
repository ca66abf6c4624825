import type {
  CollectionReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { User } from '../model/user';

const BATCH_SIZE = 500;

/** `collectionOf<User>('users')` gives that collection of a database, typed. */
export const collectionOf =
  <Data>(path: string) =>
  (db: Firestore) =>
    db.collection(path) as CollectionReference<Data>;

export const users = collectionOf<User>('users');

/** A document id for text that is private, long or has slashes. */
export const idFor = (text: string) =>
  createHash('sha256').update(text).digest('hex');

/** Deletes every document that a query finds, but not their subcollections. */
export async function deleteAll(query: Query): Promise<void> {
  const found = await query.limit(BATCH_SIZE).select().get();
  const batch = query.firestore.batch();
  found.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  if (found.size === BATCH_SIZE) {
    await deleteAll(query);
  }
}
