import * as z from 'zod/mini';
import { exportOptionsSchema } from '../exports';
import { idSchema } from '../records';
import { snapshotSchema } from '../snapshot';
import { takes } from './contract';

export const exportCalls = {
  /** The snapshot is what the user sees, saved or not. `missing` has the characters that no font holds. */
  exportDashboard: takes(
    z.object({
      id: idSchema,
      snapshot: snapshotSchema,
      options: exportOptionsSchema,
    }),
  ).gives<{ url: string; missing: string[] }>(),
};
