import { cached } from '../../theory/cached';
import {
  cagedBox,
  pentatonicBox,
  type BoxPlace,
  type Triad,
} from '../../theory/caged';
import { hasDegree } from '../../theory/chords/tones';
import { isMinor, nameInKey } from '../../theory/keys';
import {
  isAt,
  LAST_FRET,
  midiAt,
  positionsIn,
  TUNINGS,
  type Position,
} from '../../theory/neck';
import { mod12 } from '../../theory/notes';
import { scaleTones } from '../../theory/scales';
import type { Key, Tone } from '../../theory/types';
import { chosenChord } from '../chordChoice';
import type { Scene } from '../kind';
import { toneAbove, toneAt } from '../tones';
import { inWindow, patternOf, showsChord, type Config } from './config';
import { dotsIn } from './dots';

export interface Mark extends Position {
  midi: number;
  tone: Tone;
  /** Drawn quietly, as the ground for a chord. */
  faint?: boolean;
  /** Placed by hand. */
  own?: boolean;
}

const BLUES = ['blues', 'minor blues', 'major blues'];

const qualityOf = (minor: boolean) => (minor ? 'minor' : 'major');

/** A blues keeps its blue note. */
const pentatonicOf = ({ root, scale }: Key): Key => ({
  root,
  scale: BLUES.includes(scale)
    ? scale
    : `${qualityOf(isMinor(scale))} pentatonic`,
});

/** The scale and the chord that a fretboard maps, and the triad that its shape is built on. */
export function subjectOf(config: Config, scene: Scene) {
  const pattern = patternOf(config);
  const key = pattern === 'box' ? pentatonicOf(scene.key) : scene.key;
  const chord = showsChord(config) ? chosenChord(config, scene.key) : undefined;
  const triad: Triad =
    chord && pattern === 'caged'
      ? { root: chord.root, quality: qualityOf(hasDegree(chord, 'b3')) }
      : { root: key.root, quality: qualityOf(isMinor(key.scale)) };
  // A slash chord's bass may come from outside it.
  const chordTones = chord
    ? [...chord.tones, toneAbove(chord.root, chord.bass)]
    : [];
  return { pattern, key, chord, chordTones, triad };
}

type Subject = ReturnType<typeof subjectOf>;

const neckFrom = cached((capo: number) => positionsIn([capo, LAST_FRET]));

function placesOf(config: Config, { pattern, triad }: Subject): BoxPlace[] {
  switch (pattern) {
    case 'caged':
      return cagedBox(config.shape, triad, config.capo);
    case 'box':
      return pentatonicBox(config.box, triad, config.capo);
    case 'neck':
      return neckFrom(config.capo);
  }
}

/** The scale or chord before windows and own dots. A shape may run past the last fret. */
export function patternMarks(config: Config, scene: Scene): Mark[] {
  const subject = subjectOf(config, scene);
  const { pattern, key, chord, chordTones } = subject;
  const showsScale = config.show === 'scale' || config.show === 'both';
  // Under a chord, degrees all count from the chord's root.
  const scale = (showsScale ? scaleTones(key) : []).map(tone =>
    chord ? toneAbove(chord.root, tone.note) : tone,
  );
  const places = placesOf(config, subject);
  const heldPitches = places
    .filter(({ held }) => held)
    .map(place => mod12(midiAt(place)));
  const layered = pattern === 'caged' || config.show === 'both';
  const marks: Mark[] = [];
  for (const place of places) {
    const { string, fret, held } = place;
    const midi = midiAt(place, TUNINGS[config.tuning].notes);
    const chordTone = toneAt(chordTones, midi);
    const tone = chordTone ?? toneAt(scale, midi);
    const standsOut = held || (chordTone && !heldPitches.includes(mod12(midi)));
    if (tone) {
      marks.push({ string, fret, midi, tone, faint: layered && !standsOut });
    }
  }
  return marks;
}

/** Which positions a fretboard shows, and whether its shape was clipped at the last fret. */
export function chartOf(config: Config, scene: Scene) {
  const { key, accidentals } = scene;
  const { chord, chordTones } = subjectOf(config, scene);
  const spell = (midi: number) =>
    toneAt(chord ? chordTones : scaleTones(key), midi) ??
    toneAbove(chord?.root ?? key.root, nameInKey(midi, key, accidentals));
  const pattern = patternMarks(config, scene);
  const dots = dotsIn(config, key);
  const placed = dots
    .filter(({ hidden }) => !hidden)
    .map(({ string, fret }): Mark => {
      const midi = midiAt({ string, fret }, TUNINGS[config.tuning].notes);
      return { string, fret, midi, tone: spell(midi), own: true };
    });
  return {
    marks: [
      ...pattern.filter(mark => !dots.some(isAt(mark))),
      ...placed,
    ].filter(mark => inWindow(config, mark)),
    partial: pattern.some(({ fret }) => fret > LAST_FRET),
  };
}
