import { toneIn } from '../../theory/chords';
import { STRINGS } from '../../theory/neck';
import { mod12, pitchClass } from '../../theory/notes';
import { melody, strike, upAndDown, type Phrase } from '../../theory/phrase';
import type { Chord } from '../../theory/types';
import type { Scene } from '../kind';
import { chartOf, subjectOf, type Mark } from './chart';
import type { Config } from './config';

/** Seconds for which a chord rings before its scale begins. */
const CHORD_FIRST = 2;

const rising = (notes: number[]) => [...new Set(notes)].sort((a, b) => a - b);

const pitchesOf = (marks: Mark[]) => rising(marks.map(({ midi }) => midi));

/** Six notes at most, from the lowest bass: each tone once, ninths and the like in the upper octave, then doublings. */
function voice(pitches: number[], chord: Chord) {
  const bass =
    pitches.find(midi => mod12(midi) === pitchClass(chord.bass)) ?? 0;
  const isExtension = (midi: number) =>
    midi !== bass && toneIn(chord, midi).semitones > 12;
  const fitting = pitches.filter(
    midi => midi >= (isExtension(midi) ? bass + 12 : bass),
  );
  const eachOnce = [...fitting, ...[...pitches].reverse()].filter(
    (midi, index, all) =>
      all.findIndex(other => mod12(other - midi) === 0) === index,
  );
  return rising(
    [...new Set([...eachOnce, ...fitting])].slice(0, STRINGS.length),
  );
}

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
  const notes = voice(pitchesOf(marks.filter(({ faint }) => !faint)), chord);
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
