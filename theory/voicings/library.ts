import { chordRoots, parseChord, QUALITIES, type Family } from '../chords';
import { listedQuality } from '../chords/qualities';
import { inversionOf } from '../chords/tones';
import { mod12, pitchClass } from '../notes';
import type { Accidentals, Chord, Instrument } from '../types';
import { voicingsOf } from './shapes';
import type { Voicing } from './types';

/** Each is left out while it is off. Notes are pitch classes. */
export interface Filters {
  open?: boolean;
  triads?: boolean;
  startingString?: number;
  root?: number;
  quality?: string;
  family?: Family;
  form?: string;
  topNote?: number;
}

/** How far to look before deciding that loosening a filter does not help. */
const TRIAL_STEPS = 30;

/** In the order that beginners meet them. */
const FIRST_CHORDS: Record<Instrument, string[]> = {
  guitar:
    'C G D Em Am E A Dm F A7 E7 D7 G7 B7 C7 Bm Am7 Em7 Dm7 Cmaj7 Fmaj7 Cadd9 Dsus4 Dsus2 Asus2 Asus4 E5 A5'.split(
      ' ',
    ),
  piano: 'C F G Am Dm Em D A E Bb Bm Gm Cm Eb G7 C7 D7 Cmaj7 Dm7 Am7'.split(
    ' ',
  ),
};

export const FORMS: Record<Instrument, string[]> = {
  guitar: [
    'barre',
    'shell',
    'drop 2',
    'drop 3',
    'spread triad',
    'rootless',
    'power',
  ],
  piano: ['close', 'two hands', 'open', 'shell', 'rootless'],
};

/** The symbols of some qualities on all twelve roots, a beginner's first. */
export function librarySymbols(
  instrument: Instrument,
  accidentals: Accidentals,
  qualities = QUALITIES,
) {
  const all = qualities.flatMap(({ symbol }) =>
    chordRoots(symbol, accidentals).map(root => root + symbol),
  );
  const first = FIRST_CHORDS[instrument].filter(symbol => all.includes(symbol));
  return [...new Set([...first, ...all])];
}

const allows = <T>(wanted: T | undefined, value: T) =>
  wanted === undefined || wanted === value;

/** What can be told without working out any voicing. */
const admitsChord = (filters: Filters, chord: Chord) =>
  allows(filters.root, pitchClass(chord.root)) &&
  allows(filters.quality, chord.quality) &&
  (filters.family === undefined ||
    filters.family === listedQuality(chord.quality)?.family) &&
  allows(filters.triads, chord.tones.length === 3) &&
  (filters.topNote === undefined || inversionOf(chord, filters.topNote) >= 0);

const admitsVoicing = (filters: Filters, voicing: Voicing) =>
  allows(filters.triads, voicing.isTriad) &&
  allows(filters.form, voicing.form) &&
  (filters.topNote === undefined ||
    filters.topNote === mod12(Math.max(...voicing.notes))) &&
  (voicing.instrument === 'piano' ||
    (allows(filters.open, voicing.isOpen) &&
      allows(filters.startingString, voicing.startingString)));

/**
 * The voicings that pass the filters: each chord's best in root position, then each
 * one's next, and so on. A step works out one chord at most, and gives nothing if it
 * found nothing, so that the caller can stop or rest between steps.
 */
export function* browse(
  instrument: Instrument,
  symbols: string[],
  filters: Filters,
) {
  let queues: Voicing[][] = [];
  for (const symbol of symbols) {
    if (admitsChord(filters, parseChord(symbol)!)) {
      const queue = voicingsOf(instrument, symbol).filter(it =>
        admitsVoicing(filters, it),
      );
      queues.push(queue);
      const leads =
        queue[0]?.inversion === 0 ||
        filters.topNote !== undefined ||
        filters.triads ||
        filters.form;
      yield leads ? queue.shift() : undefined;
    }
  }
  while (queues.length > 0) {
    queues = queues.filter(queue => queue.length > 0);
    yield* queues.map(queue => queue.shift());
  }
}

/** The filters of an empty result that would each, if turned off, let something through. */
export function tooTight(
  instrument: Instrument,
  symbols: string[],
  filters: Filters,
) {
  const names = (Object.keys(filters) as (keyof Filters)[]).filter(
    name => filters[name] !== undefined,
  );
  const helpful = names.filter(name => {
    const steps = browse(instrument, symbols, {
      ...filters,
      [name]: undefined,
    });
    return Array.from({ length: TRIAL_STEPS }).some(() => steps.next().value);
  });
  return helpful.length > 0 ? helpful : names;
}
