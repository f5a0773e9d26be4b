import type { Fibrillation } from '@/ecg/timing/layout';
import { SAMPLE_PERIOD_MS } from '@/ecg/waves/curve';
import { renderFibrillation } from '@/ecg/waves/fibrillatoryWaves';
import { createRandom } from '@/random/mulberry32';

/** The waves are drawn from this time on, so that they can begin before the left edge. */
export const EARLIEST_FIBRILLATION_MS = -1000;
const FADE_IN_MS = 60;

export function addFibrillation(
  samples: Float32Array,
  seed: number,
  fibrillation: Fibrillation,
  startMs: number,
): void {
  const { onsetMs = EARLIEST_FIBRILLATION_MS } = fibrillation;
  const endMs = startMs + samples.length * SAMPLE_PERIOD_MS;
  const waves = renderFibrillation(
    createRandom(seed),
    fibrillation,
    endMs - EARLIEST_FIBRILLATION_MS,
  );
  const offset = waves.length - samples.length;
  const onsetIndex = Math.ceil((onsetMs - startMs) / SAMPLE_PERIOD_MS);
  for (let index = Math.max(0, onsetIndex); index < samples.length; index += 1) {
    const gain = Math.min(1, ((index - onsetIndex) * SAMPLE_PERIOD_MS) / FADE_IN_MS);
    (samples[index] as number) += gain * (waves[index + offset] as number);
  }
}
