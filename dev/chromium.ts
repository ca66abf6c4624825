import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser that tests and benchmarks drive: `CHROMIUM_PATH`, or the first on `PATH`. */
export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    )
    .find(existsSync);
