import * as z from 'zod/mini';
import { idSchema, type Dashboard } from '../records';
import { submissionSchema } from '../settle';
import { takes } from './contract';

export const dashboardCalls = {
  /** Gives the dashboard as it now stands, or null if there is none. */
  settle: takes(submissionSchema).gives<Dashboard | null>(),
  /** Gives the new version's number. */
  saveVersion: takes(z.object({ id: idSchema })).gives<number>(),
  restoreVersion: takes(
    z.object({
      id: idSchema,
      number: z.int(),
      writer: z.string().check(z.regex(/^\w{1,32}$/)),
    }),
  ).gives(),
};
