import { resolve } from 'node:path';
import type { InlineConfig } from 'vite';
import { securityPolicy } from '../../scripts/securityPolicy';
import type { Ports } from '../ports';
import { HOST } from '../project';

/** Vite's settings for the development entry. */
export function webConfig({ web: port }: Ports): InlineConfig {
  const address = { host: HOST, port, strictPort: true };
  return {
    root: 'dev/web',
    configFile: resolve('vite.config.mts'),
    plugins: [securityPolicy([`http://${HOST}:*`])],
    logLevel: 'error',
    server: address,
    preview: address,
    build: { outDir: resolve(`dist/web-${port}`) },
  };
}
