import { SAMPLE_MS, getSample, getWindow, toSampleCount, type Signal } from './signal';

/** A centered moving average. */
export function smoothSignal(signal: Signal, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  let sum = getWindow(signal, -1, radiusMs).reduce((total, value) => total + value, 0);
  return signal.map((_, index) => {
    sum += getSample(signal, index + radius) - getSample(signal, index - radius - 1);
    return sum / (2 * radius + 1);
  });
}

/** Subtracts the moving average, which leaves only waves shorter than about 2 * radiusMs. */
export function detrendSignal(signal: Signal, radiusMs: number): Signal {
  const trend = smoothSignal(signal, radiusMs);
  return signal.map((value, index) => value - getSample(trend, index));
}

/** A central difference, in units per second. */
export function differentiateSignal(signal: Signal, radiusMs: number): Signal {
  const radius = toSampleCount(radiusMs);
  const spanS = (2 * radius * SAMPLE_MS) / 1000;
  return signal.map(
    (_, index) => (getSample(signal, index + radius) - getSample(signal, index - radius)) / spanS,
  );
}
