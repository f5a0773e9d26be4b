/** The difference between each value and the one before it. */
export function getDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] as number));
}

export function getSpread(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}
