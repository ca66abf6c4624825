import type { Instrument } from '../../theory/types';
import { voicingsOf, type Voicing } from '../../theory/voicings';
import { BEST_COUNT } from '../../widgets/chordDiagram/config';
import { chordSeed } from '../../widgets/chordSeed';
import type { Seed } from '../../widgets/kind';
import { chordsOf, type Brief } from './tasks';

const CARDS = { fewest: 4, most: 36 };
const BEGINNER_FRETS = 7;

const SUITS: Record<Brief['level'], (voicing: Voicing) => boolean> = {
  beginner: it =>
    it.instrument === 'guitar'
      ? it.isOpen ||
        (it.notes.length <= 4 && Math.max(...it.frets) <= BEGINNER_FRETS)
      : it.form === 'close',
  intermediate: it => it.instrument === 'guitar' || it.form === 'two hands',
  advanced: it =>
    it.instrument === 'guitar'
      ? !it.frets.includes(0) && it.notes.length >= 4
      : it.form === 'open',
};

/** Those that suit the level come first. A chord that no guitar can hold is shown on the piano. */
function voicingsFor(
  symbol: string,
  instrument: Instrument,
  level: Brief['level'],
) {
  const own = voicingsOf(instrument, symbol);
  const all: Voicing[] = own.length > 0 ? own : voicingsOf('piano', symbol);
  const best = all.slice(0, BEST_COUNT);
  return [...new Set([...best.filter(SUITS[level]), ...best])];
}

/** A diagram of each chord. Second voicings make up an even number, since a phone shows them in pairs. */
export function diagramsOf(brief: Brief): Seed[] {
  const { key, instrument, level } = brief;
  const chords = chordsOf(brief).slice(0, CARDS.most);
  const length = Math.max(CARDS.fewest, chords.length + (chords.length % 2));
  return Array.from({ length }, (_, index) => {
    const { symbol } = chords[index % chords.length];
    const round = Math.floor(index / chords.length);
    const voicing = voicingsFor(symbol, instrument, level).at(round);
    return voicing
      ? {
          ...chordSeed(voicing.instrument, symbol, key, voicing),
          caption: round > 0 ? 'Another way' : undefined,
        }
      : [];
  }).flat();
}
