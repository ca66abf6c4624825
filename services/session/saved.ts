import type * as z from 'zod/mini';
import type { Notices } from '../notices';
import type { Parts } from '../parts';
import type { Settable } from '../watchable';

const NOT_SAVED =
  "Your settings couldn't be saved on this device. Free some space.";

/** Small values in the local store. One that is missing or damaged reads as undefined. */
export const createSaved = ({ storage }: Parts, notices: Notices) => ({
  read: <Value>(key: string, schema: z.ZodMiniType<Value>) =>
    storage
      .getItem(`session/${key}`)
      .then(text => schema.parse(JSON.parse(text ?? '')))
      .catch(() => undefined),
  write: (key: string, value: unknown) =>
    storage
      .setItem(`session/${key}`, JSON.stringify(value))
      .catch(() => notices.post({ text: NOT_SAVED, problem: true })),
  remove: (key: string) => storage.removeItem(`session/${key}`),
});

export type Saved = ReturnType<typeof createSaved>;

/** A value read again is a new object, which would render the whole app for nothing. */
export function setIfChanged<Value>(shown: Settable<Value>, value: Value) {
  if (JSON.stringify(value) !== JSON.stringify(shown.get())) {
    shown.set(value);
  }
}
