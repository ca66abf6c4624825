import type { CallInput } from '../../model/calls';
import { allows } from '../../model/plans';
import { currentEdit, type Dashboard } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { READ_ONLY } from '../../model/slot';
import {
  canRead,
  isVersionDue,
  recorded,
  restored,
  withAutomatic,
} from '../../model/versions';
import type { Context, Server } from '../area';
import { users } from '../store';
import { NOT_FOUND, revise, versionsOf } from './store';

function live(dashboard: Dashboard | undefined) {
  if (dashboard?.deletedAt !== null) {
    throw new Refusal(NOT_FOUND);
  }
  return dashboard;
}

export async function saveVersion(context: Context, { id }: { id: string }) {
  const { db, caller, now } = context;
  const { id: ownerId } = await caller.userWith('history');
  const { versions } = await db.runTransaction(transaction =>
    revise(context, transaction, { ownerId, id }, ({ dashboard }) =>
      recorded({ dashboard: live(dashboard) }, 'saved', now()),
    ),
  );
  return versions[0].number;
}

export async function restoreVersion(
  context: Context,
  { id, number, writer }: CallInput<'restoreVersion'>,
) {
  const { db, caller, now } = context;
  const { id: ownerId, plan } = await caller.user();
  const wanted = await versionsOf(db, id).where('number', '==', number).get();
  const version = wanted.docs.at(0)?.data();
  if (version?.ownerId !== ownerId || !canRead(plan, version)) {
    throw new Refusal('That version is no longer available.');
  }
  await db.runTransaction(transaction =>
    revise(context, transaction, { ownerId, id }, ({ dashboard, room }) => {
      if (!room) {
        throw new Refusal(READ_ONLY);
      }
      return restored(live(dashboard), version, { writer, plan, now: now() });
    }),
  );
}

/** After an edit, given the dashboard as it was before. */
export async function keepAutomatically(
  server: Server,
  id: string,
  before: Dashboard,
) {
  const { db, now } = server;
  const { ownerId } = before;
  if (!isVersionDue(before, now())) {
    return;
  }
  const owner = (await users(db).doc(ownerId).get()).data();
  if (owner && !owner.deleting && allows(owner.plan, 'history')) {
    await db.runTransaction(transaction =>
      revise(
        server,
        transaction,
        { ownerId, id },
        ({ dashboard }) =>
          dashboard && withAutomatic(dashboard, currentEdit(before), now()),
      ),
    );
  }
}
