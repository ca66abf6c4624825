import { OFFLINE, Refusal } from '../../model/Refusal';
import type { Backend } from '../backend';

const PATIENCE_MS = 45_000;

export const isOffline = (error: unknown) =>
  error instanceof Refusal && error.message === OFFLINE;

/** One account's way to the server. Once it is closed, no late answer gets through. */
export function createLink(reach: () => Promise<Backend>) {
  const waiting = new Set<() => void>();
  let closed = false;
  return {
    ask: <Answer>(request: (backend: Backend) => Promise<Answer>) =>
      new Promise<Answer>((resolve, reject) => {
        const timer = setTimeout(giveUp, PATIENCE_MS);
        function giveUp() {
          clearTimeout(timer);
          waiting.delete(giveUp);
          reject(new Refusal(OFFLINE));
        }
        waiting.add(giveUp);
        if (closed) {
          giveUp();
        } else {
          reach().then(request).then(resolve, reject).then(giveUp);
        }
      }),
    close() {
      closed = true;
      waiting.forEach(giveUp => giveUp());
    },
  };
}

export type Ask = ReturnType<typeof createLink>['ask'];
