import { Refusal, UNREACHABLE } from '../../model/Refusal';
import type { Backend } from '../backend';
import { inTime } from '../inTime';

/** One account's way to the server. Once it is closed, no late answer gets through. */
export function createLink(reach: () => Promise<Backend>) {
  const waiting = new Set<() => void>();
  let closed = false;

  function ask<Answer>(request: (backend: Backend) => Promise<Answer>) {
    let giveUp = () => {};
    return new Promise<Answer>((resolve, reject) => {
      giveUp = () => reject(new Refusal(UNREACHABLE));
      waiting.add(giveUp);
      return closed
        ? giveUp()
        : inTime(reach().then(request)).then(resolve, reject);
    }).finally(() => waiting.delete(giveUp));
  }

  return {
    ask,
    close() {
      closed = true;
      waiting.forEach(giveUp => giveUp());
    },
  };
}

export type Ask = ReturnType<typeof createLink>['ask'];
