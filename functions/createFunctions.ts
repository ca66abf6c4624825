import { initializeApp } from 'firebase-admin/app';
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { asJson, CALL_SECONDS } from '../model/calls/contract';
import { messageOf, Refusal } from '../model/Refusal';
import type { Server } from './area';
import { AREAS } from './areas';
import { NotSignedIn } from './caller';
import type { ServerParts } from './parts';
import { answer, createServer, runNightly } from './server';

// A fault is `unknown`, because the SDK reports a lost connection as `internal`.
function toHttpsError(error: unknown): never {
  if (!(error instanceof Refusal)) {
    logger.error(error);
    throw new HttpsError('unknown', messageOf(error));
  }
  throw new HttpsError(
    error instanceof NotSignedIn ? 'unauthenticated' : 'failed-precondition',
    error.message,
    // The SDK adds a status code to the message, and leaves the details alone.
    error.message,
  );
}

/** Every Cloud Function, by name. The parts are made at the first request, when secrets can be read. */
export function createFunctions(makeParts: () => ServerParts) {
  const app = initializeApp();
  let made: Server | undefined;
  const server = () => (made ??= createServer(app, makeParts()));

  const api = onCall(
    { memory: '1GiB', timeoutSeconds: CALL_SECONDS },
    ({ auth, data, rawRequest }) => {
      // Google's front end adds the last address. Any before it are the sender's own claim.
      const address = rawRequest
        .get('x-forwarded-for')
        ?.split(',')
        .pop()
        ?.trim();
      return answer(server(), { token: auth?.token, address }, data).then(
        asJson,
        toHttpsError,
      );
    },
  );
  const nightly = onSchedule(
    { schedule: 'every day 03:00', timeoutSeconds: 1800 },
    () => runNightly(server()),
  );
  return AREAS.reduce(
    (all, area) => ({ ...all, ...area.functions?.(server) }),
    { api, nightly },
  );
}
