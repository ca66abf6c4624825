import dayjs from 'dayjs';
import { useRemote, useStatus } from '../../contexts/backend';
import { useOnline } from '../../contexts/services';
import { AI_LIMITS, AI_UNAVAILABLE } from '../../model/ai';
import { OFFLINE } from '../../model/Refusal';

/** With none left, a new day or a failed job may bring some back. */
const RECHECK_MS = 60_000;

/** Today's jobs in words, and whatever stands in the way of another. */
export function useAllowance() {
  const online = useOnline();
  const status = useStatus();
  const { data, refetch } = useRemote(
    ['aiAllowance'],
    ({ call }) => call('aiAllowance', undefined),
    {
      enabled: online,
      refetchInterval: ({ state }) => state.data?.left === 0 && RECHECK_MS,
    },
  );
  const summary =
    data &&
    `${data.left} of ${AI_LIMITS.jobsADay} jobs left today · resets at ${dayjs(data.resetsAt).format('HH:mm')}`;
  const obstacle = online
    ? data?.left === 0 && summary
    : `${OFFLINE}. Reconnect to use AI.`;
  const noModel = status && !status.ai && AI_UNAVAILABLE;
  return { summary, obstacle, noModel, refresh: () => refetch() };
}
