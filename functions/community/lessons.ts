import type { Firestore } from 'firebase-admin/firestore';
import { cardOf } from '../../model/community/card';
import type { Source } from '../../model/community/records';
import type { Context } from '../area';
import { collectionOf } from '../store';
import { findShared, resolve } from './sources';

const LISTED = 100;

/** By dashboard id. They go with the user's record. */
const lessonsOf = (db: Firestore, userId: string) =>
  collectionOf<{ token: string; openedAt: number }>(`users/${userId}/lessons`)(
    db,
  );

export async function openLesson({ db, caller, now }: Context, token: string) {
  const user = await caller.user();
  const found = await findShared(db, token);
  if (found && found.viewing.authorId !== user.id) {
    await lessonsOf(db, user.id)
      .doc(found.viewing.id)
      .set({ token: found.token, openedAt: now() });
  }
  return found;
}

/** Follows each link afresh, and forgets those that have ended. */
export async function listLessons({ db, caller }: Context) {
  const { id } = await caller.user();
  const latest = lessonsOf(db, id).orderBy('openedAt', 'desc').limit(LISTED);
  const cards = (await latest.get()).docs.map(async lesson => {
    const found = await findShared(db, lesson.data().token);
    if (!found) {
      await lesson.ref.delete();
    }
    return found ? [{ ...cardOf(found.viewing), token: found.token }] : [];
  });
  return (await Promise.all(cards)).flat();
}

export async function forgetLesson({ db, caller }: Context, source: Source) {
  const user = await caller.user();
  const { id } = await resolve(db, source);
  await lessonsOf(db, user.id).doc(id).delete();
}
