import type { Place } from '../../theory/places';
import type { GameResult } from './results';

export const DAY_MS = 86_400_000;

/** What each adds, at most, to the weight of 1 that every place has. */
const DOUBT_WEIGHT = 19;
const UNSEEN_WEIGHT = 3;
const FORGOTTEN_AFTER_MS = 14 * DAY_MS;

interface Tally {
  right: number;
  asked: number;
}

interface Grasp extends Tally {
  /** From 0 to 1: the share of misses, with each round counting as much as all before it. */
  doubt: number;
  seenAt: number;
}

export type Knowledge = ReadonlyMap<Place, Grasp>;

type Evidence = Pick<GameResult, 'hits' | 'misses' | 'playedAt'>;

const UNSEEN: Grasp = { right: 0, asked: 0, doubt: 0, seenAt: -Infinity };

/** What is known after these rounds, given the oldest first. */
export function learn(rounds: Evidence[], before?: Knowledge): Knowledge {
  const knowledge = new Map(before);
  for (const { hits, misses, playedAt } of rounds) {
    for (const place of new Set([...hits, ...misses])) {
      const [right, wrong] = [hits, misses].map(
        places => places.filter(other => other === place).length,
      );
      const old = knowledge.get(place) ?? UNSEEN;
      knowledge.set(place, {
        right: old.right + right,
        asked: old.asked + right + wrong,
        doubt: (old.doubt + wrong / (right + wrong)) / 2,
        seenAt: playedAt,
      });
    }
  }
  return knowledge;
}

/** How much likelier a place is to be asked than one just answered well. */
export function weightOf(knowledge: Knowledge, place: Place, now: number) {
  const { doubt, seenAt } = knowledge.get(place) ?? UNSEEN;
  const unseen = Math.min(Math.max(now - seenAt, 0) / FORGOTTEN_AFTER_MS, 1);
  return 1 + DOUBT_WEIGHT * doubt + UNSEEN_WEIGHT * unseen;
}

export const tallyOf = (knowledge: Knowledge, places: Place[]) =>
  places.reduce<Tally>((sum, place) => {
    const { right, asked } = knowledge.get(place) ?? UNSEEN;
    return { right: sum.right + right, asked: sum.asked + asked };
  }, UNSEEN);

export function levelOf({ right, asked }: Tally) {
  if (asked === 0) {
    return 'unseen';
  }
  const accuracy = right / asked;
  return accuracy >= 0.8 ? 'known' : accuracy >= 0.5 ? 'shaky' : 'weak';
}
