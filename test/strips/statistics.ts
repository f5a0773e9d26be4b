export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getRms(values: readonly number[]): number {
  return Math.sqrt(getMean(values.map((value) => value * value)));
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = getMean(values);
  return values.map((value) => value - mean);
}

/** The coefficient of variation: standard deviation over mean. */
export function getCvPercent(values: readonly number[]): number {
  return (100 * getRms(subtractMean(values))) / getMean(values);
}

export function getPercentile(values: readonly number[], percent: number): number {
  return [...values].sort((a, b) => a - b)[Math.round(((values.length - 1) * percent) / 100)];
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
