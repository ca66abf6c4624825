/** Whether two lists hold the very same things in the same order. */
export const sameItems = (some: unknown[], others: unknown[]) =>
  some.length === others.length &&
  some.every((item, place) => item === others[place]);
