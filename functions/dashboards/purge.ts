import { DELETED_MS } from '../../model/records';
import type { User } from '../../model/user';
import type { Server } from '../area';
import { deleteAll, users } from '../store';
import { tryEach } from '../tryEach';
import { dashboardsIn, versionsOf } from './store';

const tellAreas = (server: Server, id: string) =>
  tryEach(server.areas, area => area.dashboardPurged?.(server, id));

/** Leaves a dashboard alone that has been restored meanwhile. */
const remove = ({ db }: Server, id: string, deletedAt: number) =>
  db.runTransaction(async transaction => {
    const found = await transaction.get(dashboardsIn(db).doc(id));
    if (found.get('deletedAt') !== deletedAt) {
      return;
    }
    const owner = await transaction.get(users(db).doc(found.get('ownerId')));
    const versions = await versionsOf(db, id).select().get();
    [found, ...versions.docs].forEach(({ ref }) => transaction.delete(ref));
    if (owner.exists && deletedAt > (owner.data()?.purgedThrough ?? 0)) {
      transaction.update(owner.ref, { purgedThrough: deletedAt });
    }
  });

export async function purgeDeleted(server: Server) {
  const { docs } = await dashboardsIn(server.db)
    .where('deletedAt', '<=', server.now() - DELETED_MS)
    .select('deletedAt')
    .get();
  await tryEach(docs, async doc => {
    await tellAreas(server, doc.id);
    await remove(server, doc.id, doc.get('deletedAt'));
  });
}

/** Each dashboard goes after what hangs from it, so a second run finds whatever is left. */
export async function eraseDashboards(server: Server, user: User) {
  const own = dashboardsIn(server.db).where('ownerId', '==', user.id);
  await tryEach((await own.select().get()).docs, async ({ id, ref }) => {
    await tellAreas(server, id);
    await deleteAll(versionsOf(server.db, id));
    await ref.delete();
  });
}
