import { getMean } from '@test/strips/statistics';

import {
  SAMPLE_MS,
  createSignal,
  getSample,
  getWindow,
  toSampleCount,
  type Signal,
} from './signal';

/** One cycle of 50 Hz. */
const HUM_PERIOD_MS = 20;

export function scaleSignal(signal: Signal, factor: number): Signal {
  const scaled = new Float64Array(signal.length);
  for (let index = 0; index < signal.length; index += 1) {
    scaled[index] = factor * (signal[index] as number);
  }
  return scaled;
}

export function rectifySignal(signal: Signal): Signal {
  return createSignal(signal.length, (index) => Math.abs(getSample(signal, index)));
}

export function subtractSignal(signal: Signal, other: Signal): Signal {
  const difference = new Float64Array(signal.length);
  for (let index = 0; index < signal.length; index += 1) {
    difference[index] = (signal[index] as number) - getSample(other, index);
  }
  return difference;
}

/** A centered moving average. */
export function smoothSignal(signal: Signal, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  const smoothed = new Float64Array(signal.length);
  let mean = getMean(getWindow(signal, -1, radiusMs));
  for (let index = 0; index < signal.length; index += 1) {
    const change = getSample(signal, index + radius) - getSample(signal, index - radius - 1);
    mean += change / (2 * radius + 1);
    smoothed[index] = mean;
  }
  return smoothed;
}

/** Subtracts the moving average, which leaves only waves shorter than about 2 * radiusMs. */
export function detrendSignal(signal: Signal, radiusMs: number): Signal {
  return subtractSignal(signal, smoothSignal(signal, radiusMs));
}

/** A central difference, in units per second. */
export function differentiateSignal(signal: Signal, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  const spanS = (2 * radius * SAMPLE_MS) / 1000;
  const slope = new Float64Array(signal.length);
  for (let index = 0; index < signal.length; index += 1) {
    slope[index] = (getSample(signal, index + radius) - getSample(signal, index - radius)) / spanS;
  }
  return slope;
}

/** Subtracts the straight line between the first and last values. */
export function subtractChord(signal: Signal): Signal {
  const first = getSample(signal, 0);
  const slope = (getSample(signal, signal.length - 1) - first) / (signal.length - 1);
  return createSignal(signal.length, (index) => getSample(signal, index) - first - slope * index);
}

/**
 * The height of an upward wave at each index: the harmonic mean of its rise and its fall over
 * radiusMs, so that a slope or a step scores low.
 */
export function getWaveHeights(signal: Signal, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  const heights = new Float64Array(signal.length);
  for (let index = 0; index < signal.length; index += 1) {
    const rise = getSample(signal, index) - getSample(signal, index - radius);
    const fall = getSample(signal, index) - getSample(signal, index + radius);
    if (rise > 0 && fall > 0) heights[index] = (2 * rise * fall) / (rise + fall);
  }
  return heights;
}

/** Subtracts the ripple that repeats in every HUM_PERIOD_MS. */
export function removeMainsHum(signal: Signal): Signal {
  const period = toSampleCount(HUM_PERIOD_MS);
  const cycleCount = Math.floor(signal.length / period);
  const hum = createSignal(period, (phase) =>
    getMean(createSignal(cycleCount, (cycle) => getSample(signal, cycle * period + phase))),
  );
  return createSignal(
    signal.length,
    (index) => getSample(signal, index) - getSample(hum, index % period),
  );
}
