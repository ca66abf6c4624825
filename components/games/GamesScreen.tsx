import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { Column, Screen } from '../../controls/Screen';
import { Loading } from '../../controls/States';
import { counted } from '../../controls/words';
import { Body, Line } from '../../Elements';
import { GAME_IDS } from '../../model/games/catalogue';
import { daysInARow } from '../../model/games/results';
import { SoundBanner } from '../sound/SoundBanner';
import { GameCard } from './progress/GameCard';
import { NeckMap } from './progress/NeckMap';
import { useResults } from './useResults';

const Cards = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 16px;
`;

const Streak = styled(Line)`
  max-width: 54%;
`;

const Days = styled(Body)`
  flex-shrink: 1;
`;

export default function GamesScreen() {
  const results = useResults();
  const days = daysInARow(results ?? [], Date.now());
  const streak = days > 0 && (
    <Streak $gap={4}>
      <Icon name="fire" tone="caution" />
      <Days>{counted(days, 'day')} in a row</Days>
    </Streak>
  );
  return (
    <Screen tab title="Games" actions={streak}>
      <SoundBanner />
      {results ? (
        <Column width={1040}>
          <Cards>
            {GAME_IDS.map(game => (
              <GameCard key={game} game={game} results={results} />
            ))}
          </Cards>
          <NeckMap results={results} />
        </Column>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
