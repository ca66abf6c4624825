import styled from 'styled-components/native';
import { Icon } from '../../../controls/Icon';
import { Body, Display, Line } from '../../../Elements';
import { bestScore, type GameResult } from '../../../model/games/results';
import { Figure } from '../Figure';
import { useResults } from '../useResults';
import { scoreText } from '../words';

const Lead = styled.View`
  flex-grow: 1;
`;

/** A round's score, and how it stands against the best before it. */
export function Outcome({ result }: { result: GameResult }) {
  const { gameId, score, correct, wrong, standard } = result;
  const earlier = useResults()?.filter(({ id }) => id !== result.id) ?? [];
  const best = bestScore(earlier, gameId);
  const beaten = standard && score > Math.max(best ?? 0, 0);
  const standing = standard
    ? `Your best is ${scoreText(Math.max(best ?? score, score))}`
    : 'Practice round';
  return (
    <Line role="alert" $wrap>
      <Lead>
        <Display $bold>Score {scoreText(score)}</Display>
        <Line $gap={4}>
          {beaten && <Icon name="trophy" tone="caution" size={20} />}
          <Body $tone={beaten ? 'caution' : 'inkMuted'}>
            {beaten ? 'New best score' : standing}
          </Body>
        </Line>
      </Lead>
      <Line>
        <Figure label="Correct" value={correct} tone="success" />
        <Figure
          label="Wrong"
          value={wrong}
          tone={wrong > 0 ? 'danger' : 'ink'}
        />
      </Line>
    </Line>
  );
}
