import type { ExportParts } from '../../functions/exports/parts';
import type { Ports } from '../ports';
import { urlOf } from '../project';

/** The `FakeMediaStore` that the stand-ins serve. */
export function exportParts(ports: Ports, now = Date.now): ExportParts {
  const routes = `${urlOf(ports.standIns)}/media`;
  async function ask(method: string, key: string, bytes?: Uint8Array) {
    const url = `${routes}/keys/${encodeURIComponent(key)}?now=${now()}`;
    const body = bytes && new Uint8Array(bytes);
    return (await fetch(url, { method, body })).text();
  }
  return {
    media: {
      async put(key, bytes) {
        await ask('PUT', key, bytes);
      },
      getUrl: async key => `${routes}/${await ask('GET', key)}`,
      async remove(key) {
        await ask('DELETE', key);
      },
    },
  };
}
