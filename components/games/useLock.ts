import { usePlan } from '../../contexts/session';
import { GAMES, type GameId } from '../../model/games/catalogue';
import { allows } from '../../model/plans';
import { useGate } from '../plans/useGate';

/** Whether the plan lacks a game, and a way to act on it that then goes through Plans. */
export function useLock(game: GameId) {
  const gate = useGate();
  const locked = !allows(usePlan(), 'games') && GAMES[game].paid;
  const unlock = (then: () => void) => (locked ? gate('games', then) : then());
  return { locked, unlock };
}
