import type { Firestore } from 'firebase-admin/firestore';
import type { Viewing } from '../../model/community/records';
import { currentEdit } from '../../model/records';
import { dashboardsIn } from '../dashboards/store';
import { users } from '../store';

/** A dashboard as other people get it. Nothing if it is private or its owner is leaving. */
export async function findOpen(db: Firestore, id: string) {
  const dashboard = (await dashboardsIn(db).doc(id).get()).data();
  if (!dashboard || dashboard.visibility === 'private') {
    return undefined;
  }
  const author = (await users(db).doc(dashboard.ownerId).get()).data();
  if (!author || author.deleting) {
    return undefined;
  }
  const viewing: Viewing = {
    id,
    snapshot: currentEdit(dashboard).snapshot,
    copyCount: dashboard.copyCount,
    authorId: author.id,
    authorName: author.displayName,
  };
  return { dashboard, viewing };
}
