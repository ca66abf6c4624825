import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { useStable } from '../../controls/useStable';
import {
  createBuilder,
  type Builder,
  type Ending,
} from '../../services/builder';
import type { Shelf } from '../../services/shelf/types';

const builders = new WeakMap<Shelf, Builder>();

/** The account's one builder. It is made on first use, so that other plans never load it. */
export function useBuilder() {
  const services = useServices();
  const shelf = useShelf();
  const builder = builders.get(shelf) ?? createBuilder(services);
  builders.set(shelf, builder);
  return builder;
}

/** Hears of each job's end, once. */
export function useEnding(listener: (ending: Ending) => void) {
  const { state } = useBuilder();
  const hear = useStable(() => {
    const { ending } = state.get();
    return ending && listener(ending);
  });
  useEffect(() => state.subscribe(hear), [state, hear]);
}
