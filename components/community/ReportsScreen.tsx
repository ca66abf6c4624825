import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useRemote } from '../../contexts/backend';
import { useAccount } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { HoldButton } from '../../controls/HoldButton';
import { Column, Screen } from '../../controls/Screen';
import { Empty, Loading } from '../../controls/States';
import { counted, whenText } from '../../controls/words';
import { Body, Card, Detail, Heading, Line, Stack } from '../../Elements';
import type { Report } from '../../model/community/records';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { Awaiting } from './Awaiting';
import { useChange, useKeptFresh } from './queries';

const Frame = styled(Card)`
  gap: 16px;
  padding: 16px;
`;

/** One dashboard with all of its reports. */
function Case({ reports }: { reports: Report[] }) {
  const [{ dashboardId: id, title, authorName }] = reports;
  const navigation = useNavigation();
  const close = useChange('closeReports', 'reports', 'listings');
  return (
    <Frame role="group" aria-label={title}>
      <View>
        <Heading>{title}</Heading>
        <Detail>
          {authorName} · {counted(reports.length, 'report')}
        </Detail>
      </View>
      {reports.map(({ reason, note, createdAt }, index) => (
        <View key={index}>
          <Detail $tone="caution">
            {reason} · {whenText(createdAt)}
          </Detail>
          {note ? <Body>{note}</Body> : null}
        </View>
      ))}
      {close.isPending ? (
        <Loading />
      ) : (
        <Stack>
          <Line $wrap>
            <Button
              grow
              label="Open"
              icon="eye"
              onPress={() => navigation.navigate('Published', { id })}
            />
            <Button
              grow
              label="Dismiss"
              icon="check"
              onPress={() => close.mutate({ id, takeDown: false })}
            />
          </Line>
          <HoldButton
            label="Take down"
            question="Take this dashboard down? It leaves Community, its link ends, and it can't be shared or published again."
            onConfirm={() => close.mutate({ id, takeDown: true })}
          />
        </Stack>
      )}
    </Frame>
  );
}

function Cases() {
  const query = useRemote(['reports'], ({ call }) =>
    call('listReports', undefined),
  );
  useKeptFresh('reports');
  const all = query.data;
  if (!all) {
    return <Awaiting query={query} name="This list" />;
  }
  const ids = [...new Set(all.map(({ dashboardId }) => dashboardId))];
  return ids.length === 0 ? (
    <Empty
      icon="shield-check"
      title="No open reports"
      text="Dashboards that people report appear here, the oldest first."
    />
  ) : (
    <Column>
      {ids.map(id => (
        <Case key={id} reports={all.filter(one => one.dashboardId === id)} />
      ))}
    </Column>
  );
}

export default function ReportsScreen() {
  return useAccount()?.role === 'moderator' ? (
    <Screen title="Reports">
      <Cases />
    </Screen>
  ) : (
    <NotFoundScreen />
  );
}
