import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import { editedFields, versionSchema } from '../../model/records';
import type { Page, Records } from '../sync/records';
import { answerTo, unlessDenied } from './errors';

const PAGE_SIZE = 50;
const OWNER_FIELDS = { dashboards: 'ownerId', gameResults: 'userId' };

const toStamp = ({ seconds, nanoseconds }: Timestamp) =>
  seconds * 1e6 + nanoseconds / 1e3;
const fromStamp = (stamp: number) =>
  new Timestamp(Math.floor(stamp / 1e6), (stamp % 1e6) * 1e3);
const stamped = (fields: object) => ({
  ...fields,
  syncedAt: serverTimestamp(),
});

const isAllowed = (write: Promise<void>) =>
  answerTo(write.then(() => true, unlessDenied)).then(Boolean);

async function pageOf(all: Query, rest = all): Promise<Page> {
  const { docs } = await answerTo(getDocs(query(rest, limit(PAGE_SIZE))));
  const last = docs.at(PAGE_SIZE - 1);
  return {
    found: docs.map(one => ({
      id: one.id,
      stamp: toStamp(one.get('syncedAt')),
      fields: { ...one.data(), syncedAt: undefined },
    })),
    next: last && (() => pageOf(all, query(all, startAfter(last)))),
  };
}

export const createRecords = (db: Firestore): Records => ({
  create(id, dashboard, claimsSlot) {
    const batch = writeBatch(db).set(
      doc(db, 'dashboards', id),
      stamped(dashboard),
    );
    if (claimsSlot) {
      batch.update(doc(db, 'users', dashboard.ownerId), { freeSlot: id });
    }
    return isAllowed(batch.commit());
  },

  update: (id, edit) =>
    isAllowed(
      setDoc(doc(db, 'dashboards', id), stamped(editedFields(edit)), {
        merge: true,
      }),
    ),

  addResult: (userId, result) =>
    isAllowed(
      setDoc(doc(db, 'gameResults', result.id), stamped({ ...result, userId })),
    ),

  changes(name, owner, seen) {
    const [since, ...known] = seen.map(fromStamp);
    return pageOf(
      query(
        collection(db, name),
        where(OWNER_FIELDS[name], '==', owner),
        where('syncedAt', '>', since),
        ...(known.length > 0 ? [where('syncedAt', 'not-in', known)] : []),
        orderBy('syncedAt'),
      ),
    );
  },

  async versions(ownerId, id, conflictsOnly) {
    const { docs } = await answerTo(
      getDocs(
        query(
          collection(db, 'dashboards', id, 'versions'),
          where('ownerId', '==', ownerId),
          ...(conflictsOnly ? [where('kind', '==', 'conflict')] : []),
        ),
      ),
    );
    return docs.flatMap(one => versionSchema.safeParse(one.data()).data ?? []);
  },
});
