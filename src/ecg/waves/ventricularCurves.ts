import type { Morphology } from '@/ecg/strip';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';

import { sampleComplexShape } from './complexShapes';
import { joinCurves, type Curve } from './curve';
import { sampleWave, type ComplexShape } from './waveShape';

const RESPIRATORY_GAIN: Quantiles = [0.005, 0.016, 0.028, 0.046, 0.09];
const T_GAIN_JITTER = 0.06;

export function sampleVentricularCurves(
  { random, breathing }: LayoutContext,
  { complexes, tWaveGain = 1 }: RhythmLayout,
): Curve[] {
  const isFocusPositive = random() < 0.5;
  const respiratoryGain = sampleQuantiles(random, RESPIRATORY_GAIN);
  const shapes: Partial<Record<Morphology, ComplexShape>> = {};
  const curves = complexes.map(({ beat }) => {
    const { qrs, peakMs, tWave } = beat;
    const shape = (shapes[beat.morphology] ??= sampleComplexShape(random, beat, isFocusPositive));
    const qrsGain = 1 + respiratoryGain * breathing(peakMs);
    const tGain = tWaveGain * (qrsGain + sampleJitter(random, T_GAIN_JITTER));
    return sampleWave(random, shape.initial, qrs.onsetMs, peakMs, qrsGain).concat(
      sampleWave(random, shape.terminal, peakMs, qrs.endMs, qrsGain),
      sampleWave(random, shape.repolarization, qrs.endMs, tWave.endMs, tGain),
    );
  });
  // Sustained complexes never return to the baseline, so one spline must join them.
  return shapes.sustained ? [joinCurves(curves)] : curves;
}
