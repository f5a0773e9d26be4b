import { getMean, getMedian, getTrimmedMean } from '@test/strips/statistics';

/** Values at intervals of SAMPLE_MS. */
export type Signal = Float64Array;

export const SAMPLE_MS = 4;
const LEVEL_RADIUS_MS = 120;
const DECIMATION_FACTOR = 4;
const EDGE_MARGIN_MS = 60;

export function toSampleCount(durationMs: number): number {
  return Math.round(durationMs / SAMPLE_MS);
}

/** The rate, a minute, of a cycle that is given in samples. */
export function toRateBpm(cycle: number): number {
  return 60_000 / (cycle * SAMPLE_MS);
}

/** An index beyond either end reads the value at that end. */
export function getSample(signal: Signal, index: number): number {
  if (index < 0) return signal[0] as number;
  return signal[index < signal.length ? index : signal.length - 1] as number;
}

export function isInSignal(signal: Signal, index: number, marginMs = 0): boolean {
  const margin = toSampleCount(marginMs);
  return index >= margin && index < signal.length - margin;
}

/** Both bounds are inclusive. */
export function listIndices(fromIndex: number, toIndex: number): number[] {
  const indices: number[] = [];
  for (let index = fromIndex; index <= toIndex; index += 1) indices.push(index);
  return indices;
}

export function createSignal(length: number, getValue: (index: number) => number): Signal {
  const signal = new Float64Array(Math.max(0, length));
  for (let index = 0; index < length; index += 1) signal[index] = getValue(index);
  return signal;
}

/** Both bounds are inclusive. */
export function getSegment(signal: Signal, fromIndex: number, toIndex: number): Signal {
  if (fromIndex >= 0 && toIndex < signal.length) return signal.subarray(fromIndex, toIndex + 1);
  return createSignal(toIndex - fromIndex + 1, (index) => getSample(signal, fromIndex + index));
}

export function getWindow(signal: Signal, centerIndex: number, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  return getSegment(signal, centerIndex - radius, centerIndex + radius);
}

/** The first half of a window, running backward in time from its center. */
export function reverseFirstHalf(window: Signal): Signal {
  return window.slice(0, (window.length + 1) / 2).reverse();
}

/** Enough of the samples for a statistic of slow waves. */
export function decimateSignal(signal: Signal): Signal {
  return createSignal(Math.ceil(signal.length / DECIMATION_FACTOR), (index) =>
    getSample(signal, index * DECIMATION_FACTOR),
  );
}

export function resampleSignal(samples: ArrayLike<number>, sampleRateHz: number): Signal {
  const source = new Float64Array(samples);
  const step = (sampleRateHz * SAMPLE_MS) / 1000;
  return createSignal(Math.floor((source.length - 1) / step) + 1, (index) => {
    const before = Math.floor(index * step);
    const fraction = index * step - before;
    return getSample(source, before) * (1 - fraction) + getSample(source, before + 1) * fraction;
  });
}

/** Averages the windows around centerIndices, which keeps what repeats. Its median is set to 0. */
export function averageWindows(
  signal: Signal,
  centerIndices: readonly number[],
  radiusMs: number,
): Signal {
  const radius = toSampleCount(radiusMs);
  const levels = centerIndices.map((index) => getMean(getWindow(signal, index, LEVEL_RADIUS_MS)));
  const average = createSignal(2 * radius + 1, (offset) => {
    const values: number[] = [];
    centerIndices.forEach((centerIndex, window) => {
      const index = centerIndex - radius + offset;
      // What an edge cuts off is left out, unless no other window could stand in for it.
      if (isInSignal(signal, index) || centerIndices.length < 3) {
        values.push(getSample(signal, index) - (levels[window] as number));
      }
    });
    return getTrimmedMean(values);
  });
  const median = getMedian(decimateSignal(average));
  return average.map((value) => value - median);
}

/** True at each index of `signal` that is outside every inclusive span and clear of both edges. */
export function maskSpans(
  signal: Signal,
  spans: readonly (readonly [number, number])[],
): boolean[] {
  const margin = toSampleCount(EDGE_MARGIN_MS);
  const mask = new Array<boolean>(signal.length).fill(false).fill(true, margin, -margin);
  for (const [fromIndex, toIndex] of spans)
    mask.fill(false, Math.max(0, fromIndex), Math.max(0, toIndex + 1));
  return mask;
}
