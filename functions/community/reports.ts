import type { Firestore } from 'firebase-admin/firestore';
import type { CallInput } from '../../model/calls';
import type { Report } from '../../model/community/records';
import { Refusal } from '../../model/Refusal';
import type { Caller, Context, Server } from '../area';
import { collectionOf, deleteAll } from '../store';
import { throttle } from '../throttle';
import { changeAccess } from './access';
import { resolve } from './sources';
import { recordTakedown } from './takedowns';
import { findOpen } from './viewing';

const PER_HOUR = 20;
const LISTED = 100;

const reports = collectionOf<Report & { reporterId: string }>('reports');

export const reportsOn = (db: Firestore, id: string) =>
  reports(db).where('dashboardId', '==', id);

async function requireModerator(caller: Caller) {
  if ((await caller.user()).role !== 'moderator') {
    throw new Refusal('Reports are for moderators only.');
  }
}

/** A second report of one dashboard by one user replaces the first. */
export async function report(
  context: Context,
  { source, ...complaint }: CallInput<'report'>,
) {
  const { db, caller, now } = context;
  const { id: reporterId } = await caller.user();
  await throttle(
    context,
    `report ${reporterId}`,
    PER_HOUR,
    'Too many reports.',
  );
  const { id, snapshot, authorName } = await resolve(db, source);
  await reports(db)
    .doc(`${id}.${reporterId}`)
    .set({
      ...complaint,
      dashboardId: id,
      title: snapshot.title,
      authorName,
      reporterId,
      createdAt: now(),
    });
}

/** Moderators are not told who reported. */
export async function listReports({ db, caller }: Context) {
  await requireModerator(caller);
  const { docs } = await reports(db).orderBy('createdAt').limit(LISTED).get();
  return docs.map(doc => ({ ...doc.data(), reporterId: undefined }));
}

/** A moderator needs no link to see a shared lesson that has been reported. */
export async function findReported({ db, caller }: Context, id: string) {
  const isModerator = (await caller.find())?.role === 'moderator';
  return isModerator && !(await reportsOn(db, id).limit(1).get()).empty
    ? findOpen(db, id)
    : undefined;
}

export async function closeReports(
  context: Context,
  { id, takeDown }: CallInput<'closeReports'>,
) {
  await requireModerator(context.caller);
  if (takeDown) {
    await changeAccess(context, id, async (_, dashboard) => {
      await recordTakedown(context.db, dashboard);
      return { token: null, published: false, takenDown: true };
    });
  }
  await deleteAll(reportsOn(context.db, id));
}

export const eraseReportsBy = ({ db }: Server, id: string) =>
  deleteAll(reports(db).where('reporterId', '==', id));
