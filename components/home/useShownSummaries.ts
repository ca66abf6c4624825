import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useWatch } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';

/** A screen under the Editor is not drawn again for each autosave, unless a swipe back may show it. */
export function useShownSummaries() {
  const { summaries } = useShelf();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (tell: () => void) => {
      const stops = [
        navigation.addListener('focus', tell),
        summaries.subscribe(
          () => (Platform.OS === 'ios' || navigation.isFocused()) && tell(),
        ),
      ];
      return () => stops.forEach(stop => stop());
    },
    [navigation, summaries],
  );
  return useWatch({ get: summaries.get, subscribe });
}
