import { useEffect, useRef } from 'react';
import { usePicked, useServices } from '../../contexts/services';
import type { Widget } from '../../model/content';

/** The id of whatever is playing. If that is a widget and it is removed, the sound stops. */
export function usePlayer(widgets: Widget[]) {
  const { sound } = useServices();
  const player = usePicked(sound.sounding, ({ owner }) => owner);
  const before = useRef(widgets);
  useEffect(() => {
    const plays = ({ id }: Widget) => id === player;
    if (before.current.some(plays) && !widgets.some(plays)) {
      sound.stop();
    }
    before.current = widgets;
  }, [sound, player, widgets]);
  return player;
}
