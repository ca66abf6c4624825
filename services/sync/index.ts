import { isOutOfReach, messageOf } from '../../model/Refusal';
import type { Desk } from '../shelf/desk';
import { GUEST } from '../shelf/store';
import type { SyncState } from '../shelf/types';
import { watchable } from '../watchable';
import { pull } from './pull';
import { push } from './push';
import type { ResultLog } from './results';

const RETRY_MS = { first: 2000, longest: 60_000 };

/** Keeps an account's shelf in step with the server. For the guest it does nothing. */
export function createSync(
  desk: Desk,
  results: ResultLog,
  opened: Promise<void>,
) {
  const { owner, tabs, online, foreground, plan } = desk;
  const state = watchable<SyncState>({ status: 'idle' });
  let active = owner !== GUEST;
  let waiting = false;
  let mustPull = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function exchange(mended?: string) {
    const pulling = mustPull || Boolean(mended);
    waiting = mustPull = false;
    const refusals: unknown[] = [];
    const sending = [() => push(desk), results.push];
    // A pull after sending passes over what was sent, and may show room for a dashboard that had none.
    const reading = [() => pull(desk, mended), results.pull, () => push(desk)];
    for (const step of pulling ? [...sending, ...reading] : sending) {
      await step().catch(error => refusals.push(error));
      if (refusals.some(isOutOfReach)) {
        break;
      }
    }
    if (refusals.length > 0) {
      mustPull ||= pulling;
      throw refusals[0];
    }
  }

  async function run(mended?: string) {
    clearTimeout(retry);
    // Or a silent server would look busy for most of the time.
    if (state.get().status !== 'unreachable') {
      state.set({ status: 'syncing' });
    }
    try {
      await exchange(mended);
      failures = 0;
      state.set({ status: 'idle' });
    } catch (error) {
      state.set(
        isOutOfReach(error)
          ? { status: online.get() ? 'unreachable' : 'offline' }
          : { status: 'failed', reason: messageOf(error) },
      );
      if (active && online.get()) {
        const wait = Math.min(
          RETRY_MS.first * 2 ** failures++,
          RETRY_MS.longest,
        );
        retry = setTimeout(send, wait);
      }
      throw error;
    }
  }

  const inTurn = (job: () => Promise<void>) =>
    opened.then(() =>
      active ? tabs.exclusive(`sync/${owner}`, job) : undefined,
    );

  /** In the background: a failure shows in `state`. */
  function send() {
    if (!waiting) {
      waiting = true;
      inTurn(() => run()).catch(() => undefined);
    }
  }

  function refresh() {
    mustPull ||= foreground.get();
    send();
  }

  const stops = [
    online.subscribe(refresh),
    foreground.subscribe(refresh),
    plan.subscribe(refresh),
    tabs.onFocus(refresh),
  ];
  refresh();

  return {
    state,
    send,
    refresh,
    /** Sends and pulls at once, and rejects if it can't. */
    now: (mended?: string) =>
      inTurn(() => {
        mustPull = true;
        return run(mended);
      }),
    close() {
      active = false;
      clearTimeout(retry);
      stops.forEach(stop => stop());
    },
  };
}
