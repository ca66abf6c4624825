import {
  useFocusEffect,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { HomeScreen } from '../home/HomeScreen';

const REST_MS = 1000;

/** Once Home has been at rest, the Chord Library's first screen is made ready behind it. */
export function HomeTab() {
  const { preload } = useNavigation<NavigationProp<{ Chords: undefined }>>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => preload('Chords'), REST_MS);
      return () => clearTimeout(timer);
    }, [preload]),
  );
  return <HomeScreen />;
}
