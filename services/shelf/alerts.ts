import type { Entry } from '../../model/entry';
import type { Desk } from './desk';

export const alertText = ({ title, alert }: Entry) =>
  alert?.reason === 'plan'
    ? `“${title}” is read-only on the Free plan, so your last edit is kept in its History.`
    : `“${title}” was edited in two places. The later edit won, and the other is kept in its History.`;

/** Tells the user once of each edit that is set aside from now on. */
export function announceAlerts({ store, notices }: Desk) {
  const told = new Set(store.entries.get().map(({ alert }) => alert?.editId));
  store.entries.subscribe(() => {
    for (const entry of store.entries.get()) {
      if (entry.alert && !told.has(entry.alert.editId)) {
        told.add(entry.alert.editId);
        notices.post({ text: alertText(entry), problem: true });
      }
    }
  });
}
