import { useMemo } from 'react';
import { useWatch } from '../../contexts/services';
import { useShelf } from '../../contexts/shelf';
import { readResults } from '../../model/games/results';

/** The user's rounds, the oldest first. Nothing until they have been read. */
export function useResults() {
  const stored = useWatch(useShelf().results);
  return useMemo(() => stored && readResults(stored), [stored]);
}
