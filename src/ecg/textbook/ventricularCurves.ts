import type { Morphology } from '@/ecg/strip';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import {
  isInRun,
  joinRuns,
  sampleComplexCurve,
  type ComplexShape,
} from '@/ecg/waves/complexCurves';
import type { Curve } from '@/ecg/waves/curve';

import { sampleComplexShape } from './complexShapes';

const RESPIRATORY_GAIN: Quantiles = [0.005, 0.016, 0.028, 0.046, 0.09];
const T_GAIN_JITTER = 0.06;

export function sampleVentricularCurves(
  { random, breathing }: LayoutContext,
  { complexes, tWaveGain = 1 }: RhythmLayout,
): Curve[] {
  const isFocusPositive = random() < 0.5;
  const respiratoryGain = sampleQuantiles(random, RESPIRATORY_GAIN);
  const shapes: Partial<Record<Morphology, ComplexShape>> = {};
  const curves = complexes.map(({ beat, axisGain = 1 }) => {
    const shape = (shapes[beat.morphology] ??= sampleComplexShape(random, beat, isFocusPositive));
    const qrsGain = axisGain * (1 + respiratoryGain * breathing(beat.peakMs));
    const tGain =
      (isInRun(beat) ? 1 : tWaveGain) * (qrsGain + axisGain * sampleJitter(random, T_GAIN_JITTER));
    return sampleComplexCurve(random, shape, beat, qrsGain, tGain);
  });
  return joinRuns(complexes, curves);
}
