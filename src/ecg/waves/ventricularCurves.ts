import type { LayoutContext, RhythmLayout, VentricularEvent } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';

import { sampleComplexShapes } from './complexShapes';
import type { Curve } from './curve';
import { sampleWave } from './waveShape';

const RESPIRATORY_GAIN: Quantiles = [0.005, 0.018, 0.03, 0.048, 0.09];
const T_GAIN_JITTER = 0.06;
const RESTING_JT_MS = 300;

/** A conducted beat's T wave flattens as a faster rate shortens it. */
function getRateGain({ morphology, beat }: VentricularEvent): number {
  if (morphology !== 'narrow') return 1;
  return Math.min(1, (beat.tWave.endMs - beat.qrs.endMs) / RESTING_JT_MS);
}

export function sampleVentricularCurves(
  { random, breathing }: LayoutContext,
  { complexes, tWaveGain = 1 }: RhythmLayout,
): Curve[] {
  const shapes = sampleComplexShapes(random);
  const respiratoryGain = sampleQuantiles(random, RESPIRATORY_GAIN);
  const curves = complexes.map((complex) => {
    const { qrs, peakMs, tWave } = complex.beat;
    const { initial, terminal, repolarization } = shapes[complex.morphology];
    const qrsGain = 1 + respiratoryGain * breathing(peakMs);
    const tGain =
      tWaveGain * getRateGain(complex) * (qrsGain + sampleJitter(random, T_GAIN_JITTER));
    return sampleWave(random, initial, qrs.onsetMs, peakMs, qrsGain).concat(
      sampleWave(random, terminal, peakMs, qrs.endMs, qrsGain),
      sampleWave(random, repolarization, qrs.endMs, tWave.endMs, tGain),
    );
  });
  const isContinuous = complexes[0]?.morphology === 'sustained';
  return isContinuous ? [curves.flat()] : curves;
}
