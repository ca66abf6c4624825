import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';
import type { Status } from '../model/calls/accounts';
import type { Contract, OutputOf } from '../model/calls/contract';
import type { Feature } from '../model/plans';
import type { Dashboard } from '../model/records';
import type { User } from '../model/user';
import type { ServerParts } from './parts';

export interface Server {
  db: Firestore;
  auth: Auth;
  parts: ServerParts;
  areas: Area[];
  now: () => number;
}

export interface Caller {
  /** Whom the token names, before any check. Undefined for a guest. */
  claimedId?: string;
  /** The network address that the call came from. */
  address?: string;
  /** Null for a guest and for a session that has ended. */
  find(): Promise<User | null>;
  /** The signed-in user, with the plan brought up to date. Refuses anyone else. */
  user(): Promise<User>;
  /** The same, and refuses a plan without the feature. */
  userWith(feature: Feature): Promise<User>;
}

export interface Context extends Server {
  caller: Caller;
}

export type Handlers<Calls extends Record<string, Contract>> = {
  [Name in keyof Calls]: (
    context: Context,
    input: z.output<Calls[Name]['input']>,
  ) => Promise<OutputOf<Calls[Name]>>;
};

/** One part of the product on the server. Its jobs may be cut off, so each must bear running twice. */
export interface Area<Calls extends Record<string, Contract> = {}> {
  calls: Handlers<Calls>;
  /** Runs once a dashboard has been deleted, and so made private. */
  dashboardDeleted?(server: Server, id: string): Promise<unknown>;
  /** Runs before a dashboard is removed for good, by the purge or with its account. */
  dashboardPurged?(server: Server, id: string): Promise<unknown>;
  /** Runs some time after a change of content, and not always in order. */
  dashboardEdited?(
    server: Server,
    id: string,
    change: { before: Dashboard; after: Dashboard },
  ): Promise<unknown>;
  nightly?(server: Server): Promise<unknown>;
  /** Removes every record and file that the area keeps for a user. */
  eraseUser?(server: Server, user: User): Promise<unknown>;
  status?(server: Server): Status;
  /** Cloud Functions of its own, such as triggers, by their deployed names. */
  functions?(server: () => Server): Record<string, unknown>;
}
