import type { Firestore } from 'firebase-admin/firestore';
import { cardOf, type Listing } from '../../model/community/card';
import { keysOf, ORDERS } from '../../model/community/search';
import type { Server } from '../area';
import { collectionOf, idFor } from '../store';
import { tryEach } from '../tryEach';
import { findOpen } from './viewing';

const listings = collectionOf<Listing>('listings');

export const listingsOf = (db: Firestore, id: string) =>
  listings(db).where('id', '==', id).select();

/**
 * A listing's documents by id, one for each order. Firestore joins any number of
 * equality filters with no composite index, but only in the order of ids. So an
 * id begins with its rank, and it ends with a hash that tells when it is stale.
 */
export function documentsOf(listing: Listing & { updatedAt: number }) {
  const keys = Object.fromEntries(keysOf(listing).map(key => [key, true]));
  return new Map(
    ORDERS.map(order => {
      const fields = { ...listing, keys, order };
      const rank = Number.MAX_SAFE_INTEGER - listing[order];
      return [`${rank}-${idFor(JSON.stringify(fields))}`, fields];
    }),
  );
}

async function wantedFor(db: Firestore, id: string) {
  const found = await findOpen(db, id);
  if (found?.dashboard.visibility !== 'published') {
    return new Map<string, Listing>();
  }
  const { tags, updatedAt } = found.dashboard;
  return documentsOf({ ...cardOf(found.viewing), tags, updatedAt });
}

/**
 * Brings Community into line with a dashboard. It takes no lock, which a class
 * copying at once would fight over. Instead, whoever writes looks again.
 */
export async function relist(server: Server, id: string): Promise<void> {
  const { db } = server;
  const { docs } = await listingsOf(db, id).get();
  const wanted = await wantedFor(db, id);
  const stale = docs.filter(doc => !wanted.has(doc.id));
  if (stale.length > 0 || docs.length < wanted.size) {
    const batch = db.batch();
    stale.forEach(({ ref }) => batch.delete(ref));
    wanted.forEach((fields, name) => batch.set(listings(db).doc(name), fields));
    await batch.commit();
    await relist(server, id);
  }
}

export async function relistAuthor(server: Server, authorId: string) {
  const own = listings(server.db).where('authorId', '==', authorId);
  const { docs } = await own.select('id').get();
  const ids = new Set<string>(docs.map(doc => doc.get('id')));
  await tryEach([...ids], id => relist(server, id));
}
