import * as z from 'zod/mini';
import { codeSchema, displayNameSchema, emailSchema } from '../credentials';
import { prefsSchema } from '../prefs';
import type { User } from '../user';
import { takes } from './contract';

/** Which of its optional parts the server was given. */
export interface Status {
  purchases?: boolean;
  ai?: boolean;
}

export interface Redeemed {
  /** For `signInWithCustomToken`. */
  token: string;
  isNew: boolean;
  /** The address had a password that nobody had proved to be its owner's. */
  passwordRemoved: boolean;
}

export const accountCalls = {
  status: takes(z.void()).gives<Status>(),
  /** With `reset`, the mail's link goes on to a new password. */
  sendCode: takes(
    z.object({ email: emailSchema, reset: z.optional(z.boolean()) }),
  ).gives(),
  redeemCode: takes(
    z.object({ email: emailSchema, code: codeSchema }),
  ).gives<Redeemed>(),
  /** Gives the caller's record, which is made from the input if there is none. */
  openAccount: takes(
    z.object({
      displayName: z.optional(displayNameSchema),
      prefs: prefsSchema,
    }),
  ).gives<User>(),
  deleteAccount: takes(z.object({ id: z.string() })).gives(),
};
