import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useWatch } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';

const unheard = () => () => {};

/** Under the Editor, Home is not drawn again for each autosave, unless a swipe back may show it. */
export function useShownSummaries() {
  const { get, subscribe } = useShelf().summaries;
  const shown = useIsFocused() || Platform.OS === 'ios';
  return useWatch({ get, subscribe: shown ? subscribe : unheard });
}
