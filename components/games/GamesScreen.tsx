import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { Column, Screen } from '../../controls/Screen';
import { Loading } from '../../controls/States';
import { counted } from '../../controls/words';
import { Body } from '../../Elements';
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

const Days = styled(Body)`
  max-width: 45%;
`;

export default function GamesScreen() {
  const results = useResults();
  const days = daysInARow(results ?? [], Date.now());
  const streak = days > 0 && (
    <>
      <Icon name="fire" tone="caution" />
      <Days>{counted(days, 'day')} in a row</Days>
    </>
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
