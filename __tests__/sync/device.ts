// The app's real shelf on a store in memory, for tests that play one or more devices.
import { BLANK } from '../../model/content';
import { OFFLINE, Refusal } from '../../model/Refusal';
import { createTabs } from '../../phone/tabs';
import { createNotices } from '../../services/notices';
import { createShelf } from '../../services/shelf/shelf';
import { GUEST } from '../../services/shelf/store';
import { watchable } from '../../services/watchable';

export const titled = (title, widgets = []) => ({ ...BLANK, title, widgets });

export const rename = (shelf, id, title) =>
  shelf.update(id, content => ({ ...content, title }));

export const summaryOf = (shelf, id) =>
  shelf.summaries.get().find(one => one.id === id);

export const titlesOn = shelf =>
  shelf.summaries
    .get()
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ title }) => title)
    .sort();

/** `gate` comes before and after each operation, and may delay it, fail it or never let it end. */
export function storageOn(disk, gate) {
  const operations = {
    getItem: key => disk.get(key) ?? null,
    getMany: keys =>
      Object.fromEntries(keys.map(key => [key, disk.get(key) ?? null])),
    getAllKeys: () => [...disk.keys()],
    setMany: texts =>
      Object.entries(texts).forEach(entry => disk.set(...entry)),
    removeMany: keys => keys.forEach(key => disk.delete(key)),
  };
  return Object.fromEntries(
    Object.entries(operations).map(([name, operate]) => [
      name,
      input =>
        gate(name)
          .then(() => operate(input))
          .finally(() => gate('done')),
    ]),
  );
}

const running = new Set();

export function closeShelves() {
  running.forEach(shelf => shelf.close());
  running.clear();
}

export function makeDevice({
  owner = GUEST,
  plan = 'plus',
  backend,
  now = () => Date.now(),
} = {}) {
  const listeners = new Set();
  const device = {
    disk: new Map(),
    tabs: createTabs(),
    online: watchable(true),
    foreground: watchable(true),
    plan: watchable(plan),
    notices: createNotices(),
    gate: () => Promise.resolve(),
    told: () => device.notices.shown.get().map(({ text }) => text),

    /** Starts the app, or another tab of it. */
    start(parts = {}) {
      let own;
      const shelf = createShelf({
        ...device,
        owner,
        now,
        storage: storageOn(
          device.disk,
          parts.gate ?? (name => device.gate(name)),
        ),
        tabs: {
          ...device.tabs,
          announce: written =>
            listeners.forEach(other => other !== own && other(written)),
          listen(listener) {
            listeners.add((own = listener));
            return () => listeners.delete(listener);
          },
        },
        reach: () =>
          device.online.get()
            ? Promise.resolve(backend)
            : Promise.reject(new Refusal(OFFLINE)),
        doubtPlan() {},
        ...parts,
      });
      running.add(shelf);
      return shelf;
    },

    /** The same, once it has read its store and tried the server. */
    async open(parts?) {
      const shelf = device.start(parts);
      await shelf.sync().catch(() => undefined);
      return shelf;
    },
  };
  return device;
}
