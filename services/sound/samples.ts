import type { Instrument } from '../../theory/types';

/** One recorded note, named as its file in assets/samples/. */
export type Sample = `${Instrument}-${number}`;

/** The lowest and highest MIDI numbers that were recorded. */
export const COMPASS = {
  guitar: { lowest: 36, highest: 88 },
  piano: { lowest: 21, highest: 108 },
};

/** Every sample has died away after this many seconds. */
export const RING = 3;

/** The piano stands in beyond the guitar's compass. Beyond the piano's there is no sample. */
export function sampleOf(wanted: Instrument, note: number): Sample | undefined {
  const instrument = [wanted, 'piano' as const].find(
    each => note >= COMPASS[each].lowest && note <= COMPASS[each].highest,
  );
  return instrument && `${instrument}-${note}`;
}
