import type { Strip } from '@/ecg/strip';

import { removeMainsHum } from './signal/filters';
import { resampleSignal, toSampleCount, type Signal } from './signal/signal';

/** All that a learner can see of a strip, and all that the reader is given. */
export interface Paper {
  /** Millivolts. */
  readonly samples: ArrayLike<number>;
  readonly sampleRateHz: number;
  readonly spikeTimesMs: readonly number[];
}

export function getPaper({ samples, sampleRateHz, pacingSpikes }: Strip): Paper {
  return { samples, sampleRateHz, spikeTimesMs: pacingSpikes.map(({ timeMs }) => timeMs) };
}

/** A paper on the reader's own time base. */
export interface Recording {
  readonly trace: Signal;
  /** The index in `trace` of each pacing spike. */
  readonly spikes: readonly number[];
}

export function getRecording({ samples, sampleRateHz, spikeTimesMs }: Paper): Recording {
  const trace = removeMainsHum(resampleSignal(samples, sampleRateHz));
  return { trace, spikes: spikeTimesMs.map(toSampleCount) };
}
