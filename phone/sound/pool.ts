import type { Sample } from '../../services/sound/samples';
import type { Output, Voice } from '../../services/sound/types';
import type { Settable } from '../../services/watchable';
import { createPlayer, type Player } from './player';

/** Android runs out of decoders at about fifteen. */
const CAPACITY = 12;
/** A player has no ramp, so a fade is these shares of its volume, FADE_STEP seconds apart. */
const FADE = [0.5, 0.15, 0];
const FADE_STEP = 0.03;
/** A note whose timer is later than this is left out, so that a stall ends in no burst. */
const TOO_LATE = 0.25;

const now = () => performance.now() / 1000;

/** Runs at that time, or at once if it has come. */
function schedule(time: number, run: () => void) {
  if (time > now()) {
    return setTimeout(run, 1000 * (time - now()));
  }
  run();
}

/** Keeps a preloaded player for each sample in `players`, and plays them by timers. */
export function createPool(
  players: Settable<readonly Player[]>,
): Omit<Output, 'silence'> {
  let gain = 1;
  const playerOf = (sample: Sample) =>
    players.get().find(player => player.sample === sample);

  return {
    now,
    capacity: CAPACITY,
    glides: false,
    keep(samples) {
      const all = players.get();
      const staying = all.filter(player => samples.includes(player.sample));
      const added = samples.filter(sample => !playerOf(sample));
      if (added.length > 0 || staying.length < all.length) {
        all.forEach(player => staying.includes(player) || player.onGone());
        players.set([...staying, ...added.map(createPlayer)]);
      }
    },
    ready(samples) {
      if (samples.every(sample => playerOf(sample)?.state() === 'ready')) {
        return true;
      }
      const retry = (player: Player) =>
        player.state() === 'gone' ? createPlayer(player.sample) : player;
      players.set(players.get().map(retry));
      return Promise.all(samples.map(sample => playerOf(sample)?.loaded)).then(
        loaded => loaded.every(Boolean),
      );
    },
    start(sample, at) {
      let fading: ReturnType<typeof schedule>[] = [];
      const voice: Voice = {
        endAt(time) {
          fading.forEach(timer => clearTimeout(timer));
          if (time <= at) {
            clearTimeout(starting);
          }
          fading = FADE.map((share, step) =>
            schedule(time + step * FADE_STEP, () =>
              playerOf(sample)?.fade(voice, share * gain),
            ),
          );
        },
      };
      const starting = schedule(at, () => {
        if (now() - at < TOO_LATE) {
          playerOf(sample)?.strike(voice, gain);
        }
      });
      return voice;
    },
    setGain(value) {
      gain = value;
    },
  };
}
