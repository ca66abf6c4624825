import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import {
  Body,
  Card,
  Detail,
  Fill,
  Headline,
  Line,
  Stack,
} from '../../Elements';
import { PLAN_NAMES, type Plan } from '../../model/plans';
import { PriceTag } from './PriceTag';

const OFFERS = {
  free: {
    pitch: 'For getting started',
    points: [
      'One dashboard',
      'Every widget, with sound',
      'The chord library',
      'The “Find the note” game',
      'Community dashboards to browse',
    ],
  },
  plus: {
    pitch: 'For players and teachers',
    points: [
      'Unlimited dashboards',
      'All games',
      'Share links and publishing',
      'Screenshots and worksheets',
      'Version history',
    ],
  },
  premium: {
    pitch: 'For building with AI',
    points: [
      'Everything in Plus',
      'A dashboard from a song description',
      'Chord diagrams on demand',
      'Up to 50 AI jobs a day',
    ],
  },
};

const Frame = styled(Card)<{ $marked: boolean }>`
  flex: 1 1 280px;
  border: 2px solid
    ${({ theme, $marked }) => ($marked ? theme.accent : theme.rule)};
`;

const Top = styled.View`
  padding: 12px 16px;
  background-color: ${({ theme }) => theme.panel};
`;

const NameLine = styled(Line)`
  align-items: baseline;
  justify-content: space-between;
`;

const Contents = styled.View`
  flex-grow: 1;
  justify-content: space-between;
  gap: 16px;
  padding: 16px;
`;

interface Props {
  plan: Plan;
  marked: boolean;
  children: ReactNode;
}

export function PlanCard({ plan, marked, children }: Props) {
  const { pitch, points } = OFFERS[plan];
  return (
    <Frame role="group" aria-label={PLAN_NAMES[plan]} $marked={marked}>
      <Top>
        <NameLine $wrap>
          <Headline role="heading" aria-level={2} $bold>
            {PLAN_NAMES[plan]}
          </Headline>
          {plan !== 'free' && <PriceTag plan={plan} />}
        </NameLine>
        <Detail>{pitch}</Detail>
      </Top>
      <Contents>
        <Stack role="list">
          {points.map(point => (
            <Line key={point} role="listitem">
              <Icon name="check" tone="accent" size={20} />
              <Fill>
                <Body>{point}</Body>
              </Fill>
            </Line>
          ))}
        </Stack>
        {children}
      </Contents>
    </Frame>
  );
}
