import { mod12, pitchClass } from '../../theory/notes';
import { melody, strike, upAndDown, type Phrase } from '../../theory/phrase';
import type { Scene } from '../kind';
import { chartOf, subjectOf, type Mark } from './chart';
import type { Config } from './config';
import { gripNotes } from './grip';

/** Seconds for which a chord rings before its scale begins. */
const CHORD_FIRST = 2;

const pitchesOf = (marks: Mark[]) =>
  [...new Set(marks.map(({ midi }) => midi))].sort((a, b) => a - b);

/** From the lowest root to the highest, if there are two. */
function rootToRoot(pitches: number[], root: string) {
  const isRoot = (midi: number) => mod12(midi) === pitchClass(root);
  const [first, last] = [
    pitches.findIndex(isRoot),
    pitches.findLastIndex(isRoot),
  ];
  return first < last ? pitches.slice(first, last + 1) : pitches;
}

/** Only notes that are shown: a chord struck, a scale up and down, or one after the other. */
export function phrase(config: Config, scene: Scene): Phrase {
  const { pattern, key, chord } = subjectOf(config, scene);
  const { marks } = chartOf(config, scene);
  const pitches = pitchesOf(marks);
  const wholeScale = pattern === 'neck' && config.show !== 'dots';
  const run = melody(
    'guitar',
    upAndDown(wholeScale ? rootToRoot(pitches, (chord ?? key).root) : pitches),
  );
  if (!chord) {
    return run;
  }
  const strong = marks.filter(({ faint }) => !faint);
  const notes = gripNotes(strong, chord, config);
  const struck = strike('guitar', notes, config.stroke);
  const after = config.show === 'both' ? run.steps : [];
  return {
    ...struck,
    steps: [
      ...struck.steps,
      ...after.map(step => ({ ...step, at: step.at + CHORD_FIRST })),
    ],
  };
}
