import type { Auth } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';
import type { CallOutput } from '../../model/calls';
import { asJson, CALL_SECONDS } from '../../model/calls/contract';
import type { Call } from '../backend';
import { explain, hasCode } from './errors';

export function createCall(auth: Auth): Call {
  const api = httpsCallable(getFunctions(auth.app), 'api', {
    timeout: CALL_SECONDS * 1000,
  });
  return async (name, input) => {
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
