import type { Firestore } from 'firebase-admin/firestore';
import { readLayout, writeLayout } from '../../model/layout';
import type { Dashboard } from '../../model/records';
import type { Server } from '../area';
import { collectionOf, deleteAll, idFor } from '../store';

const takedowns = collectionOf<{ ownerId: string }>('takedowns');

/** A duplicate is read and written again, which may reorder its fields. A damaged layout has no duplicate. */
function asDuplicated(layout: string) {
  try {
    return writeLayout(readLayout(layout));
  } catch {
    return layout;
  }
}

/** It binds the owner alone, or taking down a stolen copy would block its original. */
const takedownOf = (db: Firestore, { ownerId, layout }: Dashboard) =>
  takedowns(db).doc(idFor(`${ownerId} ${asDuplicated(layout)}`));

/** The record outlasts the dashboard, so deleting that frees no duplicate. */
export const recordTakedown = (db: Firestore, dashboard: Dashboard) =>
  takedownOf(db, dashboard).set({ ownerId: dashboard.ownerId });

export const repeatsTakedown = async (db: Firestore, dashboard: Dashboard) =>
  (await takedownOf(db, dashboard).get()).exists;

export const eraseTakedowns = ({ db }: Server, id: string) =>
  deleteAll(takedowns(db).where('ownerId', '==', id));
