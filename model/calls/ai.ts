import * as z from 'zod/mini';
import { chordPromptSchema, wishSchema, type AiJob } from '../ai';
import { takes } from './contract';

/** A job's id is the app's choice. Sent again, it starts nothing and gives that job as it stands. */
export const aiCalls = {
  buildDashboard: takes(
    z.object({ id: z.uuid(), wish: wishSchema }),
  ).gives<AiJob>(),
  generateChord: takes(
    z.object({ id: z.uuid(), prompt: chordPromptSchema }),
  ).gives<AiJob>(),
  aiAllowance: takes(z.void()).gives<{ left: number; resetsAt: number }>(),
};
