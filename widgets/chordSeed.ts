import type { Instrument, Key } from '../theory/types';
import { shapeOf, voicingsOf, type Voicing } from '../theory/voicings';
import type { Seed } from './kind';

/** A chord widget for a chord chosen in a key, which it then follows. The voicing is the most usual unless given. */
export const chordSeed = (
  instrument: Instrument,
  symbol: string,
  chosenIn: Key,
  voicing: Voicing | undefined = voicingsOf(instrument, symbol)[0],
): Seed => ({
  type: `${instrument}Chord`,
  config: { chord: symbol, chosenIn, shape: voicing && shapeOf(voicing) },
});
