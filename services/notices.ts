import { messageOf } from '../model/Refusal';
import { watchable } from './watchable';

export interface Notice {
  text: string;
  /** A problem stays until it is dismissed. Anything else goes by itself. */
  problem?: boolean;
  action?: { label: string; run: () => void };
}

/** Messages shown over whichever screen is open. */
export function createNotices() {
  const shown = watchable<Notice[]>([]);
  const without = ({ text }: Notice) =>
    shown.get().filter(other => other.text !== text);
  const post = (notice: Notice) => shown.set([...without(notice), notice]);
  return {
    shown,
    post,
    report: (error: unknown) => post({ text: messageOf(error), problem: true }),
    dismiss: (notice: Notice) => shown.set(without(notice)),
  };
}

export type Notices = ReturnType<typeof createNotices>;
