import dayjs from 'dayjs';
import { PLAN_NAMES } from '../../model/plans';
import type { Account } from '../../services/session';

/** "Free", or "Plus, paid until 4 Feb 2027". */
export function planText(account: Account | null) {
  const name = PLAN_NAMES[account?.plan ?? 'free'];
  return account?.planExpiresAt
    ? `${name}, paid until ${dayjs(account.planExpiresAt).format('D MMM YYYY')}`
    : name;
}
