import type { Entry } from '../../model/entry';
import { NO_ROOM } from '../../model/slot';
import type { Notice } from '../notices';
import type { Desk } from './desk';

export const alertText = ({ title, alert }: Entry) =>
  alert?.reason === 'plan'
    ? `“${title}” is read-only on the Free plan, so your last edit is kept in its History.`
    : `“${title}” was edited in two places. The later edit won, and the other is kept in its History.`;

export const parkedText = ({ title }: Entry) =>
  `“${title}” stays on this device, read-only. ${NO_ROOM}`;

/** Each problem's notice, under a name that lasts as long as it does. */
function problemsIn(entries: Entry[]) {
  const problems = new Map<string, Notice>();
  for (const entry of entries) {
    if (entry.alert) {
      problems.set(entry.id + entry.alert.editId, {
        text: alertText(entry),
        problem: true,
      });
    }
    if (entry.parked && entry.deletedAt === null) {
      problems.set(entry.id, { text: parkedText(entry), problem: true });
    }
  }
  return problems;
}

/** Tells the user once of each problem that arises from now on, and takes it back once it is solved. */
export function announceProblems({ store, notices }: Desk) {
  const told = problemsIn(store.entries.get());
  store.entries.subscribe(() => {
    const problems = problemsIn(store.entries.get());
    for (const [name, notice] of told) {
      if (!problems.has(name)) {
        told.delete(name);
        notices.dismiss(notice);
      }
    }
    for (const [name, notice] of problems) {
      if (!told.has(name)) {
        told.set(name, notice);
        notices.post(notice);
      }
    }
  });
}
