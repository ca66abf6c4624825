import type { Sample } from '../../services/sound/samples';

/** The bundler turns this into a table of every sample, so import it only when one is needed. */
export const addressOf = (sample: Sample) =>
  new URL(`../../assets/samples/${sample}.mp3`, import.meta.url);
