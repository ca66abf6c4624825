import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { useAccount } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Callout } from '../../controls/Callout';
import { Column, Screen } from '../../controls/Screen';
import { Loading } from '../../controls/States';
import { TextField } from '../../controls/TextField';
import { Body } from '../../Elements';
import { messageOf } from '../../model/Refusal';
import { Failure } from './fields';
import { GuestScreen } from './GuestScreen';

const PHRASE = 'delete my account';

export default function DeleteAccountScreen() {
  const { session, shelves, notices } = useServices();
  const navigation = useNavigation();
  const account = useAccount();
  const [typed, setTyped] = useState('');
  const removal = useMutation({
    async mutationFn(id: string) {
      await session.deleteAccount(id);
      await shelves.erase(id).catch(notices.report);
      notices.post({ text: 'Your account has been deleted' });
    },
  });
  const goHome = () =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));

  if (!account) {
    return removal.isIdle || removal.isError ? <GuestScreen /> : <Loading />;
  }
  return (
    <Screen title="Delete account">
      <Column width={440}>
        <Body>
          This deletes <Body $bold>{account.email}</Body> with its dashboards,
          versions, exports and game results, on every device. Its share links
          and published dashboards go too. It can't be undone.
        </Body>
        {account.planExpiresAt !== null && (
          <Callout
            tone="caution"
            text="This doesn't cancel your subscription. Cancel it in the store where you bought it."
          />
        )}
        <TextField
          label={`Type “${PHRASE}” to confirm`}
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
        <Failure text={removal.error && messageOf(removal.error)} />
        <Button
          label="Delete for good"
          icon="delete"
          look="danger"
          disabled={typed.toLowerCase().match(/\w+/g)?.join(' ') !== PHRASE}
          busy={removal.isPending}
          onPress={() => removal.mutate(account.id, { onSuccess: goHome })}
        />
      </Column>
    </Screen>
  );
}
