import { Interval } from 'tonal';

const NUMBERS = 'root second third fourth fifth sixth seventh'.split(' ');
const QUALITIES: Record<string, string> = {
  d: 'diminished',
  m: 'minor',
  M: 'major',
  P: 'perfect',
  A: 'augmented',
};

/** `intervalName('C', 'Eb')` is `minor third`. */
export function intervalName(root: string, note: string) {
  const { q, num } = Interval.get(Interval.distance(root, note));
  return num === 1 ? NUMBERS[0] : `${QUALITIES[q]} ${NUMBERS[num - 1]}`;
}

/** A scale's step of one to four semitones, in whole and half steps. */
export const stepName = (semitones: number) =>
  ['H', 'W', 'W+H', '2W'][semitones - 1];
