import { FieldValue } from 'firebase-admin/firestore';
import type { CallInput } from '../../model/calls';
import { contentOf } from '../../model/snapshot';
import type { Context } from '../area';
import { createDashboard } from '../dashboards/create';
import { dashboardsIn, stamped } from '../dashboards/store';
import { relist } from './listings';
import { resolve } from './sources';

/** The source is read outside the transaction, so that people copying at once do not wait for each other. */
export async function copyDashboard(
  context: Context,
  { source, copyId }: CallInput<'copyDashboard'>,
) {
  const { db, caller } = context;
  const user = await caller.user();
  const { id, snapshot } = await resolve(db, source);
  const order = {
    ownerId: user.id,
    id: copyId,
    content: contentOf(snapshot),
    sourceDashboardId: id,
  };
  await createDashboard(context, order, transaction =>
    transaction.update(
      dashboardsIn(db).doc(id),
      stamped({ copyCount: FieldValue.increment(1) }),
    ),
  );
  await relist(context, id);
}
