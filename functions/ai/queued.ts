const lasts = new Map<string, Promise<unknown>>();

/** Runs the work after all other work that this process has under the same key. */
export function queued(key: string, work: () => Promise<unknown>) {
  const mine: Promise<unknown> = (lasts.get(key) ?? Promise.resolve())
    .then(work, work)
    .finally(() => lasts.get(key) === mine && lasts.delete(key));
  lasts.set(key, mine);
  return mine;
}
