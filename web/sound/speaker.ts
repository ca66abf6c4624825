import { watchable } from '../../services/watchable';

/** A browser that has not started the audio this long after a gesture is refusing to. */
const PATIENCE_MS = 3000;
/** A finger counts as a gesture only as it lifts. */
const GESTURES = ['pointerdown', 'pointerup', 'touchend', 'keydown'];

declare global {
  interface Navigator {
    audioSession?: { type: string };
  }
}

/** The page's audio context, opened as soon as the browser allows and no sooner, which it would warn of. */
export function createSpeaker() {
  const blocked = watchable(false);
  let master: GainNode | undefined;
  let context: AudioContext | undefined;
  let gain = 1;
  let wanted = false;
  let fingerDown = false;
  let waiting: ((running: boolean) => void)[] = [];
  let deadline: ReturnType<typeof setTimeout> | undefined;

  const running = () => context?.state === 'running';

  function answer() {
    clearTimeout(deadline);
    waiting.forEach(resolve => resolve(running()));
    waiting = [];
  }

  function open() {
    // Without this an iPhone's silent switch mutes the page, which has no way to know and say so.
    if (navigator.audioSession) {
      navigator.audioSession.type = 'playback';
    }
    const opened = new AudioContext();
    master = new GainNode(opened, { gain });
    master.connect(opened.destination);
    opened.onstatechange = () => {
      if (running()) {
        blocked.set(false);
        answer();
      }
    };
    return opened;
  }

  function rouse() {
    if (!wanted || running()) {
      return;
    }
    if (navigator.userActivation.hasBeenActive) {
      context ??= open();
      context.resume().catch(() => blocked.set(true));
    }
    clearTimeout(deadline);
    if (waiting.length > 0 && !fingerDown) {
      deadline = setTimeout(() => {
        blocked.set(!running());
        answer();
      }, PATIENCE_MS);
    }
  }

  function onGesture({ type }: Event) {
    fingerDown = type === 'pointerdown';
    rouse();
  }
  GESTURES.forEach(type => window.addEventListener(type, onGesture, true));
  // The touch became a scroll, which allows no audio: its note must not turn up later.
  window.addEventListener(
    'pointercancel',
    () => {
      fingerDown = false;
      answer();
    },
    true,
  );

  return {
    blocked,
    running,
    input: () => master,
    now: () => context?.currentTime ?? 0,
    /** The audio runs while there is something to play, and otherwise spares the battery. */
    setWanted(value: boolean) {
      const changed = wanted !== value;
      wanted = value;
      if (changed && wanted) {
        rouse();
      } else if (changed) {
        context?.suspend().then(rouse);
      }
    },
    /** Whether the audio came to run. */
    wake: async () =>
      running() ||
      new Promise<boolean>(resolve => {
        waiting.push(resolve);
        rouse();
      }),
    setGain(value: number) {
      gain = value;
      master?.gain.setTargetAtTime(gain, master.context.currentTime, 0.01);
    },
  };
}
