import type { Tabs } from '../services/tabs';

/** A phone runs one copy of the app, and lets it finish its writes in the background. */
export function createTabs(): Tabs {
  const lastJobs = new Map<string, Promise<unknown>>();
  const texts = new Map<string, string>();
  return {
    exclusive(name, job) {
      const turn = Promise.resolve(lastJobs.get(name)).then(job, job);
      lastJobs.set(name, turn);
      return turn;
    },
    announce() {},
    listen: () => () => {},
    onFocus: () => () => {},
    pocket: {
      put: (key, text) => texts.set(key, text),
      remove: key => texts.delete(key),
      entries: () => [...texts],
      atRisk: () => texts.size > 0,
    },
  };
}
