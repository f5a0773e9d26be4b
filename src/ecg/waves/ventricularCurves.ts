import type { Breathing } from '@/ecg/timing/breathing';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleNearMinimum, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';

import { sampleComplexShapes } from './complexShapes';
import type { Curve } from './curve';
import { stretchShape } from './waveShape';

const RESPIRATORY_GAIN: Range = [0.01, 0.075];
const QRS_GAIN_JITTER = 0.02;
const T_GAIN_JITTER = 0.05;
/** A full-sized T wave would hide a tooth of the sawtooth. */
const FLUTTER_T_GAIN = 0.2;

export function sampleVentricularCurves(
  random: Random,
  { complexes, flutterWaves }: RhythmLayout,
  breathing: Breathing,
): Curve[] {
  const shapes = sampleComplexShapes(random);
  const respiratoryGain = sampleNearMinimum(random, RESPIRATORY_GAIN);
  const meanTGain = flutterWaves ? FLUTTER_T_GAIN : 1;
  const curves = complexes.map(({ morphology, beat: { qrs, peakMs, tWave } }) => {
    const { initial, terminal, repolarization } = shapes[morphology];
    const qrsGain = 1 + respiratoryGain * breathing(peakMs) + sampleJitter(random, QRS_GAIN_JITTER);
    const tGain = meanTGain * (1 + sampleJitter(random, T_GAIN_JITTER));
    return stretchShape(initial, qrs.onsetMs, peakMs, qrsGain).concat(
      stretchShape(terminal, peakMs, qrs.endMs, qrsGain),
      stretchShape(repolarization, qrs.endMs, tWave.endMs, tGain),
    );
  });
  const isContinuous = complexes[0]?.morphology === 'sustained';
  return isContinuous ? [curves.flat()] : curves;
}
