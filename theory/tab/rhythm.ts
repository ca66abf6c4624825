import type { Phrase, Step } from '../phrase';
import { stavesOf } from '.';
import { bendOf } from './bends';
import { commonest } from './commonest';
import { unfold } from './repeats';
import type { Bar, Tab, TabStep } from './types';

const WIDEST_EIGHTH = 4;
/** In eighths. Dashes that only fill out a line are no long rest. */
const LONGEST_WAIT = 8;
const SPREAD = 0.012;

/** In a grid a fret's second digit takes time like any column. Typed freely, only the dashes do. */
type Spacing = (step: TabStep) => number;
const SPACINGS: Spacing[] = [step => step.from, step => step.to - 1];

function gapsIn(bars: Bar[], leave: Spacing) {
  const gaps: number[] = [];
  for (const { steps } of bars) {
    for (let index = 1; index < steps.length; index++) {
      gaps.push(Math.max(1, steps[index].from - leave(steps[index - 1])));
    }
  }
  return gaps;
}

/** How many columns beside each bar line are there only for looks. */
function paddingOf(bars: Bar[], leave: Spacing, usualGap: number) {
  const played = bars.filter(({ steps }) => steps.length > 0);
  const least = (measure: (bar: Bar) => number) =>
    Math.min(...new Set(played.map(measure)));
  const lead = least(({ steps, from }) => steps[0].from - from);
  const tail = least(({ steps, to }) => to - leave(steps[steps.length - 1]));
  return played.length ? Math.max(0, lead + Math.min(0, tail - usualGap)) : 0;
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
  let written = 0;
  const measures = staves.flatMap(stave => {
    const padding = paddingOf(stave.bars, leave, usualGap);
    return stave.bars.map(bar => ({
      bar,
      start: Math.min(bar.from + padding, bar.to),
      firstCue: (written += bar.steps.length) - bar.steps.length,
    }));
  });

  const steps: Step[] = [];
  let at = 0;
  // The wait before the first note belongs to a loop, but not to its start.
  let lead: number | undefined;
  for (const measure of unfold(tab.blocks)) {
    const { bar, start, firstCue } = measures[measure];
    at += seconds((bar.steps[0]?.from ?? bar.to) - start);
    bar.steps.forEach((step, index) => {
      const to = bar.steps[index + 1]?.from ?? bar.to;
      const length = seconds(Math.max(1, to - leave(step)));
      const bent = step.notes.some(note => note.turns.length > 0);
      lead ??= at;
      steps.push({
        at: at - lead,
        notes: step.notes.map(note => note.midi),
        bends: bent
          ? step.notes.map(note =>
              bendOf(note.turns, { from: step.from, to }, length),
            )
          : undefined,
        length,
        spread: SPREAD,
        cue: String(firstCue + index),
      });
      at += length;
    });
  }
  return {
    instrument: 'guitar',
    steps,
    loop: loop && steps.length ? at : undefined,
  };
}
