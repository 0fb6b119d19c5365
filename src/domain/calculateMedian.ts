/** Returns NaN when `values` is empty. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(middleIndex)] ?? NaN;
  return (lowerValue + upperValue) / 2;
}
