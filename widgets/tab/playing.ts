import { glow } from '../../drawing/markers';
import { rect } from '../../drawing/paths';
import type { Box, Drawing, Spot } from '../../drawing/types';
import type { TabStep } from '../../theory/tab/types';
import type { Action } from '../kind';
import { INKED } from './layout';
import type { Score } from './score';
import { boxOf, SYSTEM_HEIGHT, type PlacedSystem } from './system';

/** Each spot is a view, so in a longer tab neighbouring steps share one. */
const MOST_SPOTS = 300;
const CURSOR_MARGIN = 4;

const cursorAt = (step: TabStep, system: PlacedSystem): Box => ({
  x: system.x + system.xOf(step.from) - CURSOR_MARGIN,
  y: system.y + 1,
  width: (step.to - step.from) * INKED + 2 * CURSOR_MARGIN,
  height: SYSTEM_HEIGHT - 2,
});

function spotsOf(systems: PlacedSystem[], { steps, phrase }: Score) {
  const stride = Math.ceil(steps.length / MOST_SPOTS);
  const firstPasses = new Map(
    phrase.steps
      .map(({ cue }, index) => [steps[Number(cue)], index] as const)
      .reverse(),
  );
  return systems.flatMap(system => {
    const starts = system.steps.filter((_, index) => index % stride === 0);
    const inner = starts.slice(1).map(step => cursorAt(step, system).x);
    const edges = [system.x, ...inner, system.x + system.width];
    return starts.map((step, index): Spot<Action> => ({
      x: edges[index],
      y: system.y,
      width: edges[index + 1] - edges[index],
      height: SYSTEM_HEIGHT,
      name: `Play from ${step.notes.map(note => `string ${note.string} fret ${note.fret}`).join(', ')}`,
      actions: [{ type: 'play', phrase, from: firstPasses.get(step) }],
    }));
  });
}

/** What makes drawn tab an instrument: places to start from, a cursor, and frets that light up. */
export function playing(
  systems: PlacedSystem[],
  score: Score,
): Pick<Drawing<Action>, 'spots' | 'cueBox' | 'overlay'> {
  const cursors = systems.flatMap(system =>
    system.steps.map(step => cursorAt(step, system)),
  );
  const cueBox = (cue?: string): Box | undefined => cursors[Number(cue)];
  const fretsOf = (notes: readonly number[]) =>
    systems.flatMap(system =>
      system.steps
        .flatMap(step => step.notes.filter(note => notes.includes(note.midi)))
        .map(note => boxOf(note, system, CURSOR_MARGIN)),
    );
  return {
    spots: spotsOf(systems, score),
    cueBox,
    overlay({ notes, cue }) {
      const cursor = cueBox(cue);
      return (cursor ? [cursor] : fretsOf(notes)).flatMap(box =>
        glow(rect(box, 4)),
      );
    },
  };
}
