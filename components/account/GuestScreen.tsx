import { useNavigation } from '@react-navigation/native';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';

/** What a guest sees at the address of a screen that is about an account. */
export function GuestScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Account">
      <Empty icon="account" title="You're not signed in">
        <Button
          label="Sign in"
          look="filled"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Empty>
    </Screen>
  );
}
