import { pitchClass } from './notes';
import { scaleAliases } from './scales';
import type { Key } from './types';

export type Hand = 'right' | 'left';

/** One rising octave, with the thumb as 1, by root. */
type Fingerings = Record<string, Record<Hand, string>>;

const LIKE_C = { right: '12312345', left: '54321321' };

const MAJOR: Fingerings = {
  F: { right: '12341234', left: '54321321' },
  B: { right: '12312345', left: '43214321' },
  Db: { right: '23123412', left: '32143213' },
  Eb: { right: '31234123', left: '32143213' },
  Gb: { right: '23412312', left: '43213214' },
  Ab: { right: '34123123', left: '32143213' },
  Bb: { right: '21231234', left: '32143213' },
};

const HARMONIC: Fingerings = {
  'C#': { right: '34123123', left: '32143213' },
  Eb: { right: '31234123', left: '21432132' },
  'F#': { right: '34123123', left: '43213214' },
  Bb: { right: '21231234', left: '21321432' },
};

// Where a changed sixth or seventh would put the thumb on a black key.
const NATURAL: Fingerings = { 'G#': { right: '34123123', left: '32132143' } };
const MELODIC: Fingerings = {
  'C#': { right: '23123412', left: '32143213' },
  'F#': { right: '23123412', left: '43213214' },
};

/** A scale takes the first of its tables that has its root. */
const TABLES = {
  major: [MAJOR],
  minor: [NATURAL, HARMONIC, MAJOR],
  'harmonic minor': [HARMONIC, MAJOR],
  'melodic minor': [MELODIC, HARMONIC, MAJOR],
};

const tablesFor = (scale: string) =>
  Object.entries(TABLES).find(([name]) =>
    scaleAliases(scale).includes(name),
  )?.[1];

export const hasFingering = (scale: string) => Boolean(tablesFor(scale));

/** The standard piano finger for each note of a rising major or minor scale. */
export function scaleFingers({ root, scale }: Key, hand: Hand, octaves = 1) {
  const [, fingering] = tablesFor(scale)
    ?.flatMap(table => Object.entries(table))
    .find(([name]) => pitchClass(name) === pitchClass(root)) ?? [root, LIKE_C];
  const [first, ...rest] = [...fingering[hand]].map(Number);
  // The little finger only ends a scale: on the way, the thumb takes the root again.
  const passing = [...rest.slice(0, -1), first === 1 ? 1 : rest[6]];
  const lower = Array.from({ length: octaves - 1 }, () => passing);
  return [first, ...lower.flat(), ...rest];
}
