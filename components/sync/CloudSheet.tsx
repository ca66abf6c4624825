import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices, useWatch } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { useShelf, useSummaries } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import { Body, Line } from '../../Elements';
import { alertText, parkedText } from '../../services/shelf/alerts';
import type { Editing, Summary } from '../../services/shelf/types';
import { needsLook, type Status } from './status';

const SHOWN_AT_ONCE = 10;

function Problem({
  summary,
  onLeave,
}: {
  summary: Summary;
  onLeave: () => void;
}) {
  const { id, title, damaged, uploaded, alert } = summary;
  const { notices } = useServices();
  const navigation = useNavigation();
  const shelf = useShelf();
  const mend = useMutation({
    mutationFn: () => shelf.mend(id),
    onError: notices.report,
  });

  if (damaged) {
    return (
      <Callout
        tone="caution"
        text={`“${title}” can't be read on this device, and has been left as it is.`}
      >
        {uploaded && (
          <Button
            label="Use my account's copy"
            busy={mend.isPending}
            onPress={() => mend.mutate()}
          />
        )}
      </Callout>
    );
  }
  if (alert) {
    const compare = () => {
      onLeave();
      navigation.navigate('History', { id });
    };
    return (
      <Callout tone="caution" text={alertText(summary)}>
        <Line $wrap>
          <Button grow label="Compare" look="filled" onPress={compare} />
          <Button
            grow
            label="Keep as it is"
            onPress={() => shelf.dismissAlert(id).catch(notices.report)}
          />
        </Line>
      </Callout>
    );
  }
  const seePlans = () => {
    onLeave();
    navigation.navigate('Plans', { feature: 'dashboards' });
  };
  return (
    <Callout tone="caution" text={parkedText(summary)}>
      <Button label="See plans" onPress={seePlans} />
    </Callout>
  );
}

function SyncNow() {
  const shelf = useShelf();
  const { notices } = useServices();
  const state = useWatch(shelf.syncState);
  const sync = useMutation({ mutationFn: shelf.sync, onError: notices.report });
  return (
    <>
      {state.status === 'failed' && (
        <Callout
          tone="caution"
          text={`Couldn't sync. ${state.reason} Your edits are safe on this device.`}
        />
      )}
      <Button
        label="Sync now"
        icon="refresh"
        busy={sync.isPending}
        onPress={() => sync.mutate()}
      />
    </>
  );
}

interface Props {
  status: Status;
  editing?: Editing;
  onClose: () => void;
}

export function CloudSheet({ status, editing, onClose }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const troubled = useSummaries()?.filter(needsLook).slice(0, SHOWN_AT_ONCE);
  const saving = editing?.saving.get();
  const signIn = () => {
    onClose();
    navigation.navigate('SignIn');
  };
  return (
    <Sheet title={status.word} onClose={onClose}>
      {status.text ? <Body>{status.text}</Body> : null}
      {saving?.status === 'failed' && (
        <Callout tone="danger" text={saving.reason}>
          <Button label="Try again" onPress={editing?.flush} />
        </Callout>
      )}
      {troubled?.map(summary => (
        <Problem key={summary.id} summary={summary} onLeave={onClose} />
      ))}
      {account ? (
        <SyncNow />
      ) : (
        <>
          <Body>
            As a guest, your work is on this device alone. Sign in to keep it in
            an account and open it anywhere.
          </Body>
          <Button label="Sign in" icon="login" onPress={signIn} />
        </>
      )}
    </Sheet>
  );
}
