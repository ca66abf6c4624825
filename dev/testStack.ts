// The stack that tests run against: empty data and a production-mode build of the web app.
//   npx tsx dev/testStack.ts [--no-web]
import { TEST_PORTS as ports } from './ports';
import { runStack } from './stack';
import { webConfig } from './stack/web';

async function serveWeb(backEnd: Promise<void>) {
  const { build, preview } = await import('vite');
  await build(webConfig(ports));
  await backEnd;
  await preview(webConfig(ports));
}

runStack(
  process.argv.includes('--no-web') ? { ports } : { ports, serveWeb },
).then(() => console.log('The test stack is ready.'));
