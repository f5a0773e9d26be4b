import type { Strip } from '@/ecg/strip';

export type Signal = Pick<Strip, 'samples' | 'sampleRateHz'>;

/** Maps strip time and voltage to points. Time 0 is at x = 0. */
export interface Projection {
  readonly ptPerMs: number;
  readonly ptPerMv: number;
  readonly baselineY: number;
}

export interface VoltageRange {
  readonly minMv: number;
  readonly maxMv: number;
}

export function projectVoltage({ baselineY, ptPerMv }: Projection, voltageMv: number): number {
  return baselineY - voltageMv * ptPerMv;
}

export function getDurationMs({ samples, sampleRateHz }: Signal): number {
  return (samples.length * 1000) / sampleRateHz;
}

/** The extremes between two times, which are clamped to the signal. */
export function findVoltageRange(
  { samples, sampleRateHz }: Signal,
  fromMs = 0,
  toMs = Infinity,
): VoltageRange {
  const clampIndex = (index: number): number => Math.min(Math.max(index, 0), samples.length - 1);
  const firstIndex = clampIndex(Math.floor((fromMs * sampleRateHz) / 1000));
  const lastIndex = clampIndex(Math.ceil((toMs * sampleRateHz) / 1000));
  let minMv = Infinity;
  let maxMv = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const voltageMv = samples[index] ?? 0;
    minMv = Math.min(minMv, voltageMv);
    maxMv = Math.max(maxMv, voltageMv);
  }
  return { minMv, maxMv };
}
