import {
  GrpcStatus,
  type DocumentReference,
  type Precondition,
} from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { AI_LIMITS, type AiJob } from '../../model/ai';
import { CALL_SECONDS } from '../../model/calls/contract';
import { Refusal } from '../../model/Refusal';
import type { Server } from '../area';
import { collectionOf } from '../store';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No function lives this long, so a job that is still pending has died. */
export const LEASE = (CALL_SECONDS + 10) * 1000;

const FAILURES_AN_HOUR = 20;
const USED_UP = `You've used today's ${AI_LIMITS.jobsADay} AI jobs.`;

const LOST_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

export const jobsIn = collectionOf<AiJob>('aiJobs');

/**
 * One of a user's fifty places in a day, held for a lease and then, if its job
 * succeeds, until the day ends. One counter would make simultaneous jobs abort.
 */
export const slotsIn = collectionOf<{
  userId: string;
  resetsAt: number;
  heldUntil: number;
}>('aiSlots');

/** Today's slots that nobody holds. Days end at midnight UTC. */
export async function freeSlots({ db, now }: Server, userId: string) {
  const resetsAt = (Math.floor(now() / DAY) + 1) * DAY;
  const { docs } = await slotsIn(db)
    .where('userId', '==', userId)
    .where('resetsAt', '==', resetsAt)
    .get();
  const free = Array.from({ length: AI_LIMITS.jobsADay }, (_, number) => {
    const ref = slotsIn(db).doc(`${userId}_${resetsAt}_${number}`);
    return { ref, last: docs.find(({ id }) => id === ref.id) };
  }).filter(({ last }) => !last || last.data().heldUntil <= now());
  return { free, resetsAt };
}

export interface Claim {
  ref: DocumentReference;
  resetsAt: number;
  /** Holds while no other job has taken the slot over. */
  own: Precondition;
}

/** Stores a job and takes a slot for it, both or neither. Nothing if the job is there already. */
export async function admit(
  server: Server,
  job: AiJob,
): Promise<Claim | undefined> {
  const { db } = server;
  const { id, userId, createdAt } = job;
  for (;;) {
    const { free, resetsAt } = await freeSlots(server, userId);
    if ((await jobsIn(db).doc(id).get()).exists) {
      return undefined;
    }
    if (free.length === 0) {
      throw new Refusal(USED_UP);
    }
    const { ref, last } = free[randomInt(free.length)];
    const slot = { userId, resetsAt, heldUntil: createdAt + LEASE };
    const batch = db.batch().create(jobsIn(db).doc(id), job);
    if (last) {
      batch.update(ref, slot, { lastUpdateTime: last.updateTime });
    } else {
      batch.create(ref, slot);
    }
    const written = await batch.commit().catch(error => {
      if (!LOST_RACE.includes(error.code)) {
        throw error;
      }
    });
    if (written) {
      return { ref, resetsAt, own: { lastUpdateTime: written[1].writeTime } };
    }
  }
}

/** Failures cost the user nothing, so they have a limit of their own. */
export async function limitFailures({ db, now }: Server, userId: string) {
  const { docs } = await jobsIn(db)
    .where('userId', '==', userId)
    .where('status', '==', 'failed')
    .where('createdAt', '>', now() - HOUR)
    .orderBy('createdAt')
    .get();
  const blocking = docs.at(-FAILURES_AN_HOUR)?.data();
  if (blocking) {
    const wait = Math.ceil((blocking.createdAt + HOUR - now()) / MINUTE);
    throw new Refusal(`Too many AI jobs failed. Try again in ${wait} min.`);
  }
}
