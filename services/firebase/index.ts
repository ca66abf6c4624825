import type { Auth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import type { Backend } from '../backend';
import { createCall } from './call';
import { createCommunity } from './community';
import { createLogin } from './login';
import { createProfile } from './profile';
import { createRecords } from './records';

/** Each platform makes `auth` itself, since each keeps the sign-in in its own way. */
export function createBackend(auth: Auth): Backend {
  // It would log every failed request, which its caller already handles.
  setLogLevel('silent');
  const db = getFirestore(auth.app);
  return {
    auth: createLogin(auth),
    call: createCall(auth),
    profile: createProfile(db),
    community: createCommunity(db),
    records: createRecords(db),
  };
}
