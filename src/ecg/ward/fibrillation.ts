import type { Fibrillation } from '@/ecg/timing/layout';
import { SAMPLE_PERIOD_MS } from '@/ecg/waves/curve';
import { renderFibrillation, type Wavefront } from '@/ecg/waves/fibrillatoryWaves';
import { createRandom, type Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

/** The waves are drawn from this time on, so that they can begin before the left edge. */
export const EARLIEST_FIBRILLATION_MS = -1000;
const FADE_IN_MS = 60;
/** Smaller waves with one leading wavefront would pass for flutter waves. */
const MIN_ORGANIZED_MV = 0.5;

/** In some patients one wavefront leads, and in others several compete. */
function sampleWavefronts(random: Random): Wavefront[] {
  return [
    { frequencyRatio: 1, gain: 0.58 },
    { frequencyRatio: sampleUniform(random, 0.55, 0.8), gain: sampleUniform(random, 0.2, 0.34) },
    { frequencyRatio: sampleUniform(random, 1.5, 2.1), gain: sampleUniform(random, 0.09, 0.21) },
  ];
}

export function addFibrillation(
  samples: Float32Array,
  seed: number,
  fibrillation: Fibrillation,
  startMs: number,
): void {
  const { onsetMs = EARLIEST_FIBRILLATION_MS } = fibrillation;
  const endMs = startMs + samples.length * SAMPLE_PERIOD_MS;
  const random = createRandom(seed);
  const spanMs = endMs - EARLIEST_FIBRILLATION_MS;
  const wavefronts =
    fibrillation.peakToPeakMv > MIN_ORGANIZED_MV ? sampleWavefronts(random) : undefined;
  const waves = renderFibrillation(random, fibrillation, spanMs, wavefronts);
  const offset = waves.length - samples.length;
  const onsetIndex = Math.ceil((onsetMs - startMs) / SAMPLE_PERIOD_MS);
  for (let index = Math.max(0, onsetIndex); index < samples.length; index += 1) {
    const gain = Math.min(1, ((index - onsetIndex) * SAMPLE_PERIOD_MS) / FADE_IN_MS);
    (samples[index] as number) += gain * (waves[index + offset] as number);
  }
}
