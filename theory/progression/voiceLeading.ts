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
function reach(from: number[] = [], to: number[] = from) {
  let total = 0;
  for (const a of from) {
    let nearest = Infinity;
    for (const b of to) {
      nearest = Math.min(nearest, Math.abs(a - b));
    }
    total += nearest;
  }
  return total;
}

/** The cheapest way to arrive at a voicing. */
interface Route {
  cost: number;
  voicing?: Voicing;
  before?: Route;
}

const cheapest = (routes: Route[]) =>
  routes.reduce((a, b) => (b.cost < a.cost ? b : a));

const extend = (routes: Route[], voicing: Voicing | undefined, rank: number) =>
  cheapest(
    routes.map(before => {
      const [from, to] = [before.voicing?.notes, voicing?.notes];
      const step = reach(from, to) + reach(to, from) + rank * COST_OF_RARITY;
      return { cost: before.cost + step, voicing, before };
    }),
  );

/** A voicing for each chord: the most usual, or those between which the voices move least overall. */
export function voiceChords(
  symbols: string[],
  instrument: Instrument,
  smooth: boolean,
) {
  const ends = symbols.reduce<Route[]>(
    (routes, symbol) =>
      candidatesOf(symbol, instrument, smooth).map((voicing, rank) =>
        extend(routes, voicing, rank),
      ),
    [{ cost: 0 }],
  );
  const voicings = [];
  for (let route = cheapest(ends); route.before; route = route.before) {
    voicings.push(route.voicing);
  }
  return voicings.reverse();
}
