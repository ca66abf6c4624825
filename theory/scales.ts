import { ScaleType } from 'tonal';
import { cached } from './cached';
import { MIDDLE_C, mod12, pitchClass, toneOf } from './notes';
import type { Instrument, Key, Tone } from './types';

/** The scales that the key chooser offers first. */
export const COMMON_SCALES = [
  'major',
  'minor',
  'major pentatonic',
  'minor pentatonic',
  'blues',
  'harmonic minor',
  'melodic minor',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'locrian',
];

/** From bright to dark: each lowers one note of the one before. */
export const MODES = [
  'lydian',
  'ionian',
  'mixolydian',
  'dorian',
  'aeolian',
  'phrygian',
  'locrian',
];

const LOWEST_ROOT: Record<Instrument, number> = { guitar: 43, piano: MIDDLE_C };

/** Every scale once, the common ones first. */
export function allScales() {
  const common = COMMON_SCALES.map(scale => ScaleType.get(scale).name);
  const rest = ScaleType.names().filter(name => !common.includes(name));
  return [...COMMON_SCALES, ...rest.sort()];
}

/** All that a scale is called, for search: `scaleAliases('minor')` is minor and aeolian. */
export function scaleAliases(scale: string) {
  const { name, aliases, intervals } = ScaleType.get(scale);
  return intervals?.length ? [name, ...aliases] : [];
}

export const isScale = (name: string) => scaleAliases(name).includes(name);

const tonesOf = cached((root: string, scale: string) =>
  ScaleType.get(scale).intervals.map((interval, _, intervals): Tone => {
    const tone = toneOf(root, interval);
    // Beside the plain degree, an altered one is a passing note: the b5 of a blues.
    const passing =
      !/[PM]/.test(interval) &&
      intervals.some(other => other[0] === interval[0] && other !== interval);
    return passing ? { ...tone, role: 'other' } : tone;
  }),
);

export const scaleTones = ({ root, scale }: Key) => tonesOf(root, scale);

/** `scaleNotes('F', 'major')` is F G A Bb C D E. */
export const scaleNotes = (root: string, scale: string) =>
  tonesOf(root, scale).map(({ note }) => note);

/** The MIDI note from which an instrument comfortably plays a scale on this root. */
export function homeRoot(root: string, instrument: Instrument) {
  const lowest = LOWEST_ROOT[instrument];
  return lowest + mod12(pitchClass(root) - lowest);
}

/** MIDI notes from a root up to the root some octaves higher. */
export function scaleRun(key: Key, rootMidi: number, octaves = 1) {
  const rising = Array.from({ length: octaves }, (_, octave) =>
    scaleTones(key).map(({ semitones }) => rootMidi + 12 * octave + semitones),
  );
  return [...rising.flat(), rootMidi + 12 * octaves];
}
