import { glow } from '../../drawing/markers';
import { rect } from '../../drawing/paths';
import type { Box, Drawing, Spot } from '../../drawing/types';
import type { Phrase } from '../../theory/phrase';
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

/** For each written step, where in the phrase it is first played. */
function firstPassesOf({ steps }: Phrase) {
  const firsts: number[] = [];
  steps.forEach(({ cue }, index) => (firsts[Number(cue)] ??= index));
  return firsts;
}

function spotsOf(systems: PlacedSystem[], score: Score) {
  const { phrase } = score;
  const stride = Math.ceil(score.steps.length / MOST_SPOTS);
  const firstPasses = firstPassesOf(phrase);
  const spots: Spot<Action>[] = [];
  let before = 0;
  for (const system of systems) {
    const { steps } = system;
    let { x } = system;
    for (let index = 0; index < steps.length; index += stride) {
      const next = steps.at(index + stride);
      const end = next ? cursorAt(next, system).x : system.x + system.width;
      spots.push({
        x,
        y: system.y,
        width: end - x,
        height: SYSTEM_HEIGHT,
        name: `Play from ${steps[index].notes.map(note => `string ${note.string} fret ${note.fret}`).join(', ')}`,
        actions: [{ type: 'play', phrase, from: firstPasses[before + index] }],
      });
      x = end;
    }
    before += steps.length;
  }
  return spots;
}

/** What makes drawn tab an instrument: places to start from, a cursor, and frets that light up. */
export function playing(
  systems: PlacedSystem[],
  score: Score,
): Pick<Drawing<Action>, 'spots' | 'cueBox' | 'overlay'> {
  function cueBox(cue?: string) {
    let index = Number(cue);
    for (const system of systems) {
      if (index < system.steps.length) {
        return cursorAt(system.steps[index], system);
      }
      index -= system.steps.length;
    }
  }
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
