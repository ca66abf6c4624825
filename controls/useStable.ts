import { useCallback, useInsertionEffect, useRef } from 'react';

/** A handler that never changes and always runs the latest one, for memoised children. */
export function useStable<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
