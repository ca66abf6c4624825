import type { WhereFilterOp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import type { exportCalls } from '../../model/calls/exports';
import type { ExportOptions } from '../../model/exports';
import { Refusal } from '../../model/Refusal';
import { contentOf } from '../../model/snapshot';
import type { Area, Server } from '../area';
import { lessonAddress } from '../community/links';
import { dashboardsIn, NOT_FOUND } from '../dashboards/store';
import { collectionOf } from '../store';
import { clearThrottle, throttle } from '../throttle';
import { tryEach } from '../tryEach';
import { download } from './firestoreMedia';
import { FILE_LIFE } from './parts';

const PER_HOUR = 120;
const TOO_MANY = `You can export ${PER_HOUR} times an hour.`;
const STORE_DOWN =
  "The file couldn't be stored just now. Your dashboard is safe.";

/** `exports/{id}` */
interface Export {
  id: string;
  userId: string;
  dashboardId: string;
  kind: ExportOptions['kind'];
  fileKey: string;
  createdAt: number;
}

const exportsIn = collectionOf<Export>('exports');

const throttleKey = (userId: string) => `export ${userId}`;

/** Gives the file's address. The record comes first, so that whatever a failure leaves behind expires too. */
async function keep(
  { db, parts: { media }, now }: Server,
  about: Pick<Export, 'userId' | 'dashboardId' | 'kind'>,
  bytes: Buffer,
) {
  const id = randomUUID();
  const fileKey = `${about.userId}/${id}.${about.kind}`;
  const record = { ...about, id, fileKey, createdAt: now() };
  await exportsIn(db).doc(id).create(record);
  try {
    await media.put(fileKey, bytes);
    return await media.getUrl(fileKey);
  } catch (error) {
    logger.error(error);
    throw new Refusal(STORE_DOWN);
  }
}

async function removeWhere(
  { db, parts }: Server,
  ...filter: [keyof Export, WhereFilterOp, string | number]
) {
  const found = await exportsIn(db)
    .where(...filter)
    .get();
  await tryEach(found.docs, async record => {
    await parts.media.remove(record.data().fileKey);
    await record.ref.delete();
  });
}

export const exporting: Area<typeof exportCalls> = {
  calls: {
    async exportDashboard(context, { id, snapshot, options }) {
      const { id: userId } = await context.caller.userWith('export');
      const dashboard = (await dashboardsIn(context.db).doc(id).get()).data();
      if (dashboard?.ownerId !== userId || dashboard.deletedAt !== null) {
        throw new Refusal(NOT_FOUND);
      }
      await throttle(context, throttleKey(userId), PER_HOUR, TOO_MANY);
      const link =
        options.kind === 'pdf' && options.withLink
          ? await lessonAddress(context, id, dashboard)
          : undefined;
      // Other calls start sooner without PDFKit and resvg.
      const { render } = await import('./render');
      const file = await render(contentOf(snapshot), options, link);
      const about = { userId, dashboardId: id, kind: options.kind };
      const url = await keep(context, about, file.bytes);
      return { url, missing: file.missing };
    },
  },
  nightly: server =>
    removeWhere(server, 'createdAt', '<=', server.now() - FILE_LIFE),
  dashboardPurged: (server, id) => removeWhere(server, 'dashboardId', '==', id),
  async eraseUser(server, { id }) {
    await removeWhere(server, 'userId', '==', id);
    await clearThrottle(server, throttleKey(id));
  },
  functions: server => ({ download: download(server) }),
};
