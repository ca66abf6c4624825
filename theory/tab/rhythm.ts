import type { Phrase, Step } from '../phrase';
import { stavesOf } from '.';
import { commonest } from './commonest';
import type { Bar, Stave, Tab, TabStep } from './types';

const WIDEST_EIGHTH = 4;
/** In eighths. Dashes that only fill out a line are no long rest. */
const LONGEST_WAIT = 8;
const MOST_PASSES = 16;
const SPREAD = 0.012;

/** In a grid a fret's second digit takes time like any column. Typed freely, only the dashes do. */
type Spacing = (step: TabStep) => number;
const SPACINGS: Spacing[] = [step => step.from, step => step.to - 1];

const gapsIn = (bars: Bar[], leave: Spacing) =>
  bars.flatMap(({ steps }) =>
    steps
      .slice(1)
      .map((step, index) => Math.max(1, step.from - leave(steps[index]))),
  );

/** How many columns beside each bar line are there only for looks. */
function paddingOf(bars: Bar[], leave: Spacing, usualGap: number) {
  const played = bars.filter(({ steps }) => steps.length > 0);
  const least = (measure: (bar: Bar) => number) =>
    Math.min(...new Set(played.map(measure)));
  const lead = least(({ steps, from }) => steps[0].from - from);
  const tail = least(({ steps, to }) => to - leave(steps[steps.length - 1]));
  return played.length ? Math.max(0, lead + Math.min(0, tail - usualGap)) : 0;
}

function passesOf({ remark }: Stave) {
  const [, after, before] =
    /(?:\bx|×) ?(\d+)|\b(\d+) ?(?:x\b|×|times)/i.exec(remark) ?? [];
  return Math.min(Number(after ?? before ?? 0), MOST_PASSES);
}

/** The bars as they are played. A count beside a stave is for its last repeat mark, or else for all of it. */
function unfold(staves: Stave[]) {
  const passages: Bar[][] = [];
  let passage: Bar[] = [];
  const repeat = (bars: Bar[], passes: number) => {
    passages.push(...Array.from({ length: passes - 1 }, () => bars));
    passage = [];
  };
  for (const stave of staves) {
    const counted = stave.bars.findLast(bar => bar.closesRepeat);
    for (const bar of stave.bars) {
      passage = bar.opensRepeat ? [] : passage;
      passage.push(bar);
      passages.push([bar]);
      if (bar.closesRepeat) {
        repeat(passage, (bar === counted && passesOf(stave)) || 2);
      }
    }
    if (!counted && passesOf(stave)) {
      repeat(stave.bars, passesOf(stave));
    }
  }
  return passages.flat();
}

/** A tab in time: its commonest gap is an eighth note. Each step's cue is its index in `tab.steps`. */
export function tabPhrase(tab: Tab, tempo: number, loop: boolean): Phrase {
  const staves = stavesOf(tab.blocks);
  const bars = staves.flatMap(stave => stave.bars);
  const [grid, free] = SPACINGS.map(
    spacing => new Set(gapsIn(bars, spacing)).size,
  );
  const leave = SPACINGS[free < grid ? 1 : 0];
  const usualGap = commonest(gapsIn(bars, leave)) || WIDEST_EIGHTH;
  const eighth = Math.min(usualGap, WIDEST_EIGHTH);
  const seconds = (columns: number) =>
    (Math.min(columns / eighth, LONGEST_WAIT) * 30) / tempo;
  const starts = new Map(
    staves.flatMap(stave => {
      const padding = paddingOf(stave.bars, leave, usualGap);
      return stave.bars.map(bar => [bar, Math.min(bar.from + padding, bar.to)]);
    }),
  );
  const cues = new Map(tab.steps.map((step, index) => [step, String(index)]));

  const steps: Step[] = [];
  let at = 0;
  for (const bar of unfold(staves)) {
    at += seconds(
      (bar.steps[0]?.from ?? bar.to) - (starts.get(bar) ?? bar.from),
    );
    for (const [index, step] of bar.steps.entries()) {
      const length = seconds(
        Math.max(1, (bar.steps[index + 1]?.from ?? bar.to) - leave(step)),
      );
      const notes = step.notes.map(note => note.midi);
      steps.push({ at, notes, length, spread: SPREAD, cue: cues.get(step) });
      at += length;
    }
  }
  // The wait before the first note belongs to a loop, but not to its start.
  const lead = steps[0]?.at;
  return {
    instrument: 'guitar',
    steps: steps.map(step => ({ ...step, at: step.at - lead })),
    loop: loop && steps.length ? at : undefined,
  };
}
