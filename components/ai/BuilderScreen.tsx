import {
  StackActions,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { Activity } from 'react';
import { usePicked } from '../../contexts/services';
import { usePlan } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Column, Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { useWide } from '../../controls/useWide';
import { allows, needsPlan } from '../../model/plans';
import type { ScreenProps } from '../navigation/routes';
import { ChordForm } from './ChordForm';
import { ChordResult } from './ChordResult';
import { DashboardForm } from './DashboardForm';
import type { AiRoutes } from './routes';
import { useBuilder, useSeenEnding } from './useBuilder';

const TITLE = 'AI Builder';

const KINDS = [
  { value: 'dashboard', label: 'Dashboard' },
  { value: 'chord', label: 'Chord diagram' },
];

function Workshop({ kind }: { kind: string }) {
  const navigation = useNavigation<NavigationProp<AiRoutes, 'Builder'>>();
  const wide = useWide();
  const chord = usePicked(useBuilder('chord').state, ({ made }) => made?.chord);
  useSeenEnding('dashboard', ({ resultDashboardId: id }) => {
    if (id) {
      navigation.dispatch(StackActions.replace('Editor', { id }));
    }
  });

  const kinds = (
    <Choice
      label="What to make"
      options={KINDS}
      value={kind}
      onChange={chosen => navigation.setParams({ kind: chosen })}
    />
  );
  return (
    <Screen title={TITLE} filters={!wide && kinds}>
      <Column>
        {wide && kinds}
        {kind === 'dashboard' && <DashboardForm />}
        <Activity mode={kind === 'chord' ? 'visible' : 'hidden'}>
          <ChordForm />
          {chord ? <ChordResult key={chord} chord={chord} /> : null}
        </Activity>
      </Column>
    </Screen>
  );
}

export default function BuilderScreen({
  route,
}: ScreenProps<AiRoutes['Builder']>) {
  const navigation = useNavigation();
  return allows(usePlan(), 'ai') ? (
    <Workshop kind={route.params?.kind === 'chord' ? 'chord' : 'dashboard'} />
  ) : (
    <Screen title={TITLE}>
      <Empty
        icon="lock"
        title="From a song to a dashboard"
        text={needsPlan('ai')}
      >
        <Button
          label="See plans"
          look="filled"
          onPress={() => navigation.navigate('Plans', { feature: 'ai' })}
        />
      </Empty>
    </Screen>
  );
}
