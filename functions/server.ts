import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { CALLS, type CallName } from '../model/calls';
import type { Contract } from '../model/calls/contract';
import { Refusal } from '../model/Refusal';
import type { Handlers, Server } from './area';
import { AREAS } from './areas';
import { callerOf, type Origin } from './caller';
import type { ServerParts } from './parts';
import { tryEach } from './tryEach';

const UNREADABLE =
  "The server couldn't read that. Update the app and try again.";

const requestSchema = z.object({
  name: z.enum(Object.keys(CALLS) as CallName[]),
  input: z.optional(z.unknown()),
});

const handlers: Handlers<Record<CallName, Contract>> = Object.assign(
  {},
  ...AREAS.map(area => area.calls),
);

/** Refuses in the schema's own words, where it has any. */
function read<Value>(schema: z.ZodMiniType<Value>, data: unknown) {
  const result = schema.safeParse(data, { error: () => UNREADABLE });
  if (!result.success) {
    throw new Refusal(result.error.issues[0].message);
  }
  return result.data;
}

export const createServer = (app: App, parts: ServerParts): Server => ({
  db: getFirestore(app),
  auth: getAuth(app),
  parts,
  areas: AREAS,
  now: Date.now,
});

/** Checks a request against its contract and runs its handler. */
export async function answer(server: Server, origin: Origin, request: unknown) {
  const { name, input } = read(requestSchema, request);
  const context = { ...server, caller: callerOf(server, origin) };
  return handlers[name](context, read<unknown>(CALLS[name].input, input));
}

export const runNightly = (server: Server) =>
  tryEach(server.areas, area => area.nightly?.(server));
