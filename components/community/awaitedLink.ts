// A sign-in mail opens in a tab of its own, which must still end on the lesson.
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useAccount } from '../../contexts/session';

const KEY = 'community/awaitedLink';

/** The link that was waiting when this copy of the app started, until it has been shown here. */
const waiting = new WeakMap<object, Promise<string | null | void> | null>();

/** Notes on the device that this link is waiting for a sign-in. */
export function useAwaitSignIn(token: string) {
  const { storage, notices } = useServices();
  useEffect(() => {
    waiting.set(storage, null);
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
  // Read before signing in, which makes the tab that noted it take the note away.
  useEffect(() => {
    if (!waiting.has(storage)) {
      waiting.set(storage, storage.getItem(KEY).catch(notices.report));
    }
  }, [storage, notices]);
  useFocusEffect(
    useCallback(() => {
      async function resume() {
        const read = waiting.get(storage);
        waiting.set(storage, null);
        const token = await read;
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
