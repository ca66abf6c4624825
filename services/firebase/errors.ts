import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { Refusal, UNREACHABLE } from '../../model/Refusal';
import { inTime } from '../inTime';

const WRONG_LOGIN = 'Wrong email or password.';

const MESSAGES: Record<string, string> = {
  // Firestore's own codes have no prefix.
  unknown: UNREACHABLE,
  unavailable: UNREACHABLE,
  'deadline-exceeded': UNREACHABLE,
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'functions/deadline-exceeded': UNREACHABLE,
  'auth/network-request-failed': UNREACHABLE,
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/email-already-in-use':
    'This address already has an account. Sign in with its password or a code.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/requires-recent-login':
    'That took too long. Start again with a new code.',
  'auth/too-many-requests':
    'Too many tries. Wait a while, or sign in with a code.',
  'auth/user-disabled': 'This account has been disabled.',
};

export const hasCode = (error: unknown, code: string) =>
  error instanceof FirebaseError && error.code === code;

/** For `.catch`: throws again, as a `Refusal` if the user can do something about it. */
export function explain(error: unknown): never {
  if (error instanceof FunctionsError && typeof error.details === 'string') {
    throw new Refusal(error.details);
  }
  const message = error instanceof FirebaseError && MESSAGES[error.code];
  throw message ? new Refusal(message) : error;
}

/** For every request to Firestore, which has no time limit of its own. */
export const answerTo = <Answer>(request: Promise<Answer>) =>
  inTime(request).catch(explain);

/** For `.catch`, where the rules' "no" is an answer too. */
export function unlessDenied(error: unknown) {
  if (!hasCode(error, 'permission-denied')) {
    throw error;
  }
  return undefined;
}
