import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { dashboardCalls } from '../../model/calls/dashboards';
import { dashboardSchema, type Dashboard } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { settle, type Submission } from '../../model/settle';
import type { Area, Context, Server } from '../area';
import { tryEach } from '../tryEach';
import { eraseDashboards, purgeDeleted } from './purge';
import { NOT_FOUND, revise } from './store';
import { keepAutomatically, restoreVersion, saveVersion } from './versions';

async function settleStep(context: Context, submission: Submission) {
  const { db, caller, areas, now } = context;
  const { ownerId, id, step } = submission;
  if ((await caller.user()).id !== ownerId) {
    throw new Refusal(NOT_FOUND);
  }
  const outcome = await db.runTransaction(transaction =>
    revise(context, transaction, submission, ({ dashboard, room }) =>
      settle(dashboard, submission, { now: now(), room }),
    ),
  );
  if (!outcome) {
    return null;
  }
  if (
    'deleted' in step &&
    step.deleted &&
    outcome.dashboard.visibility === 'private'
  ) {
    await tryEach(areas, area => area.dashboardDeleted?.(context, id));
  }
  return dashboardSchema.parse(outcome.dashboard);
}

const onEdit = (server: () => Server) =>
  onDocumentUpdated('dashboards/{id}', async ({ params, data }) => {
    const before = data?.before.data() as Dashboard;
    const after = data?.after.data() as Dashboard;
    if (before.rev !== after.rev) {
      await tryEach(server().areas, area =>
        area.dashboardEdited?.(server(), params.id, { before, after }),
      );
    }
  });

export const dashboards: Area<typeof dashboardCalls> = {
  calls: { settle: settleStep, saveVersion, restoreVersion },
  nightly: purgeDeleted,
  eraseUser: eraseDashboards,
  dashboardEdited: (server, id, { before }) =>
    keepAutomatically(server, id, before),
  functions: server => ({ dashboardEdited: onEdit(server) }),
};
