import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline, useServices } from '../../contexts/services';
import { useAccount, usePlan } from '../../contexts/session';
import { useShelf, useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty, Loading } from '../../controls/States';
import { useWide } from '../../controls/useWide';
import { LIMITS } from '../../model/limits';
import { allows, needsPlan } from '../../model/plans';
import { messageOf } from '../../model/Refusal';
import type { ScreenProps } from '../navigation/routes';
import { useSaveVersion } from './useSaveVersion';
import { VersionBrowser } from './VersionBrowser';

function NoVersions() {
  const navigation = useNavigation();
  return allows(usePlan(), 'history') ? (
    <Empty
      icon="history"
      title="No versions yet"
      text={`Save one whenever you like. One is also saved every 10 minutes while you edit, and the newest ${LIMITS.versions} are kept.`}
    />
  ) : (
    <Empty icon="lock" title="No versions yet" text={needsPlan('history')}>
      <Button
        label="See plans"
        onPress={() => navigation.navigate('Plans', { feature: 'history' })}
      />
    </Empty>
  );
}

function Versions({ id }: { id: string }) {
  const { notices } = useServices();
  const shelf = useShelf();
  const owner = useAccount()?.id;
  const summary = useSummaries()?.find(one => one.id === id);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [
      'versions',
      id,
      owner,
      usePlan(),
      useOnline(),
      summary?.updatedAt,
    ],
    queryFn: async () => ({
      current: await shelf.read(id),
      versions: await shelf.history.list(id),
    }),
    placeholderData: last => last,
    gcTime: 0,
  });

  const hasSeenAlert = Boolean(summary?.alert && data);
  useEffect(() => {
    if (hasSeenAlert) {
      refetch()
        .then(() => shelf.dismissAlert(id))
        .catch(notices.report);
    }
  }, [hasSeenAlert, refetch, shelf, id, notices]);

  if (error) {
    return (
      <Empty
        icon="cloud-off-outline"
        title="History can't be shown"
        text={messageOf(error)}
      >
        <Button label="Try again" busy={isFetching} onPress={() => refetch()} />
      </Empty>
    );
  }
  if (!data || !summary) {
    return <Loading />;
  }
  return data.versions.length > 0 ? (
    <VersionBrowser summary={summary} {...data} />
  ) : (
    <NoVersions />
  );
}

export default function HistoryScreen({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const save = (
    <Button
      label="Save version"
      icon="content-save"
      iconOnly={!useWide()}
      onPress={useSaveVersion(id)}
    />
  );
  return (
    <Screen title="History" actions={save}>
      <Versions id={id} />
    </Screen>
  );
}
