/** Deals items, which are in order, to the spans that they stand in. The last span takes the rest. */
export function shareOut<Item>(
  items: Item[],
  columnOf: (item: Item) => number,
  spans: { to: number }[],
) {
  const shares = spans.map((): Item[] => []);
  let index = 0;
  for (const item of items) {
    while (index < spans.length - 1 && columnOf(item) >= spans[index].to) {
      index++;
    }
    shares[index]?.push(item);
  }
  return shares;
}
