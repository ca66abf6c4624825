import { doc, getDoc, setDoc, type Firestore } from 'firebase/firestore/lite';
import { userSchema } from '../../model/user';
import type { Profile } from '../backend';
import { answerTo, unlessDenied } from './errors';

export function createProfile(db: Firestore): Profile {
  const merge = (id: string, change: object) =>
    answerTo(setDoc(doc(db, 'users', id), change, { merge: true }));
  return {
    read: id =>
      answerTo(getDoc(doc(db, 'users', id)).catch(unlessDenied)).then(
        found => userSchema.safeParse(found?.data()).data,
      ),
    rename: (id, displayName) => merge(id, { displayName }),
    setPrefs: (id, prefs) => merge(id, { prefs }),
  };
}
