import type { Tabs, Written } from '../services/tabs';
import { createPocket } from './pocket';

export function createTabs(): Tabs {
  const channel = new BroadcastChannel('tonequilt');
  let kept: Promise<boolean> | undefined;
  return {
    exclusive: async (name, job) => await navigator.locks.request(name, job),
    announce(written) {
      channel.postMessage(written);
      // Once there is something to lose, ask the browser not to clear it when the disk runs low.
      kept ??= navigator.storage.persist();
    },
    listen(listener) {
      const hear = ({ data }: MessageEvent<Written>) => listener(data);
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
    onFocus(listener) {
      window.addEventListener('focus', listener);
      return () => window.removeEventListener('focus', listener);
    },
    pocket: createPocket(),
  };
}
