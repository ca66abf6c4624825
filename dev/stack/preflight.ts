import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { Refusal } from '../../model/Refusal';
import { HOST } from '../project';

const PROGRAMS = {
  firebase:
    'The Firebase CLI is missing. Install firebase-tools 14, so that `firebase` is on PATH.',
  java: 'Java is missing. The Firestore emulator needs Java 17 or later on PATH.',
};

export async function isBusy(port: number) {
  const probe = createServer().listen(port, HOST);
  try {
    await once(probe, 'listening');
    await once(probe.close(), 'close');
    return false;
  } catch {
    return true;
  }
}

/** Refuses, in one line, if a program is missing or a port is taken. */
export async function preflight(ports: Record<string, number>) {
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (spawnSync(`command -v ${program}`, { shell: true }).status !== 0) {
      throw new Refusal(advice);
    }
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isBusy(port)) {
      throw new Refusal(
        `Port ${port} (${name}) is busy. Stop what is using it, or move every port with PORT_OFFSET=10.`,
      );
    }
  }
}
