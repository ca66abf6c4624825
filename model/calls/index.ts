import type * as z from 'zod/mini';
import { accountCalls } from './accounts';
import { aiCalls } from './ai';
import { communityCalls } from './community';
import type { OutputOf } from './contract';
import { dashboardCalls } from './dashboards';
import { exportCalls } from './exports';
import { planCalls } from './plans';

/** Everything that the app can ask of the server. */
export const CALLS = {
  ...accountCalls,
  ...aiCalls,
  ...communityCalls,
  ...dashboardCalls,
  ...exportCalls,
  ...planCalls,
};

export type Calls = typeof CALLS;

export type CallName = keyof Calls;

export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;

export type CallOutput<Name extends CallName> = OutputOf<Calls[Name]>;
