/** In characters: three of the longest tabs. */
const CAPACITY = 60_000;

/**
 * Remembers results by the text that they come from, and when full forgets the
 * longest unused. Callers share results, so nobody may change one.
 */
export function createMemory<Result>(capacity = CAPACITY) {
  const results = new Map<string, { result: Result }>();
  let size = 0;
  return (text: string, read: () => Result) => {
    const entry = results.get(text) ?? { result: read() };
    size += results.delete(text) ? 0 : text.length;
    results.set(text, entry);
    while (size > capacity) {
      const [oldest] = results.keys();
      results.delete(oldest);
      size -= oldest.length;
    }
    return entry.result;
  };
}
