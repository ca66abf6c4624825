import type { Entry } from '../../model/entry';
import type { Plan } from '../../model/plans';
import { hasRoom, oldestOf, READ_ONLY, type Allowance } from '../../model/slot';
import type { Summary } from './types';

/** The slot as the server has it, or will have once it has seen the queue. */
export const allowanceOf = (plan: Plan, entries: Entry[]): Allowance => ({
  plan,
  freeSlot:
    oldestOf(entries.filter(({ uploaded }) => uploaded)) ??
    oldestOf(entries.filter(({ damaged }) => !damaged)),
});

export function summariesOf(plan: Plan, entries: Entry[]): Summary[] {
  const allowance = allowanceOf(plan, entries);
  return entries.map(entry =>
    hasRoom(allowance, entry.id) ? entry : { ...entry, locked: READ_ONLY },
  );
}
