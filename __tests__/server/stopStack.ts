import { once } from 'node:events';

export default async function stopStack() {
  if (globalThis.testStack?.kill('SIGINT')) {
    await once(globalThis.testStack, 'exit');
  }
}
