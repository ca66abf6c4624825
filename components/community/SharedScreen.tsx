import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../contexts/session';
import { Button } from '../../controls/Button';
import { Screen } from '../../controls/Screen';
import { Empty } from '../../controls/States';
import type { ScreenProps } from '../navigation/routes';
import { useAwaitSignIn } from './awaitedLink';
import ViewingScreen from './ViewingScreen';

function Invitation({ token }: { token: string }) {
  const navigation = useNavigation();
  useAwaitSignIn(token);
  return (
    <Screen title="Shared lesson">
      <Empty
        icon="school"
        title="Sign in to open this lesson"
        text="A free account is all you need. The lesson then stays on your Home, under “Shared with me”."
      >
        <Button
          label="Sign in or create an account"
          look="filled"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Empty>
    </Screen>
  );
}

export default function SharedScreen({
  route,
}: ScreenProps<{ token: string }>) {
  return useAccount() ? (
    <ViewingScreen route={route} />
  ) : (
    <Invitation token={route.params.token} />
  );
}
