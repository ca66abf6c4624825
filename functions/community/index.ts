import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { communityCalls } from '../../model/calls/community';
import type { Source } from '../../model/community/records';
import type { Area, Context, Server } from '../area';
import { deleteAll } from '../store';
import { tryEach } from '../tryEach';
import { accessRecords } from './access';
import { copyDashboard } from './copy';
import { eraseHiding, hideAuthor, showAuthor } from './hiding';
import { forgetLesson, listLessons, openLesson } from './lessons';
import { relist, relistAuthor } from './listings';
import { publish, readAccess, revokeLink, share, unpublish } from './owning';
import {
  closeReports,
  eraseReportsBy,
  findReported,
  listReports,
  report,
  reportsOn,
} from './reports';
import { findPublished } from './sources';
import { eraseTakedowns } from './takedowns';

async function viewDashboard(context: Context, source: Source) {
  const found =
    'token' in source
      ? await openLesson(context, source.token)
      : ((await findPublished(context.db, source.id)) ??
        (await findReported(context, source.id)));
  return found?.viewing ?? null;
}

const onRename = (server: () => Server) =>
  onDocumentUpdated('users/{id}', async ({ params, data }) => {
    if (data?.before.get('displayName') !== data?.after.get('displayName')) {
      await relistAuthor(server(), params.id);
    }
  });

export const community: Area<typeof communityCalls> = {
  calls: {
    readAccess,
    share,
    revokeLink,
    publish,
    unpublish,
    viewDashboard,
    copyDashboard,
    listLessons,
    forgetLesson,
    hideAuthor,
    showAuthor,
    report,
    listReports,
    closeReports,
  },
  dashboardDeleted: relist,
  async dashboardEdited(server, id, { after }) {
    if (after.visibility === 'published') {
      await relist(server, id);
    }
  },
  async dashboardPurged(server, id) {
    await relist(server, id);
    await deleteAll(reportsOn(server.db, id));
    await accessRecords(server.db).doc(id).delete();
  },
  eraseUser: (server, { id }) =>
    tryEach([eraseHiding, eraseReportsBy, eraseTakedowns], erase =>
      erase(server, id),
    ),
  functions: server => ({ authorRenamed: onRename(server) }),
};
