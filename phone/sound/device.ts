import {
  addSilentListener,
  addVolumeListener,
  getVolume,
  setActive,
  setCategory,
  type VolumeResult,
} from 'react-native-volume-manager';
import type { Silence } from '../../services/sound/types';
import { watchable, type Watchable } from '../../services/watchable';

/**
 * Follows the media volume and the iPhone's silent switch while sound is `needed`,
 * since the switch is found by polling. Android's ringer mode does not touch media.
 */
export function watchMuting(needed: Watchable<boolean>) {
  const silence = watchable<Silence | undefined>(undefined);
  let switchedOff = false;
  let turnedDown = false;
  let listeners: { remove(): void }[] = [];

  const report = () =>
    silence.set(switchedOff || turnedDown ? 'muted' : undefined);

  function onVolume({ volume, type = 'music' }: VolumeResult) {
    if (type === 'music') {
      turnedDown = volume === 0;
      report();
    }
  }

  function listen() {
    // This category obeys the switch, and lets a backing track in another app play on.
    setCategory('Ambient');
    // A call or an alarm leaves the session inactive.
    setActive(true);
    getVolume().then(onVolume);
    return [
      addVolumeListener(onVolume),
      addSilentListener(({ isMuted }) => {
        switchedOff = isMuted;
        report();
      }),
    ];
  }

  needed.subscribe(() => {
    listeners.forEach(listener => listener.remove());
    listeners = needed.get() ? listen() : [];
  });
  return silence;
}
