import { mod12 } from '../theory/notes';
import { glow } from './markers';
import type { Heard, Outline } from './types';

const SMALLEST_CHORD = 3;

/**
 * An instrument's overlay. A note lights the places of its exact pitch. A
 * chord's tone that is out of reach gets a dashed ring in the nearest octave.
 */
export const lights =
  <Place extends { midi: number }>(
    places: Place[],
    outlineOf: (place: Place) => string,
    shine = glow,
  ) =>
  ({ notes }: Heard): Outline[] => {
    const exact = places.filter(({ midi }) => notes.includes(midi));
    const echoes = (notes.length < SMALLEST_CHORD ? [] : notes).flatMap(
      note => {
        const octaves = places.filter(({ midi }) => mod12(midi - note) === 0);
        const gaps = octaves.map(({ midi }) => Math.abs(midi - note));
        return octaves.some(place => exact.includes(place))
          ? []
          : octaves.filter((_, index) => gaps[index] === Math.min(...gaps));
      },
    );
    return [
      ...exact.flatMap(place => shine(outlineOf(place))),
      ...[...new Set(echoes)]
        .flatMap(place => shine(outlineOf(place)))
        .map(outline => ({ ...outline, dashed: true })),
    ];
  };
