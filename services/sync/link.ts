import { OFFLINE, Refusal } from '../../model/Refusal';
import type { Backend } from '../backend';

const PATIENCE_MS = 45_000;

export const isOffline = (error: unknown) =>
  error instanceof Refusal && error.message === OFFLINE;

/** One account's way to the server. Once it is closed, no late answer gets through. */
export function createLink(reach: () => Promise<Backend>) {
  const waiting = new Set<() => void>();
  let closed = false;

  function ask<Answer>(request: (backend: Backend) => Promise<Answer>) {
    let giveUp = () => {};
    const timer = setTimeout(() => giveUp(), PATIENCE_MS);
    return new Promise<Answer>((resolve, reject) => {
      giveUp = () => reject(new Refusal(OFFLINE));
      waiting.add(giveUp);
      return closed ? giveUp() : reach().then(request).then(resolve, reject);
    }).finally(() => {
      clearTimeout(timer);
      waiting.delete(giveUp);
    });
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
