import type { Instrument } from '../types';
import { guitarVoicings } from './guitar';
import { pianoVoicings } from './piano';
import type { Voicing } from './types';

export { guitarVoicing, guitarVoicings } from './guitar';
export { pianoVoicing, pianoVoicings } from './piano';
export type { Frets, GuitarVoicing, PianoVoicing, Voicing } from './types';

/** A chord's voicings on either instrument, the most usual first. */
export const voicingsOf = (
  instrument: Instrument,
  symbol: string,
): Voicing[] =>
  instrument === 'guitar' ? guitarVoicings(symbol) : pianoVoicings(symbol);
