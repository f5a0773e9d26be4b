import type { PacingSpike, Strip } from '@/ecg/strip';
import { getVoltageRange } from '@/ecg/waves/voltageRange';

export type Signal = Pick<Strip, 'samples' | 'sampleRateHz' | 'pacingSpikes'>;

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

/** The part of a signal between two times, with its own times counted from fromMs. */
export function sliceSignal(signal: Signal, fromMs: number, toMs: number): Signal {
  return {
    sampleRateHz: signal.sampleRateHz,
    samples: sliceSamples(signal, fromMs, toMs),
    pacingSpikes: signal.pacingSpikes
      .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs)
      .map((spike) => ({ ...spike, timeMs: spike.timeMs - fromMs })),
  };
}

/** The voltages of a spike's foot, which is on the trace, and of its tip. */
export function getSpikeVoltages(
  signal: Signal,
  { timeMs, heightMv }: PacingSpike,
): [footMv: number, tipMv: number] {
  const footMv = sliceSamples(signal, timeMs, timeMs)[0] ?? 0;
  return [footMv, footMv + heightMv];
}

/** Includes pacing spikes. */
export function findVoltageRange(signal: Signal, fromMs = 0, toMs = Infinity): VoltageRange {
  const slice = sliceSignal(signal, Math.max(fromMs, 0), toMs);
  const voltagesMv = slice.pacingSpikes
    .flatMap((spike) => getSpikeVoltages(slice, spike))
    .concat(getVoltageRange(slice.samples));
  return { minMv: Math.min(...voltagesMv), maxMv: Math.max(...voltagesMv) };
}
