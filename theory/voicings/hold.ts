import { fingeringOf } from './fingering';
import { codeOf, gripOf } from './grips';
import type { Candidate, Frets, Hold } from './types';

/** A shape with no open string is held alike all along the neck, so every root shares its fingering. */
const movable = new Map<number, Hold | null>();

/** Null if no hand can hold the shape. */
export function holdOf({ frets, low }: Candidate) {
  const code = codeOf(frets, low);
  const known = movable.get(code);
  if (known !== undefined) {
    return known;
  }
  const easiest = fingeringOf(frets) ?? null;
  const grip = easiest && gripOf(code);
  const hold = grip ? { ...easiest, ...grip } : easiest;
  if (!frets.includes(0)) {
    movable.set(code, hold);
  }
  return hold;
}

/** The usual fingers of any shape, or all 0 if no hand can hold it. */
export const fingersFor = (frets: Frets) =>
  (gripOf(codeOf(frets)) ?? fingeringOf(frets))?.fingers ?? frets.map(() => 0);
