import { v4 as newId } from 'uuid';
import * as z from 'zod/mini';
import { ASK_AGAIN_MS, type AiJob, type Wish } from '../model/ai';
import { fromJson } from '../model/json';
import { isOutOfReach, messageOf } from '../model/Refusal';
import type { Services } from '.';
import type { Call } from './backend';
import { prefixOf } from './shelf/ledger';
import { GUEST } from './shelf/store';
import { watchable } from './watchable';

const NO_WISH: Wish = { prompt: '', song: '', artist: '' };

export type JobKind = AiJob['kind'];

const order = (call: Call, kind: JobKind, id: string, wish: Wish) =>
  kind === 'chord'
    ? call('generateChord', { id, prompt: wish.prompt })
    : call('buildDashboard', { id, wish });

const STORED_AS = { dashboard: 'build', chord: 'chord' };

const keptSchema = z.object({
  wish: z.object({ prompt: z.string(), song: z.string(), artist: z.string() }),
  /** Of the job that is under way. */
  id: z.optional(z.string()),
  /** The last chord and the words that gave it. Unlike a dashboard, it is kept nowhere else. */
  made: z.optional(z.object({ prompt: z.string(), chord: z.string() })),
});

export type Ending = Partial<
  Pick<AiJob, 'resultDashboardId' | 'resultChord' | 'error' | 'unanswered'>
>;

interface Build extends z.infer<typeof keptSchema> {
  /** Why the server can't be reached just now. */
  cutOff?: string;
  ending?: Ending;
}

/** An account's description and job of one kind. Both outlast the screen, the connection and a restart. */
export function createBuilder(services: Services, kind: JobKind) {
  const { storage, session, shelves } = services;
  const shelf = shelves.get();
  const userId = session.account.get()?.id ?? GUEST;
  const key = prefixOf(userId) + STORED_AS[kind];
  const state = watchable<Build>({ wish: NO_WISH });
  const signedIn = () => shelves.get() === shelf;
  const awaited = (id: string) => state.get().id === id;

  function keep(build: Build) {
    const next = { made: state.get().made, ...build };
    state.set(next);
    // Unstored, it still lasts as long as the app is open.
    storage.setItem(key, JSON.stringify(next)).catch(() => undefined);
  }

  /** Nothing while the job goes on. Sending it is also how its state is asked for. */
  async function send(id: string, wish: Wish): Promise<Ending | undefined> {
    let cutOff: string | undefined;
    try {
      const { call } = await session.backendOf(userId);
      const job = await order(call, kind, id, wish);
      if (job.status !== 'pending') {
        return job;
      }
    } catch (error) {
      if (!isOutOfReach(error)) {
        return { error: messageOf(error) };
      }
      cutOff = messageOf(error);
    }
    if (awaited(id)) {
      state.set({ ...state.get(), cutOff });
    }
  }

  async function follow(id: string, wish: Wish) {
    const ending = await send(id, wish);
    if (ending?.resultDashboardId) {
      // The shelf shows a failure itself, and tries again.
      await shelf.sync().catch(() => undefined);
    }
    if (!signedIn() || !awaited(id)) {
      return;
    }
    if (ending?.resultChord) {
      const made = { prompt: wish.prompt, chord: ending.resultChord };
      keep({ wish, made, ending });
    } else if (ending) {
      keep({ wish: ending.error ? wish : NO_WISH, ending });
    } else {
      setTimeout(() => awaited(id) && follow(id, wish), ASK_AGAIN_MS);
    }
  }

  storage.getItem(key).then(text => {
    const kept = fromJson(keptSchema, text);
    if (kept && state.get().wish === NO_WISH) {
      state.set(kept);
      if (kept.id) {
        follow(kept.id, kept.wish);
      }
    }
  }, services.notices.report);

  return {
    state,
    edit: (change: Partial<Wish>) =>
      keep({ wish: { ...state.get().wish, ...change } }),
    /** Back to the description. A job that reached the server still finishes there. */
    stopWaiting: () => keep({ wish: state.get().wish }),
    /** Does nothing while a job is under way. The last chord's words give it again, and use no job. */
    start() {
      const { wish, made, id: running } = state.get();
      if (made?.prompt === wish.prompt) {
        keep({ wish, ending: { resultChord: made.chord } });
      } else if (!running) {
        const id = newId();
        keep({ wish, id });
        follow(id, wish);
      }
    },
  };
}

export type Builder = ReturnType<typeof createBuilder>;
