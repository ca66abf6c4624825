import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '../../../controls/Icon';
import { useCramped } from '../../../controls/useWindow';
import {
  Body,
  Card,
  Detail,
  Fill,
  Heading,
  Line,
  Touch,
  TOUCH_SIZE,
} from '../../../Elements';
import { GAMES, type GameId } from '../../../model/games/catalogue';
import { bestScore, type GameResult } from '../../../model/games/results';
import { FEATURES, PLAN_NAMES } from '../../../model/plans';
import { Figure } from '../Figure';
import { Poster } from '../Poster';
import { useLock } from '../useLock';
import { scoreText } from '../words';
import { RecentRounds } from './RecentRounds';

const Frame = styled(Card)`
  flex: 1 1 280px;
`;

const Face = styled(Touch)`
  gap: 8px;
  padding: 16px 16px 4px;
`;

const Cue = styled(Line)<{ $filled: boolean }>`
  min-height: ${TOUCH_SIZE}px;
  padding: 0 12px 0 8px;
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: 4px;
  background-color: ${({ theme, $filled }) => ($filled ? theme.accent : 'transparent')};
`;

const Scores = styled(Line)`
  min-height: 76px;
  margin-top: auto;
  padding: 8px 16px;
  background-color: ${({ theme }) => theme.well};
`;

interface Props {
  game: GameId;
  results: GameResult[];
}

export function GameCard({ game, results }: Props) {
  const { name, summary } = GAMES[game];
  const navigation = useNavigation();
  const { locked, unlock } = useLock(game);
  const cramped = useCramped();
  const plan = PLAN_NAMES[FEATURES.games];
  const tone = locked ? 'ink' : 'onAccent';
  const rounds = results.filter(({ gameId }) => gameId === game);
  const best = bestScore(results, game);
  return (
    <Frame role="article" aria-label={name}>
      <Face
        role="button"
        aria-label={locked ? `${name}, locked: needs ${plan}` : `Play ${name}`}
        onPress={() => unlock(() => navigation.navigate('Game', { game }))}
      >
        <Line>
          <Fill>
            <Heading>{name}</Heading>
            <Detail>{summary}</Detail>
          </Fill>
          <Cue $gap={4} $filled={!locked}>
            <Icon name={locked ? 'lock' : 'play'} tone={tone} />
            {!cramped && <Body $tone={tone}>{locked ? plan : 'Play'}</Body>}
          </Cue>
        </Line>
        <Poster game={game} height={168} />
      </Face>
      <Scores $gap={16}>
        <Figure
          label="Best"
          value={best === undefined ? '–' : scoreText(best)}
        />
        {rounds.length > 0 ? (
          <RecentRounds rounds={rounds} />
        ) : (
          <Fill>
            <Detail>No rounds yet. One takes a minute.</Detail>
          </Fill>
        )}
      </Scores>
    </Frame>
  );
}
