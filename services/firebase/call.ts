import type { Auth } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { CallName, CallOutput } from '../../model/calls';
import { asJson, CALL_SECONDS } from '../../model/calls/contract';
import type { Call } from '../backend';
import { PATIENCE_MS } from '../inTime';
import { explain, hasCode } from './errors';

/** These may need all the time that the server gives a call. */
const LONG_CALLS: CallName[] = [
  'buildDashboard',
  'generateChord',
  'exportDashboard',
  'deleteAccount',
];

export function createCall(auth: Auth): Call {
  return async (name, input) => {
    const api = httpsCallable(getFunctions(auth.app), 'api', {
      timeout: LONG_CALLS.includes(name) ? CALL_SECONDS * 1000 : PATIENCE_MS,
    });
    await auth.authStateReady();
    const sender = auth.currentUser;
    try {
      // The SDK would carry on as a guest if it could not renew the token.
      await sender?.getIdToken();
      const { data } = await api(asJson({ name, input }));
      return data as CallOutput<typeof name>;
    } catch (error) {
      if (
        hasCode(error, 'functions/unauthenticated') &&
        sender &&
        sender === auth.currentUser
      ) {
        await auth.signOut();
      }
      return explain(error);
    }
  };
}
