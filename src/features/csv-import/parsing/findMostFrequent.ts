/** Of equally frequent values, the one that occurs first wins. Returns null for an empty list. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | null {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  const [mostFrequent] = [...counts].sort((left, right) => right[1] - left[1]);
  return mostFrequent?.[0] ?? null;
}
