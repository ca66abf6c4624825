import type { Parts } from '../../services/parts';
import { createSound } from '../../services/sound';
import type { Output, Silence } from '../../services/sound/types';
import { watchable } from '../../services/watchable';
import type { Bend } from '../../theory/phrase';
import { createRecordings } from './recordings';
import { createSpeaker } from './speaker';

/** A whole piano or a neck and a keyboard, at 0.6 MB a note. */
const CAPACITY = 96;
const FADE = 0.09;

function glide(cents: AudioParam, [first, ...rest]: Bend, begin: number) {
  // A source reads its pitch once a block, so a pre-bend has to be there before the note's start.
  cents.setValueAtTime(100 * first.semitones, 0);
  for (const { at, semitones } of rest) {
    cents.linearRampToValueAtTime(100 * semitones, begin + at);
  }
}

function createOutput(): Output {
  const speaker = createSpeaker();
  const recordings = createRecordings();
  const silence = watchable<Silence | undefined>(undefined);
  speaker.blocked.subscribe(() =>
    silence.set(speaker.blocked.get() ? 'blocked' : undefined),
  );

  const getReady: Output['ready'] = async samples => {
    const [awake, ...loaded] = await Promise.all([
      speaker.wake(),
      ...samples.map(recordings.load),
    ]);
    const whole = loaded.every(Boolean);
    if (awake) {
      silence.set(whole ? undefined : 'missing');
    }
    return awake && whole;
  };

  return {
    now: speaker.now,
    capacity: CAPACITY,
    glides: true,
    keep(samples) {
      recordings.keep(samples);
      speaker.setWanted(samples.length > 0);
    },
    ready(samples) {
      if (!speaker.running() || !samples.every(recordings.get)) {
        return getReady(samples);
      }
      silence.set(undefined);
      return true;
    },
    start(sample, at, bend) {
      const [input, recording] = [speaker.input(), recordings.get(sample)];
      if (!input || !recording) {
        return { endAt() {} };
      }
      const { context } = input;
      const { buffer, lead } = recording;
      const source = new AudioBufferSourceNode(context, { buffer });
      const damper = new GainNode(context);
      source.connect(damper).connect(input);
      source.onended = () => damper.disconnect();
      const begin = Math.max(at, 0);
      if (bend) {
        glide(source.detune, bend, begin);
      }
      source.start(begin, lead);
      return {
        endAt(time) {
          damper.gain.cancelScheduledValues(0);
          damper.gain.setTargetAtTime(0, time, FADE / 6);
          source.stop(time > at ? time + FADE : 0);
        },
      };
    },
    setGain: speaker.setGain,
    silence,
  };
}

export const soundParts = (foreground: Parts['foreground']) => ({
  sound: createSound(createOutput(), foreground),
});
