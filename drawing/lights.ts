import { mod12 } from '../theory/notes';
import type { Heard, Outline, Shape } from './types';

const SMALLEST_CHORD = 3;

/**
 * An instrument's overlay. A note lights the places of its exact pitch. A
 * chord's tone that is out of reach gets a dashed ring in the nearest octave.
 * Whatever a light would wash out is drawn again `above` it.
 */
export const lights =
  <Place extends { midi: number }>(
    places: Place[],
    shine: (place: Place) => Outline[],
    above: (place: Place) => Shape[] = () => [],
  ) =>
  ({ notes }: Heard): Shape[] => {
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
    const echoed = [...new Set(echoes)];
    return [
      ...exact.flatMap(shine),
      ...echoed.flatMap(shine).map(outline => ({ ...outline, dashed: true })),
      ...[...exact, ...echoed].flatMap(above),
    ];
  };
