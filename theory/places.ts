import type { Position } from './neck';

/** A position as one number, to compare and to store: 503 is string 5, fret 3. */
export type Place = number;

export const placeOf = ({ string, fret }: Position): Place =>
  string * 100 + fret;

export const positionOf = (place: Place): Position => ({
  string: Math.floor(place / 100),
  fret: place % 100,
});
