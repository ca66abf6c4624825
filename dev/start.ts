// `npm run dev`
import { resolve } from 'node:path';
import { adminOf } from './admin';
import { DEV_PORTS as ports } from './ports';
import { urlOf } from './project';
import { emailOf, LOGINS, PASSWORD } from './seed';
import { seedCommunity } from './seedCommunity';
import { runStack } from './stack';
import { webConfig } from './stack/web';

async function serveWeb(backEnd: Promise<void>) {
  const { createServer } = await import('vite');
  const server = await createServer(webConfig(ports));
  await backEnd;
  await seedCommunity(adminOf(ports));
  await server.listen();
}

console.log('Starting the emulators…');
runStack({ ports, data: resolve('.dev-data'), serveWeb }).then(() =>
  console.log(`
Tonequilt  ${urlOf(ports.web)}
Mailbox    ${urlOf(ports.standIns)}
Logins     ${LOGINS.map(({ id }) => emailOf(id)).join(', ')}
Moderator  ${emailOf('moderator')}
Password   ${PASSWORD}

Ctrl-C saves the data and stops everything.`),
);
