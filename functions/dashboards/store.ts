import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../model/limits';
import type { Dashboard, Version } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { hasRoom, oldestOf } from '../../model/slot';
import type { Outcome } from '../../model/versions';
import type { Server } from '../area';
import { collectionOf, users } from '../store';

export const NOT_FOUND = "This dashboard isn't in your account.";

export const dashboardsIn = collectionOf<Dashboard>('dashboards');

export const versionsOf = (db: Firestore, id: string) =>
  collectionOf<Version & { dashboardId: string; ownerId: string }>(
    `dashboards/${id}/versions`,
  )(db);

/** Every write to a dashboard goes through this, or its owner's devices never hear of it. */
export const stamped = <Fields extends object>(fields: Fields) => ({
  ...fields,
  syncedAt: FieldValue.serverTimestamp(),
});

interface Found {
  dashboard: Dashboard | undefined;
  /** Whether the plan lets it be edited, or made. */
  room: boolean;
}

/** Two are enough to know who holds the free slot after one of them changes. */
const twoOldest = (db: Firestore, ownerId: string) =>
  dashboardsIn(db)
    .where('ownerId', '==', ownerId)
    .where('deletedAt', '==', null)
    .orderBy('createdAt')
    .select('createdAt')
    .limit(2);

/** Reads a user's dashboard and stores what `decide` makes of it, with its versions and the free slot. */
export async function revise<Result extends Outcome | undefined>(
  { db }: Server,
  transaction: Transaction,
  { ownerId, id }: { ownerId: string; id: string },
  decide: (found: Found) => Result,
) {
  const ref = dashboardsIn(db).doc(id);
  const userRef = users(db).doc(ownerId);
  const user = (await transaction.get(userRef)).data();
  const dashboard = (await transaction.get(ref)).data();
  if (!user || user.deleting || (dashboard && dashboard.ownerId !== ownerId)) {
    throw new Refusal(NOT_FOUND);
  }
  // The two documents above are the locks, so the queries need none of their own.
  const others = (await twoOldest(db, ownerId).get()).docs
    .filter(doc => doc.id !== id)
    .map(doc => ({
      id: doc.id,
      createdAt: doc.get('createdAt'),
      deletedAt: null,
    }));
  const slotWith = (own?: Dashboard) =>
    oldestOf(own ? [...others, { ...own, id }] : others);

  const room = hasRoom({ ...user, freeSlot: slotWith(dashboard) }, id);
  const outcome = decide({ dashboard, room });
  if (!outcome || outcome.dashboard === dashboard) {
    return outcome;
  }

  const { versions = [] } = outcome;
  if (versions.length > 0) {
    const lastPruned = versions[versions.length - 1].number - LIMITS.versions;
    const old = versionsOf(db, id).where('number', '<=', lastPruned).select();
    (await old.get()).forEach(doc => transaction.delete(doc.ref));
  }
  for (const version of versions) {
    const fields = { ...version, dashboardId: id, ownerId };
    transaction.create(versionsOf(db, id).doc(randomUUID()), fields);
  }
  transaction.set(ref, stamped(outcome.dashboard));
  const freeSlot = slotWith(outcome.dashboard);
  if (freeSlot !== user.freeSlot) {
    transaction.update(userRef, { freeSlot });
  }
  return outcome;
}
