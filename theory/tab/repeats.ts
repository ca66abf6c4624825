import type { Stave } from './types';

const MOST_PASSES = 16;

function passesOf({ remark }: Stave) {
  const [, after, before] =
    /(?:\bx|×) ?(\d+)|\b(\d+) ?(?:x\b|×|times)/i.exec(remark) ?? [];
  return Math.min(Number(after ?? before ?? 0), MOST_PASSES);
}

/**
 * The bars as they are played, each by its index in the whole tab.
 * A count beside a stave is for its last repeat mark, or else for all of it.
 */
export function unfold(staves: Stave[]) {
  const order: number[] = [];
  let start = 0;
  let next = 0;
  function repeat(from: number, passes: number) {
    for (let pass = 1; pass < passes; pass++) {
      for (let index = from; index < next; index++) {
        order.push(index);
      }
    }
    start = next;
  }
  for (const stave of staves) {
    const counted = stave.bars.findLast(bar => bar.closesRepeat);
    const passes = passesOf(stave);
    for (const bar of stave.bars) {
      start = bar.opensRepeat ? next : start;
      order.push(next++);
      if (bar.closesRepeat) {
        repeat(start, (bar === counted && passes) || 2);
      }
    }
    if (!counted && passes) {
      repeat(next - stave.bars.length, passes);
    }
  }
  return order;
}
