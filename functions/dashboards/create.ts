import type { Transaction } from 'firebase-admin/firestore';
import type { Content } from '../../model/content';
import { extended } from '../../model/lineage';
import { newDashboard } from '../../model/records';
import { Refusal } from '../../model/Refusal';
import { NO_ROOM } from '../../model/slot';
import { snapshotOf } from '../../model/snapshot';
import type { Server } from '../area';
import { revise } from './store';

interface Order {
  ownerId: string;
  /** A second order with the same id changes nothing. */
  id: string;
  content: Content;
  sourceDashboardId?: string;
}

/**
 * Makes a private dashboard, or refuses if its owner's plan has no room.
 * `alongside` adds writes that happen exactly when the dashboard is made.
 */
export function createDashboard(
  server: Server,
  order: Order,
  alongside?: (transaction: Transaction) => void,
) {
  const now = server.now();
  const edit = {
    snapshot: snapshotOf(order.content),
    lineage: extended([], 'server'),
    rev: 0,
    editedAt: now,
  };
  const made = {
    ...newDashboard(order.ownerId, edit, now),
    sourceDashboardId: order.sourceDashboardId ?? null,
  };
  return server.db.runTransaction(async transaction => {
    const outcome = await revise(server, transaction, order, found => {
      if (!found.dashboard && !found.room) {
        throw new Refusal(NO_ROOM);
      }
      return { dashboard: found.dashboard ?? made };
    });
    if (outcome.dashboard === made) {
      alongside?.(transaction);
    }
  });
}
