import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices, useWatch } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { useShelf } from '../../contexts/shelf';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Sheet } from '../../controls/Sheet';
import { Body, Stack } from '../../Elements';
import type { Editing } from '../../services/shelf/types';
import { Problems } from './Problems';
import type { Status } from './status';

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
      <Problems onLeave={onClose} />
      {account ? (
        <SyncNow />
      ) : (
        <Stack $gap={16}>
          <Body>
            As a guest, your work is on this device alone. Sign in to keep it in
            an account and open it anywhere.
          </Body>
          <Button label="Sign in" icon="login" onPress={signIn} />
        </Stack>
      )}
    </Sheet>
  );
}
