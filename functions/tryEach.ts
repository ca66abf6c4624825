/** Works through the items in turn. One that fails stops no other, and is thrown at the end. */
export async function tryEach<Item>(
  items: Item[],
  work: (item: Item) => unknown,
) {
  const failures: unknown[] = [];
  for (const item of items) {
    try {
      await work(item);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, failures.join('\n'));
  }
}
