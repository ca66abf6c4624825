import type { Pocket } from '../services/tabs';

/** What `localStorage` has no room for waits in memory. */
export function createPocket(): Pocket {
  const spilled = new Map<string, string>();
  return {
    put(key, text) {
      try {
        localStorage.setItem(key, text);
      } catch {
        spilled.set(key, text);
      }
    },
    remove: key => spilled.delete(key) || localStorage.removeItem(key),
    entries: () => [...Object.entries(localStorage), ...spilled],
    atRisk: () => spilled.size > 0,
  };
}
