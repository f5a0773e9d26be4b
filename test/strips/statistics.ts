type Values = ArrayLike<number>;

// These run in the blind reader's inner loops, where spreading or reducing a typed array is slow.

export function getMean(values: Values): number {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index] as number;
  return sum / values.length;
}

export function getMax(values: Values): number {
  let max = -Infinity;
  for (let index = 0; index < values.length; index += 1)
    max = Math.max(max, values[index] as number);
  return max;
}

export function getMin(values: Values): number {
  let min = Infinity;
  for (let index = 0; index < values.length; index += 1)
    min = Math.min(min, values[index] as number);
  return min;
}

export function getRange(values: Values): number {
  return getMax(values) - getMin(values);
}

export function getRms(values: Values): number {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += (values[index] as number) ** 2;
  return Math.sqrt(sum / values.length);
}

/** The mean without the lowest and highest values, given at least three. */
export function getTrimmedMean(values: Values): number {
  if (values.length < 3) return getMean(values);
  const sum = getMean(values) * values.length;
  return (sum - getMin(values) - getMax(values)) / (values.length - 2);
}

/** Returns NaN for no values. */
export function getQuantile(values: Values, fraction: number): number {
  const sorted = new Float64Array(values).sort();
  const rank = (sorted.length - 1) * fraction;
  return ((sorted[Math.floor(rank)] ?? NaN) + (sorted[Math.ceil(rank)] ?? NaN)) / 2;
}

export function getMedian(values: Values): number {
  return getQuantile(values, 0.5);
}

/** The difference between each value and the one before it. */
export function getDifferences(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] as number));
}

/** Lin's concordance: like a correlation, but 1 only if the two series also have the same size. */
export function getConcordance(first: Values, second: Values): number {
  const firstMean = getMean(first);
  const secondMean = getMean(second);
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < first.length; index += 1) {
    const firstDeviation = (first[index] as number) - firstMean;
    const secondDeviation = (second[index] as number) - secondMean;
    covariance += firstDeviation * secondDeviation;
    variance += firstDeviation ** 2 + secondDeviation ** 2;
  }
  return variance === 0 ? 0 : (2 * covariance) / variance;
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = getMean(values);
  return values.map((value) => value - mean);
}

/** The coefficient of variation: standard deviation over mean. */
export function getCvPercent(values: readonly number[]): number {
  return (100 * getRms(subtractMean(values))) / getMean(values);
}

export function getAutocorrelations(values: readonly number[], lags: readonly number[]): number[] {
  const centered = subtractMean(values);
  const sumProducts = (lag: number): number => {
    let sum = 0;
    for (let index = lag; index < centered.length; index += 1) {
      sum += centered[index] * centered[index - lag];
    }
    return sum;
  };
  const energy = sumProducts(0);
  return lags.map((lag) => sumProducts(lag) / energy);
}
