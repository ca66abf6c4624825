import * as z from 'zod/mini';
import { voicingsOf } from '../theory/voicings';

export const AI_LIMITS = { jobsADay: 50, prompt: 500, name: 100 };

/** How often the app asks after a job whose answer it has missed. */
export const ASK_AGAIN_MS = 2000;

export const AI_FAILED = "Couldn't build this; try rephrasing";
export const AI_UNAVAILABLE = 'AI is unavailable at the moment.';

const textUpTo = (most: number, what: string) =>
  z
    .string()
    .check(z.trim(), z.maxLength(most, `${what} can have ${most} characters.`));

/** What a user asks a dashboard to be. The song's fields may be empty. */
export const wishSchema = z
  .object({
    prompt: textUpTo(AI_LIMITS.prompt, 'A description'),
    song: textUpTo(AI_LIMITS.name, "A song's title"),
    artist: textUpTo(AI_LIMITS.name, "An artist's name"),
  })
  .check(
    z.refine(({ prompt, song, artist }) => prompt || song || artist, {
      error: 'Describe the music, or choose a song.',
      path: ['prompt'],
    }),
  );

export type Wish = z.infer<typeof wishSchema>;

export const wishText = ({ prompt, song, artist }: Wish) =>
  [song, artist, prompt].filter(Boolean).join(' · ');

export const chordPromptSchema = textUpTo(
  AI_LIMITS.name,
  "A chord's name",
).check(z.minLength(1, 'Name or describe a chord.'));

/** What a chord job's diagrams show: one for each instrument that can hold the chord. */
export const usualVoicings = (symbol: string) =>
  (['guitar', 'piano'] as const).flatMap(instrument =>
    voicingsOf(instrument, symbol).slice(0, 1),
  );

/** `aiJobs/{id}` */
export interface AiJob {
  id: string;
  userId: string;
  kind: 'dashboard' | 'chord';
  prompt: string;
  status: 'pending' | 'done' | 'failed';
  resultDashboardId: string | null;
  /** A chord symbol. */
  resultChord: string | null;
  error: string | null;
  /** It failed for want of an answer, whatever its wording. */
  unanswered: boolean;
  createdAt: number;
}
