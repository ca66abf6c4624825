import { doc, getDoc, setDoc, type Firestore } from 'firebase/firestore/lite';
import { userSchema } from '../../model/user';
import type { Profile } from '../backend';
import { explain, hasCode } from './errors';

export function createProfile(db: Firestore): Profile {
  const merge = (id: string, change: object) =>
    setDoc(doc(db, 'users', id), change, { merge: true }).catch(explain);
  return {
    read: id =>
      getDoc(doc(db, 'users', id)).then(
        found => userSchema.safeParse(found.data()).data,
        error =>
          hasCode(error, 'permission-denied') ? undefined : explain(error),
      ),
    rename: (id, displayName) => merge(id, { displayName }),
    setPrefs: (id, prefs) => merge(id, { prefs }),
  };
}
