/** `commonest([3, 2, 3, 2, 9])` is 2: the smaller wins a tie. */
export function commonest(values: number[]) {
  const counts = new Map<number, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  const [first] = [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  return first?.[0] ?? 0;
}
