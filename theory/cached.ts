const CAPACITY = 1000;

/** Remembers a pure function's recent results. Callers share them, so nobody may change one. */
export function cached<Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
) {
  const results = new Map<string, Result>();
  return (...args: Args) => {
    const id = args.join('\0');
    if (!results.has(id)) {
      if (results.size >= CAPACITY) {
        results.clear();
      }
      results.set(id, compute(...args));
    }
    return results.get(id) as Result;
  };
}
