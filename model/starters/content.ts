import { chordSeed } from '../../widgets/chordSeed';
import type { Content } from '../content';
import { placeSeeds } from '../grid';
import type { Diagrams, Starter } from './starter';

export function starterContent({ title, key, lead, rest }: Starter): Content {
  const diagrams: Diagrams = (instrument, symbols, w) =>
    symbols
      .split(' ')
      .map(symbol => ({ ...chordSeed(instrument, symbol, key), w }));
  let count = 0;
  const widgets = placeSeeds(
    [],
    [lead, ...rest(diagrams)],
    () => `w${++count}`,
  );
  return { title, key, widgets };
}
