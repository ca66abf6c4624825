import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { useStable } from '../../controls/useStable';
import {
  createBuilder,
  type Builder,
  type Ending,
  type JobKind,
} from '../../services/builder';
import type { Shelf } from '../../services/shelf/types';

type Listener = (ending: Ending) => void;

const builders = {
  dashboard: new WeakMap<Shelf, Builder>(),
  chord: new WeakMap<Shelf, Builder>(),
};

/** Whoever has each kind's form in front of the user. */
const attendants = new Map<JobKind, Listener>();

/** The account's one builder of a kind. It is made on first use, so that other plans never load it. */
export function useBuilder(kind: JobKind) {
  const services = useServices();
  const shelf = useShelf();
  const builder = builders[kind].get(shelf) ?? createBuilder(services, kind);
  builders[kind].set(shelf, builder);
  return builder;
}

/** Hears of each job's end, once. */
export function useEnding(kind: JobKind, listener: Listener) {
  const { state } = useBuilder(kind);
  const hear = useStable(() => {
    const { ending } = state.get();
    return ending && listener(ending);
  });
  useEffect(() => state.subscribe(hear), [state, hear]);
}

/** Hears of those that come while its screen is in front. */
export function useSeenEnding(kind: JobKind, listener: Listener) {
  const own = useStable(listener);
  useFocusEffect(
    useCallback(() => {
      attendants.set(kind, own);
      return () => attendants.get(kind) === own && attendants.delete(kind);
    }, [kind, own]),
  );
  useEnding(kind, ending => attendants.get(kind) === own && own(ending));
}

/** Hears of all the others. */
export const useMissedEnding = (kind: JobKind, listener: Listener) =>
  useEnding(kind, ending => attendants.has(kind) || listener(ending));
