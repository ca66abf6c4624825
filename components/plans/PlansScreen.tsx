import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import styled from 'styled-components/native';
import { useStatus } from '../../contexts/backend';
import { useOnline, useServices } from '../../contexts/services';
import { useAccount, usePlan } from '../../contexts/session';
import { Button, type ButtonProps } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Icon } from '../../controls/Icon';
import { Column, Screen } from '../../controls/Screen';
import { useWide } from '../../controls/useWide';
import { Body, Detail, Line, Stack, TOUCH_SIZE } from '../../Elements';
import { AI_UNAVAILABLE } from '../../model/ai';
import {
  allows,
  FEATURES,
  needsPlan,
  NO_PURCHASES,
  outranks,
  PLAN_NAMES,
  PLANS,
  type Feature,
} from '../../model/plans';
import { OFFLINE } from '../../model/Refusal';
import { Failure } from '../account/fields';
import type { ScreenProps } from '../navigation/routes';
import { PlanCard } from './PlanCard';
import { planText } from './planText';
import { useStore } from './useStore';

const Cards = styled.View`
  flex-flow: row wrap;
  gap: 16px;
`;

const Current = styled(Line)`
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
`;

const Foot = styled(Stack)`
  align-items: center;
`;

const Order = ({
  failure,
  ...button
}: ButtonProps & { failure: string | null }) => (
  <Stack>
    <Failure text={failure} />
    <Button {...button} />
  </Stack>
);

/** Why nothing can be bought just now. */
function useClosure(serverSells?: boolean) {
  const { billing } = useServices();
  const online = useOnline();
  if (!billing || serverSells === false) {
    return NO_PURCHASES;
  }
  return online ? undefined : `${OFFLINE}. Reconnect to buy or restore a plan.`;
}

export default function PlansScreen({
  route,
}: ScreenProps<{ feature?: string } | undefined>) {
  const navigation = useNavigation();
  const account = useAccount();
  const current = usePlan();
  const status = useStatus();
  const closure = useClosure(status?.purchases);
  const order = useStore();
  const feature = (Object.keys(FEATURES) as Feature[]).find(
    name => name === route.params?.feature,
  );
  const wanted = feature && FEATURES[feature];

  const satisfied = useIsFocused() && feature && allows(current, feature);
  useEffect(() => {
    if (satisfied) {
      navigation.goBack();
    }
  }, [satisfied, navigation]);

  // In one column, the plan that matters comes first.
  const first = useWide() ? 0 : PLANS.indexOf(wanted ?? current);
  const plans = [...PLANS.slice(first), ...PLANS.slice(0, first).reverse()];

  return (
    <Screen title="Plans">
      <Column width={1080}>
        <Stack $gap={16}>
          {feature && <Callout text={needsPlan(feature)} />}
          {closure && <Callout tone="caution" text={closure} />}
          <Body>
            Your plan: <Body $bold>{planText(account)}</Body>
          </Body>
          <Cards>
            {plans.map(plan => (
              <PlanCard
                key={plan}
                plan={plan}
                marked={plan === (wanted ?? current)}
              >
                {plan === FEATURES.ai && status && !status.ai && (
                  <Callout tone="caution" text={AI_UNAVAILABLE} />
                )}
                {plan === current && (
                  <Current>
                    <Icon name="check-circle" tone="success" />
                    <Body $tone="success">Current plan</Body>
                  </Current>
                )}
                {plan !== 'free' && outranks(plan, current) && !closure && (
                  <Order
                    label={`Get ${PLAN_NAMES[plan]}`}
                    look={plan === (wanted ?? plan) ? 'filled' : 'outlined'}
                    {...order(plan)}
                  />
                )}
              </PlanCard>
            ))}
          </Cards>
        </Stack>
        {!closure && (
          <Foot>
            <Order
              label="Restore purchases"
              icon="restore"
              {...order('restore')}
            />
            <Detail $centred>
              The store confirms the price before you pay, and you can cancel
              there at any time. If a plan ends, you keep every dashboard and
              can still edit your first.
            </Detail>
          </Foot>
        )}
      </Column>
    </Screen>
  );
}
