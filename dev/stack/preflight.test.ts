import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { HOST } from '../project';
import { preflight } from './preflight';

jest.mock('node:child_process');

const install = programs =>
  spawnSync.mockImplementation(line => ({
    status: programs.test(line) ? 0 : 1,
  }));

test('a missing program is named', async () => {
  install(/firebase/);
  await expect(preflight({})).rejects.toThrow('Java is missing');
});

test('a busy port is named, until it is free', async () => {
  install(/firebase|java/);
  const holder = createServer().listen(0, HOST);
  await once(holder, 'listening');
  const ports = { web: holder.address().port };
  await expect(preflight(ports)).rejects.toThrow(
    `Port ${ports.web} (web) is busy`,
  );
  await once(holder.close(), 'close');
  await expect(preflight(ports)).resolves.toBeUndefined();
});
