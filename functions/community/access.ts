import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Access } from '../../model/community/records';
import type { Dashboard } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import type { Server } from '../area';
import { dashboardsIn, NOT_FOUND, stamped } from '../dashboards/store';
import { collectionOf } from '../store';
import { listingsOf, relist } from './listings';

/** By dashboard id: what must not be on a document that anyone can read. */
export const accessRecords =
  collectionOf<Pick<Access, 'token' | 'takenDown'>>('access');

export type Decide = (
  access: Access,
  dashboard: Dashboard,
) => Partial<Access> | Promise<Partial<Access>>;

function visibilityOf({ published, token }: Access): Dashboard['visibility'] {
  if (published) {
    return 'published';
  }
  return token ? 'shared' : 'private';
}

async function read(db: Firestore, transaction: Transaction, id: string) {
  const dashboard = (await transaction.get(dashboardsIn(db).doc(id))).data();
  const record = (await transaction.get(accessRecords(db).doc(id))).data();
  if (!dashboard) {
    throw new Refusal(NOT_FOUND);
  }
  const { visibility, tags } = dashboard;
  const access: Access = {
    // Deleting makes a dashboard private, and the link that it had never comes back.
    token: (visibility !== 'private' && record?.token) || null,
    published: visibility === 'published',
    tags,
    takenDown: record?.takenDown ?? false,
  };
  return { dashboard, access };
}

/** Stores whatever `decide` changes, and gives the access as it then stands. */
export async function changeAccess(server: Server, id: string, decide: Decide) {
  const { db } = server;
  const result = await db.runTransaction(async transaction => {
    const { dashboard, access } = await read(db, transaction, id);
    const change = await decide(access, dashboard);
    const next = { ...access, ...change };
    if (change.published === false) {
      const listed = await transaction.get(listingsOf(db, id));
      listed.forEach(({ ref }) => transaction.delete(ref));
    }
    if (Object.keys(change).length > 0) {
      const { token, takenDown, tags } = next;
      const fields = stamped({ visibility: visibilityOf(next), tags });
      transaction.set(accessRecords(db).doc(id), { token, takenDown });
      transaction.update(dashboardsIn(db).doc(id), fields);
    }
    return next;
  });
  await relist(server, id);
  return result;
}
