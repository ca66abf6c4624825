import { allows, needsPlan } from '../model/plans';
import { Refusal } from '../model/Refusal';
import { hasLapsed } from '../model/user';
import type { Caller, Server } from './area';
import { renewOrDowngrade } from './plans/receipts';
import { users } from './store';

/** What a request says of its sender. */
export interface Origin {
  token?: { uid: string; auth_time: number };
  address?: string;
}

/** The app answers this by ending its session. */
export class NotSignedIn extends Refusal {
  message = 'Sign in to continue.';
}

export function callerOf(server: Server, { token, address }: Origin): Caller {
  async function find() {
    const found = token && (await users(server.db).doc(token.uid).get()).data();
    return found && token.auth_time >= found.sessionsFrom ? found : null;
  }

  async function user() {
    const found = await find();
    if (!found) {
      throw new NotSignedIn();
    }
    if (found.deleting) {
      throw new Refusal('This account is being deleted.');
    }
    return hasLapsed(found, server.now())
      ? renewOrDowngrade(server, found)
      : found;
  }

  return {
    claimedId: token?.uid,
    address,
    find,
    user,
    async userWith(feature) {
      const found = await user();
      if (!allows(found.plan, feature)) {
        throw new Refusal(needsPlan(feature));
      }
      return found;
    },
  };
}
