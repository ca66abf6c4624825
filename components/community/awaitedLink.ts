// A sign-in mail opens in a tab of its own, which must still end on the lesson.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useAccount } from '../../contexts/session';

const KEY = 'community/awaitedLink';

/** Notes on the device that this link is waiting for a sign-in. */
export function useAwaitSignIn(token: string) {
  const { storage, notices } = useServices();
  useEffect(() => {
    storage.setItem(KEY, token).catch(notices.report);
    return () => {
      storage.removeItem(KEY).catch(notices.report);
    };
  }, [storage, notices, token]);
}

/** Opens a waiting link once there is an account. */
export function useAwaitedLink() {
  const { storage, notices } = useServices();
  const navigation = useNavigation();
  const signedIn = Boolean(useAccount());
  useFocusEffect(
    useCallback(() => {
      async function resume() {
        const token = await storage.getItem(KEY);
        if (token) {
          await storage.removeItem(KEY);
          navigation.navigate('Shared', { token });
        }
      }
      if (signedIn) {
        resume().catch(notices.report);
      }
    }, [signedIn, storage, notices, navigation]),
  );
}
