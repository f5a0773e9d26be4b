export function getMean(values: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index] ?? NaN;
  return sum / values.length;
}

/** The mean without the lowest and highest values, given at least three. */
export function getTrimmedMean(values: readonly number[]): number {
  if (values.length < 3) return getMean(values);
  const sum = getMean(values) * values.length;
  return (sum - Math.min(...values) - Math.max(...values)) / (values.length - 2);
}

export function getRootMeanSquare(values: readonly number[]): number {
  return Math.sqrt(getMean(values.map((value) => value ** 2)));
}

/** Returns NaN for no values. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = new Float64Array(values).sort();
  const rank = (sorted.length - 1) * fraction;
  return ((sorted[Math.floor(rank)] ?? NaN) + (sorted[Math.ceil(rank)] ?? NaN)) / 2;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function getRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The difference between each value and the one before it. */
export function getDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? NaN));
}

/** Lin's concordance: like a correlation, but 1 only if the two series also have the same size. */
export function getConcordance(first: readonly number[], second: readonly number[]): number {
  const firstMean = getMean(first);
  const secondMean = getMean(second);
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < first.length; index += 1) {
    const firstDeviation = (first[index] ?? NaN) - firstMean;
    const secondDeviation = (second[index] ?? NaN) - secondMean;
    covariance += firstDeviation * secondDeviation;
    variance += firstDeviation ** 2 + secondDeviation ** 2;
  }
  return variance === 0 ? 0 : (2 * covariance) / variance;
}
