import dayjs from 'dayjs';
import * as z from 'zod/mini';
import { GAME_IDS, type GameId } from './catalogue';

/** The most hits, and the most misses, that the rules let a result hold. */
export const MOST_PLACES = 500;

const placesSchema = z.catch(z.array(z.int()), []);

const resultSchema = z.object({
  id: z.string(),
  gameId: z.enum(GAME_IDS),
  score: z.int(),
  correct: z.int(),
  wrong: z.int(),
  playedAt: z.int(),
  /** The whole neck for the whole minute, so that its score can be compared. */
  standard: z.catch(z.boolean(), false),
  /** The places that were known and not known, in standard tuning. */
  hits: placesSchema,
  misses: placesSchema,
});

export type GameResult = z.infer<typeof resultSchema>;

/** Those that can be read, the oldest first. */
export const readResults = (stored: unknown[]) =>
  stored
    .flatMap(one => resultSchema.safeParse(one).data ?? [])
    .sort((a, b) => a.playedAt - b.playedAt);

/** Nothing before the first standard round. */
export const bestScore = (results: GameResult[], game: GameId) =>
  results
    .filter(({ gameId, standard }) => standard && gameId === game)
    .reduce<number | undefined>(
      (best, { score }) => Math.max(best ?? score, score),
      undefined,
    );

/** By the device's calendar. A run that reached yesterday is still alive. */
export function daysInARow(results: GameResult[], now: number) {
  const dateOf = (time: number, daysBack = 0) =>
    dayjs(time).subtract(daysBack, 'day').format('YYYY-MM-DD');
  const played = new Set(results.map(({ playedAt }) => dateOf(playedAt)));
  const latest = played.has(dateOf(now)) ? 0 : 1;
  let days = 0;
  while (played.has(dateOf(now, latest + days))) {
    days++;
  }
  return days;
}
