import { hasDegree, PLAIN_INTERVALS } from './chords/tones';
import { chordKey, isBlues, stackedChords } from './diatonic';
import { isMinor } from './keys';
import { mod12, pitchClass, toneOf } from './notes';
import { writeNumeral } from './roman';
import { scaleTones } from './scales';
import type { Chord, Key } from './types';

/** Where a chord comes from: the key, the dominant of one of its chords, the parallel key, or none of them. */
export type Origin = 'diatonic' | 'secondary' | 'borrowed' | 'chromatic';

/** The spelling of each semitone above a tonic, for a root that rises. */
const RISING = '1P 1A 2M 2A 3M 4P 4A 5P 5A 6M 6A 7M'.split(' ');

const has = (chord: Chord, ...degrees: string[]) =>
  degrees.every(degree => hasDegree(chord, degree));

const semitonesUp = (from: string, to: string) =>
  mod12(pitchClass(to) - pitchClass(from));

const noteIn = (key: Key, pitch: number) =>
  scaleTones(key).find(tone => tone.pitchClass === pitch)?.note;

/** Whether a scale holds a chord. Ninths and above are colour, and do not count. */
const fits = (chord: Chord, key: Key) =>
  chord.tones.every(it => it.semitones > 12 || noteIn(key, it.pitchClass));

/** A chord's root as the key spells it: the A# of a guitar chart is Bb in F major and in C. */
export function rootInKey(chord: Chord, key: Key) {
  const [rising, usual] = [RISING, PLAIN_INTERVALS].map(
    names => toneOf(key.root, names[semitonesUp(key.root, chord.root)]).note,
  );
  const rises = has(chord, 'b3', 'b5') && chord.root !== usual;
  const isSharpFour = chord.root === toneOf(key.root, '4A').note;
  return (
    noteIn(chordKey(key), pitchClass(chord.root)) ??
    (rises || isSharpFour ? rising : usual)
  );
}

function isAtHome(chord: Chord, key: Key) {
  const { root, scale } = key;
  const above = semitonesUp(root, chord.root);
  // A minor key raises its seventh for V and vii°, and its sixth too for a tonic m6.
  const raised = above === 0 ? 'melodic minor' : 'harmonic minor';
  return (
    fits(chord, chordKey(key)) ||
    (isBlues(scale) && [0, 5, 7].includes(above) && has(chord, '3', 'b7')) ||
    (above === 7 && has(chord, '3', 'b7')) ||
    (isMinor(scale) &&
      [0, 7, 11].includes(above) &&
      fits(chord, { root, scale: raised }))
  );
}

/** The major or minor chord of the key, other than its tonic, of which this is the V or vii°. */
function targetOf(chord: Chord, key: Key, next?: Chord) {
  const leading = has(chord, 'b3', 'b5');
  if (!leading && (!has(chord, '3') || has(chord, '7'))) {
    return undefined;
  }
  const leadsTo = ({ root }: Chord) =>
    semitonesUp(chord.root, root) === (leading ? 1 : 5);
  const target = stackedChords(key.root, key.scale, 3)
    .slice(1)
    .find(triad => leadsTo(triad) && has(triad, '5'));
  // I7 and IV7 are chords of the blues, and ii° is borrowed, until they resolve.
  const doubtful = (leading ? [0, 2, 9] : [0, 5]).includes(
    semitonesUp(key.root, chord.root),
  );
  const resolves = next && leadsTo(next) && !has(next, '3', 'b7');
  return doubtful && !resolves ? undefined : target;
}

/** The chord that comes next settles the doubtful ones. */
export function originIn(chord: Chord, key: Key, next?: Chord): Origin {
  if (isAtHome(chord, key)) {
    return 'diatonic';
  }
  if (targetOf(chord, key, next)) {
    return 'secondary';
  }
  return ['major', 'minor'].some(scale => isAtHome(chord, { ...key, scale }))
    ? 'borrowed'
    : 'chromatic';
}

/** In C major, Dm7 is `ii7`, D7 is `V7/V` and Bb is `bVII`. */
export function numeralOf(chord: Chord, key: Key, next?: Chord) {
  const target = !isAtHome(chord, key) && targetOf(chord, key, next);
  if (!target) {
    return writeNumeral(rootInKey(chord, key), chord.quality, chordKey(key));
  }
  const there = { root: target.root, scale: 'major' };
  return `${writeNumeral(rootInKey(chord, there), chord.quality, there)}/${target.numeral}`;
}
