/** A value that changes over time, in the form that `useSyncExternalStore` takes. */
export interface Watchable<T> {
  get: () => T;
  subscribe: (listener: () => void) => () => void;
}

export interface Settable<T> extends Watchable<T> {
  set: (value: T) => void;
}

export function watchable<T>(initial: T): Settable<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (!Object.is(value, current)) {
        current = value;
        [...listeners].forEach(listener => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Worked out from another when it is asked for, and once for each of that one's values. */
export function derived<From, To>(
  { get, subscribe }: Watchable<From>,
  compute: (from: From) => To,
): Watchable<To> {
  let last: { from: From; to: To } | undefined;
  return {
    subscribe,
    get() {
      const from = get();
      if (!last || last.from !== from) {
        last = { from, to: compute(from) };
      }
      return last.to;
    },
  };
}
