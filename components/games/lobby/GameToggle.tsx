import { CommonActions, useNavigation } from '@react-navigation/native';
import { Toggle } from '../../../controls/Toggle';
import { GAMES, type GameId } from '../../../model/games/catalogue';
import { useLock } from '../useLock';

/** Takes the same drill to this game. */
export function GameToggle({ game, on }: { game: GameId; on: boolean }) {
  const navigation = useNavigation();
  const { locked, unlock } = useLock(game);
  return (
    <Toggle
      role="radio"
      label={GAMES[game].name}
      icon={locked ? 'lock' : undefined}
      grow
      on={on}
      onChange={() =>
        unlock(() => navigation.dispatch(CommonActions.setParams({ game })))
      }
    />
  );
}
