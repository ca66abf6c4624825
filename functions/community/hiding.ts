import type { Author, Source } from '../../model/community/records';
import type { Context, Server } from '../area';
import { collectionOf, deleteAll } from '../store';
import { resolve } from './sources';

const hidden = collectionOf<Author & { userId: string }>('hiddenAuthors');

export async function hideAuthor({ db, caller }: Context, source: Source) {
  const { id: userId } = await caller.user();
  const { authorId, authorName } = await resolve(db, source);
  await hidden(db)
    .doc(`${userId}.${authorId}`)
    .set({ userId, authorId, authorName });
}

export async function showAuthor(
  { db, caller }: Context,
  { authorId }: Pick<Author, 'authorId'>,
) {
  const { id: userId } = await caller.user();
  await hidden(db).doc(`${userId}.${authorId}`).delete();
}

export async function eraseHiding({ db }: Server, id: string) {
  await deleteAll(hidden(db).where('userId', '==', id));
  await deleteAll(hidden(db).where('authorId', '==', id));
}
