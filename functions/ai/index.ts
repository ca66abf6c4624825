import { AI_UNAVAILABLE, wishText } from '../../model/ai';
import type { aiCalls } from '../../model/calls/ai';
import { Refusal } from '../../model/Refusal';
import type { Area, Server } from '../area';
import { deleteAll } from '../store';
import { runJob, sweepJobs } from './jobs';
import { freeSlots, jobsIn, slotsIn } from './limits';
import { chordFor, dashboardFor, namedChord, playable } from './make';

function modelOf({ parts }: Server) {
  if (!parts.model) {
    throw new Refusal(AI_UNAVAILABLE);
  }
  return parts.model;
}

export const ai: Area<typeof aiCalls> = {
  calls: {
    async buildDashboard(context, { id, wish }) {
      const { id: userId } = await context.caller.userWith('ai');
      const model = modelOf(context);
      const prompt = wishText(wish);
      return runJob(context, { id, userId, kind: 'dashboard', prompt }, () =>
        dashboardFor(model, wish),
      );
    },
    async generateChord(context, { id, prompt }) {
      const { id: userId } = await context.caller.userWith('ai');
      const named = namedChord(prompt);
      const model = named ? undefined : modelOf(context);
      return runJob(context, { id, userId, kind: 'chord', prompt }, async () =>
        model ? chordFor(model, prompt) : playable(named),
      );
    },
    async aiAllowance(context) {
      const { id } = await context.caller.userWith('ai');
      const { free, resetsAt } = await freeSlots(context, id);
      return { left: free.length, resetsAt };
    },
  },
  status: ({ parts }) => ({ ai: Boolean(parts.model) }),
  nightly: sweepJobs,
  async eraseUser({ db }, { id }) {
    await deleteAll(jobsIn(db).where('userId', '==', id));
    await deleteAll(slotsIn(db).where('userId', '==', id));
  },
};
