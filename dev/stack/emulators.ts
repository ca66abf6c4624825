import { spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import release from '../../firebase.json';
import type { Ports } from '../ports';
import { HOST, PROJECT_ID } from '../project';

const READY = 'All emulators ready';

/** The CLI narrates every request. Only its faults, and those of our functions, are passed on. */
const FAULT = /error|failed|^>.*"severity":"WARNING"/i;

function configFor(ports: Ports) {
  const names = [
    'auth',
    'functions',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const;
  return {
    firestore: { rules: resolve(release.firestore.rules) },
    functions: { ...release.functions, source: 'functions' },
    emulators: {
      ...Object.fromEntries(
        names.map(name => [name, { host: HOST, port: ports[name] }]),
      ),
      firestore: {
        host: HOST,
        port: ports.firestore,
        websocketPort: ports.websocket,
      },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Keeps the CLI off the network, and apart from other copies of it and the developer's own login. */
function isolatedIn(home: string) {
  mkdirSync(join(home, 'configstore'));
  writeFileSync(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Finds the functions through a file instead of a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Runs the emulators on the bundle in `folder`/functions. They and this process end together. */
export async function startEmulators(
  ports: Ports,
  folder: string,
  data?: string,
) {
  writeFileSync(
    join(folder, 'firebase.json'),
    JSON.stringify(configFor(ports)),
  );
  const home = mkdtempSync(join(tmpdir(), 'tonequilt-'));
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(data ? [`--import=${data}`, `--export-on-exit=${data}`] : []),
    ],
    {
      cwd: folder,
      env: {
        ...process.env,
        ...isolatedIn(home),
        STACK_PORTS: JSON.stringify(ports),
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      // Ctrl-C must reach it once, from us: a second signal makes it quit without saving.
      detached: true,
    },
  );
  const stop = () => cli.killed || cli.kill('SIGINT');
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(event, stop);
  }
  cli.on('exit', () => {
    rmSync(home, { recursive: true, force: true });
    if (!cli.killed) {
      console.error(`The emulators stopped. Their logs are in ${folder}.`);
    }
    process.exit(cli.killed ? 0 : 1);
  });

  await new Promise<void>(ready => {
    createInterface(cli.stdout).on('line', line => {
      if (line.includes(READY)) {
        ready();
      } else if (FAULT.test(line)) {
        console.error(line);
      }
    });
  });
}
