import type { Instrument } from '../types';
import { voicingsOf, type Voicing } from '../voicings';

const MOST_CANDIDATES = 10;

/** In semitones, for each place that a voicing stands below the most usual. */
const COST_OF_RARITY = 0.5;

/** The usual voicings that keep a chord's bass. A chord that no guitar can hold borrows the piano's notes. */
function candidatesOf(symbol: string, instrument: Instrument, smooth: boolean) {
  const own = voicingsOf(instrument, symbol);
  const all = own.length > 0 ? own : voicingsOf('piano', symbol);
  const free = all.filter(({ form, inversion }) =>
    instrument === 'piano'
      ? form === 'two hands'
      : inversion === all[0].inversion,
  );
  return smooth && free.length > 0
    ? free.slice(0, MOST_CANDIDATES)
    : [all.at(0)];
}

/** How far each note is from the nearest of the other chord, in all. */
const reach = (from: number[] = [], to: number[] = from) =>
  from.reduce((sum, a) => sum + Math.min(...to.map(b => Math.abs(a - b))), 0);

interface Route {
  cost: number;
  voicings: (Voicing | undefined)[];
}

function extend(
  routes: Route[],
  voicing: Voicing | undefined,
  rank: number,
): Route {
  const costs = routes.map(({ cost, voicings }) => {
    const [from, to] = [voicings.at(-1)?.notes, voicing?.notes];
    return cost + reach(from, to) + reach(to, from) + rank * COST_OF_RARITY;
  });
  const cost = Math.min(...costs);
  return { cost, voicings: [...routes[costs.indexOf(cost)].voicings, voicing] };
}

/** A voicing for each chord: the most usual, or those between which the voices move least overall. */
export const voiceChords = (
  symbols: string[],
  instrument: Instrument,
  smooth: boolean,
) =>
  symbols
    .reduce<Route[]>(
      (routes, symbol) =>
        candidatesOf(symbol, instrument, smooth).map((voicing, rank) =>
          extend(routes, voicing, rank),
        ),
      [{ cost: 0, voicings: [] }],
    )
    .reduce((a, b) => (b.cost < a.cost ? b : a)).voicings;
