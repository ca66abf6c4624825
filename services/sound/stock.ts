import type { Sample } from './samples';
import type { Output } from './types';
import { VOICES } from './voices';

/** With nothing on screen to play, samples stay this long, for the last notes to fade. */
const LINGER_MS = 500;

/** Decides which samples the output keeps loaded, within its capacity. */
export function createStock(output: Output, playing: () => Sample[]) {
  const awaited = new Set<Sample[]>();
  const onScreen = new Set<Sample[]>();
  let recent: Sample[] = [];

  const fit = (samples: Sample[], room = output.capacity) =>
    [...new Set(samples)].slice(0, room);
  const refresh = () =>
    output.keep(fit([...awaited, playing(), recent].flat()));

  /** Each widget's likeliest note, then each one's second, and so on. */
  function stockScreen() {
    const ranked = [...onScreen]
      .flatMap(samples => samples.map((sample, rank) => ({ sample, rank })))
      .sort((a, b) => a.rank - b.rank)
      .map(({ sample }) => sample);
    recent = ranked.length > 0 ? fit([...ranked, ...recent]) : [];
    refresh();
  }

  // A key change has every widget prepare anew. That is one restocking, after they are drawn.
  let restocking: ReturnType<typeof setTimeout> | undefined;
  function restock() {
    clearTimeout(restocking);
    restocking = setTimeout(stockScreen, onScreen.size > 0 ? 0 : LINGER_MS);
  }

  return {
    refresh,
    restock,
    prepare(samples: Sample[]) {
      onScreen.add(samples);
      restock();
      return () => {
        onScreen.delete(samples);
        restock();
      };
    },
    /** Calls back, at once if it can, with whether there are samples and the first are able to start. */
    fetch(samples: Sample[], then: (able: boolean) => void) {
      const first = fit(samples, output.capacity - VOICES);
      function settle(able: boolean) {
        then(able);
        awaited.delete(first);
      }
      awaited.add(first);
      recent = fit([...samples, ...recent]);
      refresh();
      const ready = first.length > 0 && output.ready(first);
      if (typeof ready === 'boolean') {
        settle(ready);
      } else {
        ready.then(settle);
      }
    },
  };
}
