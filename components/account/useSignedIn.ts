import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/services';
import { useOnReturn } from './useOnReturn';

/** Runs an action that needs an account, after Sign-in for a guest. One who stays a guest just comes back. */
export function useSignedIn() {
  const { account } = useServices().session;
  const navigation = useNavigation();
  const onReturn = useOnReturn();
  return (action: () => void) => {
    if (account.get()) {
      return action();
    }
    onReturn(() => account.get() && action());
    navigation.navigate('SignIn');
  };
}
