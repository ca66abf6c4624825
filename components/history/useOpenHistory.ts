import { useNavigation } from '@react-navigation/native';
import { useShelf } from '../../contexts/shelf';
import { useGate } from '../plans/useGate';

/** History is a paid feature, but a conflict's other copy can be had on every plan. */
export function useOpenHistory(id: string) {
  const navigation = useNavigation();
  const { summaries } = useShelf();
  const gate = useGate();
  const open = () => navigation.navigate('History', { id });
  return () =>
    summaries.get()?.some(one => one.id === id && one.conflicted)
      ? open()
      : gate('history', open);
}
