import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useServices } from '../../contexts/services';

/** Offers Sign-in the first time that Home opens, before Home is painted. Offline, Home just opens. */
export function useWelcome() {
  const { session, connect, online } = useServices();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    function offer() {
      const isNew = !session.account.get() && !session.welcome.wasShown();
      if (navigation.isFocused() && isNew && connect && online.get()) {
        session.welcome.markShown();
        navigation.navigate('SignIn');
      }
    }
    offer();
    return navigation.addListener('focus', offer);
  }, [session, connect, online, navigation]);
}
