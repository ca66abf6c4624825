import type { Cover } from '../content';
import { blues, caged, firstChords, minorPentatonic } from './guitar';
import { firstScale, keysAndFifths, modes, twoFiveOne } from './harmony';
import type { Starter } from './starter';

/** By the names in their addresses. */
export const STARTERS = new Map<string, Starter>([
  ['first-guitar-chords', firstChords],
  ['first-piano-scale', firstScale],
  ['caged', caged],
  ['minor-pentatonic', minorPentatonic],
  ['12-bar-blues', blues],
  ['ii-v-i', twoFiveOne],
  ['modes', modes],
  ['keys-and-fifths', keysAndFifths],
]);

export const starterCover = ({ lead, key }: Starter): Cover => ({
  type: lead.type,
  config: lead.config ?? {},
  key,
});
