import type { Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { AI_FAILED, type AiJob } from '../../model/ai';
import type { Content } from '../../model/content';
import { Refusal } from '../../model/Refusal';
import type { Server } from '../area';
import { createDashboard } from '../dashboards/create';
import { deleteAll } from '../store';
import { tryEach } from '../tryEach';
import {
  admit,
  DAY,
  jobsIn,
  LEASE,
  limitFailures,
  slotsIn,
  type Claim,
} from './limits';
import { queued } from './queued';

const KEPT_DAYS = 30;

type Order = Pick<AiJob, 'id' | 'userId' | 'kind' | 'prompt'>;

interface Made {
  content?: Content;
  chord?: string;
}

/** The dashboard, the job's end and its count against the day are one write. */
async function finish(server: Server, job: AiJob, slot: Claim, made: Made) {
  const { content, chord = null } = made;
  const id = randomUUID();
  const change = {
    status: 'done',
    resultDashboardId: content ? id : null,
    resultChord: chord,
  } as const;
  const close = (transaction: Transaction) =>
    transaction
      .update(jobsIn(server.db).doc(job.id), change)
      .update(slot.ref, { heldUntil: slot.resetsAt }, slot.own);
  if (content) {
    // Each locks its owner's record, so many at once would time each other out.
    await queued(job.userId, () =>
      createDashboard(server, { ownerId: job.userId, id, content }, close),
    );
  } else {
    await server.db.runTransaction(async transaction => close(transaction));
  }
  return { ...job, ...change };
}

/** An update, so that nothing is written again for an account that has been deleted meanwhile. */
async function fail({ db }: Server, job: AiJob, unanswered: boolean) {
  const change = { status: 'failed', error: AI_FAILED, unanswered } as const;
  await jobsIn(db).doc(job.id).update(change);
  return { ...job, ...change };
}

const failIfDead = async (server: Server, job: AiJob) =>
  job.status === 'pending' && job.createdAt + LEASE <= server.now()
    ? fail(server, job, true)
    : job;

/**
 * Does the work once for an id, within the user's limits, and gives the job as
 * it then stands. The work gives null if the model's answer is of no use.
 */
export async function runJob(
  server: Server,
  order: Order,
  work: () => Promise<Made | null>,
): Promise<AiJob> {
  const record = jobsIn(server.db).doc(order.id);
  const known = (await record.get()).data();
  if (known && known.userId !== order.userId) {
    throw new Refusal("This job isn't in your account.");
  }
  if (known) {
    return failIfDead(server, known);
  }

  await limitFailures(server, order.userId);
  const job: AiJob = {
    ...order,
    status: 'pending',
    resultDashboardId: null,
    resultChord: null,
    error: null,
    unanswered: false,
    createdAt: server.now(),
  };
  const slot = await admit(server, job);
  if (!slot) {
    return runJob(server, order, work);
  }

  let unanswered = false;
  try {
    const made = await work();
    if (made) {
      return await finish(server, job, slot, made);
    }
  } catch (error) {
    logger.warn(`AI job ${job.id}`, error);
    unanswered = true;
  }
  await slot.ref.delete(slot.own);
  return fail(server, job, unanswered);
}

export async function sweepJobs(server: Server) {
  const { db, now } = server;
  const pending = await jobsIn(db).where('status', '==', 'pending').get();
  await tryEach(pending.docs, job => failIfDead(server, job.data()));
  await deleteAll(slotsIn(db).where('resetsAt', '<=', now() - LEASE));
  await deleteAll(jobsIn(db).where('createdAt', '<=', now() - KEPT_DAYS * DAY));
}
