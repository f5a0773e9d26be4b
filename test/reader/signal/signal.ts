import { getMean, getMedian, getTrimmedMean } from './statistics';

/** Values at intervals of SAMPLE_MS. */
export type Signal = readonly number[];

export const SAMPLE_MS = 4;
const LEVEL_RADIUS_MS = 120;

export function toSampleCount(durationMs: number): number {
  return Math.round(durationMs / SAMPLE_MS);
}

/** An index beyond either end reads the value at that end. */
export function getSample(signal: Signal, index: number): number {
  if (index < 0) return signal[0] ?? 0;
  return signal[index < signal.length ? index : signal.length - 1] ?? 0;
}

/** Both bounds are inclusive. */
export function listIndices(fromIndex: number, toIndex: number): number[] {
  const indices: number[] = [];
  for (let index = fromIndex; index <= toIndex; index += 1) indices.push(index);
  return indices;
}

export function getWindow(signal: Signal, centerIndex: number, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  const window: number[] = [];
  for (let index = centerIndex - radius; index <= centerIndex + radius; index += 1) {
    window.push(getSample(signal, index));
  }
  return window;
}

/** Every fourth sample between the inclusive bounds: enough for a statistic of slow waves. */
export function decimateSignal(
  signal: Signal,
  fromIndex = 0,
  toIndex = signal.length - 1,
): number[] {
  const values: number[] = [];
  for (let index = fromIndex; index <= toIndex; index += 4) values.push(getSample(signal, index));
  return values;
}

export function resampleSignal(samples: ArrayLike<number>, sampleRateHz: number): Signal {
  const source = Array.from(samples);
  const step = (sampleRateHz * SAMPLE_MS) / 1000;
  return listIndices(0, (source.length - 1) / step).map((index) => {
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
  const windows = centerIndices.map((centerIndex) => {
    const level = getMean(getWindow(signal, centerIndex, LEVEL_RADIUS_MS));
    return getWindow(signal, centerIndex, radiusMs).map((value) => value - level);
  });
  const average = listIndices(0, 2 * toSampleCount(radiusMs)).map((index) =>
    getTrimmedMean(windows.map((window) => getSample(window, index))),
  );
  const median = getMedian(average);
  return average.map((value) => value - median);
}
