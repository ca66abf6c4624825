import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type UserCredential,
} from 'firebase/auth';
import { Refusal } from '../../model/Refusal';
import type { Login } from '../backend';
import { explain } from './errors';

const idOf = ({ user }: UserCredential) => user.uid;

export const createLogin = (auth: Auth): Login => ({
  userId: () => auth.authStateReady().then(() => auth.currentUser?.uid),
  onChange: listener => auth.onAuthStateChanged(() => listener()),
  signUp: (email, password) =>
    createUserWithEmailAndPassword(auth, email, password).then(idOf, explain),
  signIn: (email, password) =>
    signInWithEmailAndPassword(auth, email, password).then(idOf, explain),
  signInWithToken: token =>
    signInWithCustomToken(auth, token).then(idOf, explain),
  async setPassword(password) {
    if (!auth.currentUser) {
      throw new Refusal('Sign in to set a password.');
    }
    await updatePassword(auth.currentUser, password).catch(explain);
  },
  signOut: () => auth.signOut(),
});
