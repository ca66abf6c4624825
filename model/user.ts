import * as z from 'zod/mini';
import { PLANS } from './plans';
import { DEFAULT_PREFS, prefsSchema } from './prefs';

/**
 * The document `users/{id}`. The server makes it. Its owner may change
 * `displayName` and `prefs`, and claim an empty `freeSlot`. Times are in milliseconds.
 */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Whether a code mailed to the address has been entered. */
  emailProved: z.boolean(),
  displayName: z.string(),
  plan: z.enum(PLANS),
  /** Null for a plan without an end. */
  planExpiresAt: z.nullable(z.number()),
  role: z.enum(['member', 'moderator']),
  /** The one dashboard that the Free plan can edit. */
  freeSlot: z.nullable(z.string()),
  /** A device that last synced before this may have missed a purge. */
  purgedThrough: z.optional(z.number()),
  prefs: prefsSchema,
  /** In seconds. A session whose `auth_time` is earlier has been revoked. */
  sessionsFrom: z.number(),
  /** Its deletion has begun, so nothing more may be written for it. */
  deleting: z.boolean(),
  createdAt: z.number(),
});

export type User = z.infer<typeof userSchema>;

type Given = Pick<User, 'id' | 'email' | 'displayName' | 'createdAt'>;

export const newUser = (given: Given & Partial<User>): User => ({
  emailProved: false,
  plan: 'free',
  planExpiresAt: null,
  role: 'member',
  freeSlot: null,
  prefs: DEFAULT_PREFS,
  sessionsFrom: 0,
  deleting: false,
  ...given,
});

export const hasLapsed = (user: Pick<User, 'planExpiresAt'>, now: number) =>
  user.planExpiresAt !== null && user.planExpiresAt <= now;
