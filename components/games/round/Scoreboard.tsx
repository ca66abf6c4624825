import { Button } from '../../../controls/Button';
import { HeaderPanel } from '../../../controls/Screen';
import { Body, Fill, Line } from '../../../Elements';
import { GAMES, ROUND_MS } from '../../../model/games/catalogue';
import { resultOf } from '../../../reducers/round';
import { Figure } from '../Figure';
import { Strip } from '../Strip';
import { scoreText } from '../words';
import type { LiveRound } from './useRound';

const HURRY_MS = 10_000;

export function Scoreboard({ round, send }: LiveRound) {
  const { game, timed, elapsed } = round;
  const left = ROUND_MS - elapsed;
  const hurry = left <= HURRY_MS ? 'caution' : undefined;
  return (
    <>
      <HeaderPanel>
        <Line>
          {timed ? (
            <Button
              label="Pause"
              icon="pause"
              iconOnly
              onPress={() => send({ type: 'pause' })}
            />
          ) : (
            <Button label="Finish" onPress={() => send({ type: 'finish' })} />
          )}
          <Fill>
            <Body $bold role="heading" numberOfLines={1}>
              {GAMES[game].name}
            </Body>
          </Fill>
          <Figure label="Score" value={scoreText(resultOf(round).score)} />
          {timed && (
            <Figure label="Time" value={Math.ceil(left / 1000)} tone={hurry} />
          )}
        </Line>
      </HeaderPanel>
      {timed && (
        <Strip share={left / ROUND_MS} tone={hurry ?? 'accent'} height={4} />
      )}
    </>
  );
}
