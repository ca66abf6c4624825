import { useMemo, useState } from 'react';
import { v4 as newId } from 'uuid';
import { Loading } from '../../controls/States';
import { GAME_IDS, type GameId } from '../../model/games/catalogue';
import { learn } from '../../model/games/knowledge';
import { fromJson } from '../../model/json';
import type { Terms } from '../../reducers/round';
import { drillSchema, type Drill } from '../../widgets/drill';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import type { ScreenProps } from '../navigation/routes';
import { Lobby } from './lobby/Lobby';
import { useChoices } from './lobby/useChoices';
import { Play } from './round/Play';
import type { GameRoutes } from './routes';
import { useLock } from './useLock';
import { useResults } from './useResults';

function Game({ game, given }: { game: GameId; given?: Drill }) {
  const results = useResults();
  const { unlock } = useLock(game);
  const choices = useChoices(given);
  const [terms, setTerms] = useState<Terms>();
  if (!results) {
    return <Loading />;
  }

  const start = () =>
    unlock(() =>
      setTerms({
        id: newId(),
        game,
        drill: choices.drill,
        timed: choices.timed,
        playedAt: Date.now(),
        knowledge: learn(results),
      }),
    );

  return terms ? (
    <Play
      key={terms.id}
      terms={terms}
      onAgain={start}
      onChange={() => setTerms(undefined)}
    />
  ) : (
    <Lobby game={game} choices={choices} onStart={start} />
  );
}

export default function GameScreen({
  route: { params },
}: ScreenProps<GameRoutes['Game']>) {
  const game = GAME_IDS.find(id => id === params.game);
  const given = useMemo(
    () => fromJson(drillSchema, params.drill ?? null),
    [params.drill],
  );
  return game && (given || !params.drill) ? (
    <Game key={params.drill} game={game} given={given} />
  ) : (
    <NotFoundScreen />
  );
}
