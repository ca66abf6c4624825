import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../../contexts/services';
import type { Content } from '../../model/content';
import { useGate } from '../plans/useGate';

/** Makes a dashboard and opens it, after Plans if there is no room. A double tap makes one. */
export function useCreate() {
  const { shelves, notices } = useServices();
  const navigation = useNavigation();
  const gate = useGate();
  const busy = useRef(false);

  async function create(content: Content) {
    if (busy.current) {
      return;
    }
    busy.current = true;
    try {
      navigation.navigate('Editor', {
        id: await shelves.get().create(content),
      });
    } catch (error) {
      notices.report(error);
    }
    busy.current = false;
  }

  return (content: Content) =>
    shelves.get().hasRoom()
      ? create(content)
      : gate('dashboards', () => create(content));
}
