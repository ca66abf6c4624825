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

/** In whole and half steps: 1 semitone is `H`, 2 are `W` and 3 are `W+H`. */
export const stepName = (semitones: number) =>
  [...('W'.repeat(semitones / 2) + 'H'.repeat(semitones % 2))].join('+');
