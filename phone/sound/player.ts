import type { VideoRef } from 'react-native-video';
import type { Sample } from '../../services/sound/samples';

let made = 0;

/** One sample's native player, paused at its start between notes. It is driven by commands, never by rendering. */
export function createPlayer(sample: Sample) {
  const view: { current: VideoRef | null } = { current: null };
  let state: 'loading' | 'ready' | 'gone' = 'loading';
  let holder: object | undefined;
  let resolve: (ready: boolean) => void;
  const loaded = new Promise<boolean>(settle => (resolve = settle));
  const controls = () => (state === 'ready' ? view.current : null);

  return {
    id: made++,
    sample,
    view,
    loaded,
    state: () => state,
    onLoad() {
      state = 'ready';
      resolve(true);
    },
    /** It failed, or it is leaving the pool. */
    onGone() {
      state = 'gone';
      resolve(false);
    },
    /** Plays from the start for this voice, which takes the player from any other. */
    strike(voice: object, gain: number) {
      if (holder) {
        controls()?.seek(0);
      }
      holder = voice;
      controls()?.setVolume(gain);
      controls()?.resume();
    },
    /** At 0 the note is over, and the player winds back for the next. */
    fade(voice: object, gain: number) {
      if (holder === voice && gain > 0) {
        controls()?.setVolume(gain);
      } else if (holder === voice) {
        holder = undefined;
        controls()?.pause();
        controls()?.seek(0);
      }
    },
  };
}

export type Player = ReturnType<typeof createPlayer>;
