import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../model/Refusal';
import type { Server } from './area';
import { collectionOf, deleteAll, idFor } from './store';

const MINUTE = 60_000;

const throttles = collectionOf<{ used: number; expiresAt: number }>(
  'throttles',
);

/** Counts one use of `key`, and refuses those past `perHour` with `reason` and the time to wait. */
export const throttle = (
  { db, now }: Server,
  key: string,
  perHour: number,
  reason: string,
) =>
  db.runTransaction(async transaction => {
    const ref = throttles(db).doc(idFor(key));
    const last = (await transaction.get(ref)).data();
    const { used, expiresAt } =
      last && last.expiresAt > now()
        ? last
        : { used: 0, expiresAt: now() + 60 * MINUTE };
    if (used >= perHour) {
      const wait = Math.ceil((expiresAt - now()) / MINUTE);
      throw new Refusal(`${reason} Try again in ${wait} min.`);
    }
    transaction.set(ref, { used: used + 1, expiresAt });
  });

export const refundThrottle = ({ db }: Server, key: string) =>
  throttles(db)
    .doc(idFor(key))
    .update({ used: FieldValue.increment(-1) });

export const clearThrottle = ({ db }: Server, key: string) =>
  throttles(db).doc(idFor(key)).delete();

export const sweepThrottles = ({ db, now }: Server) =>
  deleteAll(throttles(db).where('expiresAt', '<=', now()));
