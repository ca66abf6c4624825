import { useDeferredValue, useLayoutEffect, useState } from 'react';
import { Platform, type View } from 'react-native';
import { samePlaces } from '../../drawing/spots';
import type { Spot } from '../../drawing/types';

const NO_SPOTS: never[] = [];

/** A key change renames every fret. A browser's views take that without a render. */
const RENAMES_IN_PLACE = Platform.OS === 'web';

/**
 * The spots to render, and the list in which their views are to be kept.
 * The first ones and new names come after the picture. Spots that move do so with it,
 * or for a moment one would stand in another's place.
 */
export function useNamedViews<Action>(spots: Spot<Action>[]) {
  const [views] = useState((): (View | null)[] => []);
  const [wanted, setWanted] = useState(spots);
  if (wanted !== spots && !(RENAMES_IN_PLACE && samePlaces(wanted, spots))) {
    setWanted(spots);
  }
  const late = useDeferredValue(wanted, NO_SPOTS);
  const rendered =
    late === NO_SPOTS || samePlaces(late, wanted) ? late : wanted;
  const current = rendered === wanted;
  useLayoutEffect(() => {
    if (RENAMES_IN_PLACE && current) {
      spots.forEach(({ name }, index) =>
        (views[index] as Element | null)?.setAttribute('aria-label', name),
      );
    }
  }, [views, current, spots]);
  return { rendered, views };
}
