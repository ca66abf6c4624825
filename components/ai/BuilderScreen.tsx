import { StackActions, useNavigation } from '@react-navigation/native';
import { Activity, useState } from 'react';
import { usePlan } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { Column, Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import { useWide } from '../../controls/useWide';
import { allows, needsPlan } from '../../model/plans';
import { ChordForm } from './ChordForm';
import { ChordResult } from './ChordResult';
import { DashboardForm } from './DashboardForm';
import { useEnding } from './useBuilder';

const TITLE = 'AI Builder';

const KINDS = [
  { value: 'dashboard', label: 'Dashboard' },
  { value: 'chord', label: 'Chord diagram' },
];

function Workshop() {
  const navigation = useNavigation();
  const wide = useWide();
  const [kind, setKind] = useState('dashboard');
  const [chord, setChord] = useState<string>();
  useEnding(({ resultDashboardId: id }) => {
    if (id && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Editor', { id }));
    }
  });

  const kinds = (
    <Choice
      label="What to make"
      options={KINDS}
      value={kind}
      onChange={setKind}
    />
  );
  return (
    <Screen title={TITLE} filters={!wide && kinds}>
      <Column>
        {wide && kinds}
        {kind === 'dashboard' && <DashboardForm />}
        <Activity mode={kind === 'chord' ? 'visible' : 'hidden'}>
          <ChordForm onChord={setChord} />
          {chord ? <ChordResult key={chord} chord={chord} /> : null}
        </Activity>
      </Column>
    </Screen>
  );
}

export default function BuilderScreen() {
  const navigation = useNavigation();
  return allows(usePlan(), 'ai') ? (
    <Workshop />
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
