import type { Instrument, Key } from '../theory/types';
import { voicingsOf, type Voicing } from '../theory/voicings';
import type { Seed } from './kind';

/** What a widget keeps of a voicing, so that a later ranking never changes a saved lesson. */
export const storedShape = (voicing: Voicing) =>
  voicing.instrument === 'guitar'
    ? { frets: [...voicing.frets], fingers: [...voicing.fingers] }
    : { notes: voicing.notes, left: voicing.left };

/** A chord widget for a chord chosen in a key, which it then follows. The voicing is the most usual unless given. */
export const chordSeed = (
  instrument: Instrument,
  symbol: string,
  chosenIn: Key,
  voicing: Voicing | undefined = voicingsOf(instrument, symbol)[0],
): Seed => ({
  type: `${instrument}Chord`,
  config: {
    chord: symbol,
    chosenIn,
    ...(voicing && { shape: storedShape(voicing) }),
  },
});
