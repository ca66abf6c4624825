import type { Content } from '../../model/content';
import type { Entry } from '../../model/entry';
import type { Version } from '../../model/records';
import type { Watchable } from '../watchable';

export interface Summary extends Entry {
  /** Why it cannot be edited, in the user's words. */
  locked?: string;
}

export type SaveState =
  { status: 'saved' | 'saving' } | { status: 'failed'; reason: string };

export type SyncState =
  | { status: 'idle' | 'syncing' | 'offline' | 'unreachable' }
  | { status: 'failed'; reason: string };

/** One open Editor's hold on a dashboard. */
export interface Editing {
  /** What the Editor starts from. It changes only when a copy from elsewhere takes over. */
  base: Watchable<Content>;
  saving: Watchable<SaveState>;
  /** Saves one second after the last change. */
  change(content: Content): void;
  /** Saves now. A failure shows in `saving`. */
  flush(): Promise<void>;
  /** Saves now and lets go. */
  close(): Promise<void>;
}

export interface History {
  /** The newest first. Without the paid feature, only the copies that lost a conflict. */
  list(id: string): Promise<Version[]>;
  /** Gives the new version's number. */
  save(id: string): Promise<number>;
  restore(id: string, number: number): Promise<void>;
}

/** Game results as they are stored, in no order. Nothing until they have been read, which watching begins. */
export interface Results extends Watchable<unknown[] | undefined> {
  /** Its fields, with the account's `userId`, become `gameResults/{id}`. */
  add(result: { id: string }): Promise<void>;
}

/** The dashboards of one account, or of the guest, on this device. Failures are `Refusal`s. */
export interface Shelf {
  /** Deleted ones too. Nothing until the store has been read. */
  summaries: Watchable<Summary[] | undefined>;
  /** Whether the plan allows one more. */
  hasRoom(): boolean;
  /** Gives the new dashboard's id. */
  create(content: Content): Promise<string>;
  read(id: string): Promise<Content>;
  /** One change from outside the Editor, such as a new title. */
  update(id: string, change: (content: Content) => Content): Promise<void>;
  edit(id: string): Promise<Editing>;
  remove(id: string): Promise<void>;
  restore(id: string): Promise<void>;
  /** Saves open Editors, sends the queue and takes in what has changed. */
  sync(): Promise<void>;
  syncState: Watchable<SyncState>;
  dismissAlert(id: string): Promise<void>;
  /** Replaces a damaged dashboard with the account's copy. */
  mend(id: string): Promise<void>;
  history: History;
  results: Results;
}
