import type { Parts } from '../../services/parts';
import { watchable } from '../../services/watchable';

export const soundParts = (
  _foreground: Parts['foreground'],
): Pick<Parts, 'sound' | 'SoundHost'> => ({
  sound: {
    play() {},
    revise() {},
    stop() {},
    prepare: () => () => {},
    setVolume() {},
    sounding: watchable({ notes: [] }),
    silence: watchable(undefined),
  },
});
