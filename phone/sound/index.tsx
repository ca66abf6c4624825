import type { Parts } from '../../services/parts';
import { createSound } from '../../services/sound';
import { watchable } from '../../services/watchable';
import { watchMuting } from './device';
import type { Player } from './player';
import { Players } from './Players';
import { createPool } from './pool';

export function soundParts(foreground: Parts['foreground']) {
  const players = watchable<readonly Player[]>([]);
  const needed = watchable(false);
  const review = () => needed.set(foreground.get() && players.get().length > 0);
  players.subscribe(review);
  foreground.subscribe(review);

  const output = { ...createPool(players), silence: watchMuting(needed) };
  return {
    sound: createSound(output, foreground),
    SoundHost: () => <Players players={players} />,
  };
}
