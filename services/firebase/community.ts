import {
  collection,
  documentId,
  FieldPath,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { listingSchema } from '../../model/community/card';
import { authorSchema } from '../../model/community/records';
import { keysFor, type Search } from '../../model/community/search';
import { answerTo } from './errors';

const PAGE_SIZE = 24;

export const createCommunity = (db: Firestore) => ({
  /** One page of matches, and no document more. `after` is the `next` of the page before. */
  async page(search: Search, after?: string) {
    const { docs } = await answerTo(
      getDocs(
        query(
          collection(db, 'listings'),
          where('order', '==', search.order),
          ...keysFor(search).map(key =>
            where(new FieldPath('keys', key), '==', true),
          ),
          orderBy(documentId()),
          ...(after ? [startAfter(after)] : []),
          limit(PAGE_SIZE),
        ),
      ),
    );
    return {
      listings: docs.flatMap(
        one => listingSchema.safeParse(one.data()).data ?? [],
      ),
      next: docs.at(PAGE_SIZE - 1)?.id,
    };
  },

  async hiddenAuthors(userId: string) {
    const { docs } = await answerTo(
      getDocs(
        query(collection(db, 'hiddenAuthors'), where('userId', '==', userId)),
      ),
    );
    return docs.map(one => authorSchema.parse(one.data()));
  },
});
