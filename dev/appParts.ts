import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { FakeBilling } from './FakeBilling';
import type { Ports } from './ports';
import { HOST, urlOf } from './project';

/** What both development entries hand to the app. */
export const appParts = (
  loadFirebase: () => Promise<{ openAuth(options: FirebaseOptions): Auth }>,
  ports: Ports,
  host = HOST,
) => ({
  billing: new FakeBilling(urlOf(ports.standIns, host)),
  async connect() {
    const [{ openAuth }, { connectEmulators }] = await Promise.all([
      loadFirebase(),
      import('./connectEmulators'),
    ]);
    return connectEmulators(openAuth, ports, host);
  },
});
