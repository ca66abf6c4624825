import type { Sample } from '../../services/sound/samples';

const RATE = 48_000;
/** Preloading leaves connections free for a note that is wanted now. */
const PRELOADS_AT_ONCE = 3;
const PATIENCE_MS = 15_000;
const AUDIBLE = 0.003;

interface Recording {
  buffer: AudioBuffer;
  /** Seconds of silence that a decoder left before the note. */
  lead: number;
}

interface Entry {
  loading?: Promise<Recording | undefined>;
  recording?: Recording;
}

async function download(sample: Sample): Promise<Recording> {
  const { addressOf } = await import('./addresses');
  const response = await fetch(addressOf(sample), {
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  // Unlike a real context, this one may exist before the first gesture.
  const decoder = new OfflineAudioContext(1, 1, RATE);
  const buffer = await decoder.decodeAudioData(await response.arrayBuffer());
  const attack = buffer
    .getChannelData(0)
    .findIndex(value => Math.abs(value) > AUDIBLE);
  return { buffer, lead: Math.max(attack, 0) / RATE };
}

/** Samples, fetched and decoded. One that fails is tried again when it is next played. */
export function createRecordings() {
  const entries = new Map<Sample, Entry>();
  let kept: readonly Sample[] = [];
  let running = 0;

  function load(sample: Sample) {
    const entry = entries.get(sample) ?? {};
    entries.set(sample, entry);
    if (!entry.loading) {
      running++;
      entry.loading = download(sample)
        .then(
          recording => (entry.recording = recording),
          () => (entry.loading = undefined),
        )
        .finally(() => {
          running--;
          preload();
        });
    }
    return entry.loading;
  }

  const preload = () =>
    kept
      .filter(sample => !entries.has(sample))
      .slice(0, Math.max(PRELOADS_AT_ONCE - running, 0))
      .forEach(load);

  return {
    load,
    get: (sample: Sample) => entries.get(sample)?.recording,
    keep(samples: readonly Sample[]) {
      const wanted = new Set(samples);
      entries.forEach(
        (_, sample) => wanted.has(sample) || entries.delete(sample),
      );
      kept = samples;
      preload();
    },
  };
}
