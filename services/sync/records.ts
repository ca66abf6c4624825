import type { Dashboard, Version } from '../../model/records';
import type { Edit } from '../../model/snapshot';

export type Synced = 'dashboards' | 'gameResults';

export interface Found {
  id: string;
  /** When the server stored it, in microseconds. */
  stamp: number;
  fields: object;
}

export interface Page {
  found: Found[];
  next?: () => Promise<Page>;
}

/** What a device reads and writes in Firestore itself. A write gives false if the rules refuse it. */
export interface Records {
  create(
    id: string,
    dashboard: Dashboard,
    claimsSlot: boolean,
  ): Promise<boolean>;
  update(id: string, edit: Edit): Promise<boolean>;
  addResult(userId: string, result: { id: string }): Promise<boolean>;
  /** An owner's documents that were stored after the first stamp, and not at any of the others. */
  changes(name: Synced, owner: string, seen: number[]): Promise<Page>;
  versions(
    ownerId: string,
    id: string,
    conflictsOnly: boolean,
  ): Promise<Version[]>;
}
