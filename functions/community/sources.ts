import type { Firestore } from 'firebase-admin/firestore';
import type { Source } from '../../model/community/records';
import { idSchema } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { accessRecords } from './access';
import { findOpen } from './viewing';

/** Forgives capitals, and the full stop of the sentence that the link stood in. */
const tokenIn = (text: string) => text.toLowerCase().match(/^\w{1,64}/)?.[0];

export async function findShared(db: Firestore, typed: string) {
  const token = tokenIn(typed) ?? '';
  const { docs } = await accessRecords(db).where('token', '==', token).get();
  const found = docs.length > 0 ? await findOpen(db, docs[0].id) : undefined;
  return found && { ...found, token };
}

export async function findPublished(db: Firestore, id: string) {
  const found = idSchema.safeParse(id).success && (await findOpen(db, id));
  return found && found.dashboard.visibility === 'published'
    ? found
    : undefined;
}

/** The dashboard that a signed-in user acts on. */
export async function resolve(db: Firestore, source: Source) {
  const found = await ('token' in source
    ? findShared(db, source.token)
    : findPublished(db, source.id));
  if (!found) {
    throw new Refusal('This dashboard is no longer available.');
  }
  return found.viewing;
}
