import * as z from 'zod/mini';
import { takes } from './contract';

export const planCalls = {
  redeemReceipt: takes(
    z.object({
      receipt: z.string().check(z.minLength(1), z.maxLength(100_000)),
    }),
  ).gives(),
};
