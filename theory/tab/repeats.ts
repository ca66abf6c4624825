import { stavesOf } from '.';
import { endingLabelsIn } from './endings';
import { routesOf } from './routes';
import type { Block, Stave } from './types';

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
export function unfold(blocks: Block[]) {
  const routes = routesOf(stavesOf(blocks));
  const order: number[] = [];
  let next = 0;
  /** Where a repeat mark goes back to. */
  let start = 0;
  /** Where endings go back to: with no opening mark, no further than the heading. */
  let part = 0;
  let opened = false;
  /** Bars before this have been played as endings. */
  let resume = 0;

  function play(from: number, to: number) {
    for (let index = from; index < to; index++) {
      order.push(index);
    }
  }
  function restart(at: number, marked = false) {
    [start, part, opened] = [at, at, marked];
  }
  function repeat(from: number, passes: number) {
    for (let pass = 1; pass < passes; pass++) {
      play(from, next);
    }
    restart(next);
  }

  for (const block of blocks) {
    if (
      block.kind === 'heading' &&
      !opened &&
      !endingLabelsIn(block.text).length
    ) {
      part = next;
    }
    if (block.kind !== 'stave') {
      continue;
    }
    const first = next;
    const counted = first + block.bars.findLastIndex(bar => bar.closesRepeat);
    const passes = passesOf(block);
    for (const bar of block.bars) {
      const index = next++;
      if (index < resume) {
        continue;
      }
      if (bar.opensRepeat) {
        restart(index, true);
      }
      const route = index > part && routes.get(index);
      if (route) {
        // A count that is higher than the labels go takes the first ending again.
        const more = counted === route[0].to - 1 ? passes - route.length : 0;
        const extra = Array.from({ length: more }, () => route[0]);
        [...extra, ...route].forEach((ending, pass) => {
          play(pass ? part : index, index);
          play(ending.bar, ending.to);
          resume = ending.to;
        });
        restart(resume);
      } else {
        order.push(index);
        if (bar.closesRepeat) {
          repeat(start, (index === counted && passes) || 2);
        }
      }
    }
    if (counted < first && passes && first >= resume) {
      repeat(first, passes);
    }
  }
  return order;
}
