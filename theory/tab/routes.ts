import type { Bar, Ending, Stave } from './types';

const MOST_ENDINGS = 9;

/** An ending among all the bars of a tab. `to` is the bar after it. */
type Branch = Ending & { to: number };

/** The bar after an ending that goes back: it closes with a repeat mark, unless its words make that plain. */
function endOf({ bar, worded }: Ending, next: Ending | undefined, bars: Bar[]) {
  const room = bars.slice(bar, next?.bar);
  const to = bar + room.findIndex(each => each.closesRepeat) + 1;
  if (to > bar) {
    return !next || next.bar === to ? to : undefined;
  }
  return worded && next && next.bar > bar ? next.bar : undefined;
}

/** The ending to take each time round, if the labels name every time once. */
function routeOf(endings: Ending[], bars: Bar[]) {
  const times = endings.flatMap(ending => ending.passes).sort((a, b) => a - b);
  const last = endings[endings.length - 1];
  if (
    times.some((time, index) => time !== index + 1) ||
    !last.passes.includes(times.length)
  ) {
    return undefined;
  }
  const route: Branch[] = [];
  for (const [index, ending] of endings.entries()) {
    const leadsOn = ending === last && last.passes.length === 1;
    const to = leadsOn ? ending.bar : endOf(ending, endings[index + 1], bars);
    if (to === undefined) {
      return undefined;
    }
    ending.passes.forEach(pass => (route[pass - 1] = { ...ending, to }));
  }
  return route;
}

/** Later numbers may be something else, such as a triplet's. */
function longestRoute(labels: Ending[], bars: Bar[]): Branch[] | undefined {
  return labels.length < 2
    ? undefined
    : (routeOf(labels, bars) ?? longestRoute(labels.slice(0, -1), bars));
}

/** Each set of endings, by the index of its first bar. */
export function routesOf(staves: Stave[]) {
  const bars = staves.flatMap(stave => stave.bars);
  const sets: Ending[][] = [];
  let before = 0;
  for (const stave of staves) {
    for (const ending of stave.endings) {
      if (ending.passes.includes(1)) {
        sets.push([]);
      }
      sets.at(-1)?.push({ ...ending, bar: before + ending.bar });
    }
    before += stave.bars.length;
  }
  return new Map(
    sets.map(set => [
      set[0].bar,
      longestRoute(set.slice(0, MOST_ENDINGS), bars),
    ]),
  );
}
