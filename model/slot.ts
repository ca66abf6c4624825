import { allows, type Plan } from './plans';

/** What decides which dashboards a user can edit. */
export interface Allowance {
  plan: Plan;
  /** The one dashboard of the Free plan. */
  freeSlot: string | null;
}

export const NO_ROOM =
  'The Free plan has room for one dashboard. Upgrade, or delete the other first.';

export const READ_ONLY =
  'Read-only: the Free plan edits one dashboard. Upgrade, or delete your older ones, to edit this one.';

/** Whether the plan lets this dashboard be edited or, without an id, one more be made. */
export const hasRoom = ({ plan, freeSlot }: Allowance, id?: string) =>
  allows(plan, 'dashboards') || freeSlot === null || freeSlot === id;

interface Candidate {
  id: string;
  createdAt: number;
  deletedAt: number | null;
}

/** The free slot goes to the oldest dashboard that is not deleted. */
export const oldestOf = (candidates: Candidate[]) =>
  candidates
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1))[0]
    ?.id ?? null;
