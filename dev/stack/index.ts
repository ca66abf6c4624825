import { context } from 'esbuild';
import { join, resolve } from 'node:path';
import { functionsBundle } from '../../scripts/functionsBundle';
import { adminOf } from '../admin';
import type { Ports } from '../ports';
import { seed } from '../seed';
import { startStandIns } from '../standIns';
import { Refusal } from '../../model/Refusal';
import { startEmulators } from './emulators';
import { preflight } from './preflight';

interface Options {
  ports: Ports;
  /** Where accounts and records are kept between runs. Without it, each run starts empty. */
  data?: string;
  /** Serves the web app, no sooner than `backEnd` resolves. */
  serveWeb?: (backEnd: Promise<void>) => Promise<unknown>;
}

async function startBackEnd({ ports, data }: Options) {
  const folder = resolve(`dist/stack-${ports.hub}`);
  const bundler = await context(
    functionsBundle('dev/functions/index.ts', join(folder, 'functions')),
  );
  await bundler.rebuild();
  await bundler.watch();
  await startStandIns(ports);
  await startEmulators(ports, folder, data);
  await seed(adminOf(ports));
}

/** Starts the whole stack, which then runs until this process is told to stop. */
export async function runStack(options: Options) {
  const { ports, serveWeb } = options;
  const { web, ...rest } = ports;
  process.env.VITE_STACK_PORTS = JSON.stringify(ports);
  try {
    await preflight(serveWeb ? { web, ...rest } : rest);
    const backEnd = startBackEnd(options);
    await Promise.all([backEnd, serveWeb?.(backEnd)]);
  } catch (error) {
    console.error(error instanceof Refusal ? error.message : error);
    process.exit(1);
  }
}
