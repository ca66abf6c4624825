import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useServices, useWatch } from '../../contexts/services';
import { MenuRow } from '../../controls/MenuRow';
import { Card } from '../../Elements';
import type { JobKind } from '../../services/builder';
import { useBuilder, useMissedEnding } from './useBuilder';

const WORDS = {
  dashboard: {
    running: 'Building your dashboard…',
    ready: 'Your AI dashboard is ready',
  },
  chord: {
    running: 'Generating your chord diagram…',
    ready: 'Your chord diagram is ready',
  },
};

const Strip = styled(Card)`
  margin: 8px 16px;
  padding: 0 12px;
  border-color: ${({ theme }) => theme.accent};
`;

function JobWatch({ kind }: { kind: JobKind }) {
  const { notices } = useServices();
  const navigation = useNavigation();
  const { id: running, cutOff } = useWatch(useBuilder(kind).state);
  const toBuilder = () => navigation.navigate('Builder', { kind });

  useMissedEnding(kind, ({ resultDashboardId: id, error }) =>
    notices.post({
      text: error ? `AI Builder: ${error}` : WORDS[kind].ready,
      problem: Boolean(error),
      action: {
        label: 'Open',
        run: id ? () => navigation.navigate('Editor', { id }) : toBuilder,
      },
    }),
  );

  return running ? (
    <Strip>
      <MenuRow
        icon={cutOff ? 'wifi-off' : 'creation'}
        label={WORDS[kind].running}
        detail={cutOff ? 'Waiting for a connection' : undefined}
        trailingIcon="chevron-right"
        onPress={toBuilder}
      />
    </Strip>
  ) : null;
}

/** For Home: shows the jobs that are under way, and tells of an end that the user is not watching for. */
export default function BuildWatch() {
  return (
    <>
      <JobWatch kind="dashboard" />
      <JobWatch kind="chord" />
    </>
  );
}
