import { spawn } from 'node:child_process';
import { TEST_PORTS } from '../../dev/ports';
import { isBusy } from '../../dev/stack/preflight';

/** Starts the test stack, unless one is running. */
export async function startStack(...flags: string[]) {
  if (await isBusy(TEST_PORTS.hub)) {
    return;
  }
  const stack = spawn(
    process.execPath,
    ['--import=tsx', 'dev/testStack.ts', ...flags],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  globalThis.testStack = stack;
  await new Promise((ready, fail) => {
    stack.stdout.once('data', ready);
    stack.once('exit', () => fail(new Error('The test stack did not start.')));
  });
}

export default () => startStack('--no-web');
