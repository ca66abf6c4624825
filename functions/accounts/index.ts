import type { accountCalls } from '../../model/calls/accounts';
import type { Area } from '../area';
import { sweepThrottles } from '../throttle';
import { tryEach } from '../tryEach';
import { forgetCodes, sendCode, sweepCodes } from './codes';
import { deleteAccount, finishDeletions } from './erase';
import { openAccount, redeemCode } from './signIn';

export const accounts: Area<typeof accountCalls> = {
  calls: {
    status: async server =>
      Object.assign({}, ...server.areas.map(area => area.status?.(server))),
    sendCode,
    redeemCode,
    openAccount,
    deleteAccount,
  },
  nightly: server =>
    tryEach([sweepCodes, sweepThrottles, finishDeletions], job => job(server)),
  eraseUser: (server, { email }) => forgetCodes(server, email),
};
