import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** Gives a function that runs its argument when this screen next has the focus. The last one given wins. */
export function useOnReturn() {
  const navigation = useNavigation();
  const cancel = useRef<() => void>(undefined);
  return (resume: () => void) => {
    cancel.current?.();
    cancel.current = navigation.addListener('focus', () => {
      cancel.current?.();
      resume();
    });
  };
}
