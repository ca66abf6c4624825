import type { Content } from '../../model/content';
import type { Entry } from '../../model/entry';
import type { Watchable } from '../watchable';

export interface Summary extends Entry {
  /** Why it cannot be edited, in the user's words. */
  locked?: string;
}

export type SaveState =
  { status: 'saved' | 'saving' } | { status: 'failed'; reason: string };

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
}
