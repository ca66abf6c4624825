import * as z from 'zod/mini';
import type { Saved } from './saved';

/** Whether this device has ever shown Sign-in. */
export function createWelcome(saved: Saved) {
  let shown = true;
  return {
    wasShown: () => shown,
    markShown() {
      shown = true;
      saved.write('welcomed', true);
    },
    async restore() {
      shown = (await saved.read('welcomed', z.boolean())) ?? false;
    },
  };
}

export type Welcome = ReturnType<typeof createWelcome>;
