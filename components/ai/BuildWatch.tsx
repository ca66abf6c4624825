import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useServices, useWatch } from '../../contexts/services';
import { MenuRow } from '../../controls/MenuRow';
import { Card } from '../../Elements';
import { useBuilder, useEnding } from './useBuilder';

const Strip = styled(Card)`
  margin: 8px 16px;
  padding: 0 12px;
  border-color: ${({ theme }) => theme.accent};
`;

/** For Home: shows a job that is under way, and tells of its end on any screen but the Builder. */
export default function BuildWatch() {
  const { notices } = useServices();
  const navigation = useNavigation();
  const { id: running, cutOff } = useWatch(useBuilder().state);
  const toBuilder = () => navigation.navigate('Builder');

  useEnding(({ resultDashboardId: id, error }) => {
    if (navigation.getParent()?.getState().routes.at(-1)?.name === 'Builder') {
      return;
    }
    notices.post(
      id
        ? {
            text: 'Your AI dashboard is ready',
            action: {
              label: 'Open',
              run: () => navigation.navigate('Editor', { id }),
            },
          }
        : {
            text: `AI Builder: ${error}`,
            problem: true,
            action: { label: 'Open', run: toBuilder },
          },
    );
  });

  return running ? (
    <Strip>
      <MenuRow
        icon={cutOff ? 'wifi-off' : 'creation'}
        label="Building your dashboard…"
        detail={cutOff ? 'Waiting for a connection' : undefined}
        trailingIcon="chevron-right"
        onPress={toBuilder}
      />
    </Strip>
  ) : null;
}
