import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';

/** Names the browser's tab and history entry after the open dashboard. */
export function usePageTitle(name: string) {
  const navigation = useNavigation();
  const title = useDeferredValue(name);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
