import type { Strip } from '@/ecg/strip';
import { getVoltageRange } from '@/ecg/waves/voltageRange';

export type Signal = Pick<Strip, 'samples' | 'sampleRateHz'>;

/** Maps strip time and voltage to points. Time 0 is at x = 0. */
export interface Projection {
  readonly ptPerMs: number;
  readonly ptPerMv: number;
  readonly baselineY: number;
}

interface VoltageRange {
  readonly minMv: number;
  readonly maxMv: number;
}

export function projectVoltage({ baselineY, ptPerMv }: Projection, voltageMv: number): number {
  return baselineY - voltageMv * ptPerMv;
}

export function getDurationMs({ samples, sampleRateHz }: Signal): number {
  return (samples.length * 1000) / sampleRateHz;
}

/** A view of the samples between two times. It holds at least the nearest sample. */
export function sliceSamples(
  { samples, sampleRateHz }: Signal,
  fromMs: number,
  toMs: number,
): Float32Array {
  const clampIndex = (index: number): number => Math.min(Math.max(index, 0), samples.length - 1);
  return samples.subarray(
    clampIndex(Math.floor((fromMs * sampleRateHz) / 1000)),
    clampIndex(Math.ceil((toMs * sampleRateHz) / 1000)) + 1,
  );
}

export function findVoltageRange(signal: Signal, fromMs = 0, toMs = Infinity): VoltageRange {
  const [minMv, maxMv] = getVoltageRange(sliceSamples(signal, fromMs, toMs));
  return { minMv, maxMv };
}
