import type { Beat, Morphology } from '@/ecg/strip';
import type { LayoutContext, RhythmLayout, VentricularEvent } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';

import { sampleComplexShape } from './complexShapes';
import { joinCurves, type Curve, type Knot } from './curve';
import { sampleWave, type ComplexShape } from './waveShape';

const RESPIRATORY_GAIN: Quantiles = [0.005, 0.016, 0.028, 0.046, 0.09];
const T_GAIN_JITTER = 0.06;

/** The last T wave of a run has no next complex to run into, and takes this much longer to end. */
const RUN_TAIL_MS = 50;

function isInRun(beat: Beat | undefined): boolean {
  return beat?.morphology === 'sustained' || beat?.morphology === 'polymorphic';
}

/**
 * Joins the curves of each run of VT into one spline, since its complexes never return to the
 * baseline. `curves` has one curve for each of `complexes`.
 */
export function joinRuns(
  complexes: readonly VentricularEvent[],
  curves: readonly Curve[],
): Curve[] {
  const joined: Curve[] = [];
  let run: Curve[] = [];
  complexes.forEach(({ beat }, index) => {
    (isInRun(beat) ? run : joined).push(curves[index] as Curve);
    if (!isInRun(beat) || isInRun(complexes[index + 1]?.beat)) return;
    const [first, ...rest] = joinCurves(run) as [Knot, ...Knot[]];
    const tail = { timeMs: beat.tWave.endMs + RUN_TAIL_MS, mv: 0 };
    joined.push([{ timeMs: first.timeMs, mv: 0 }, ...rest, tail]);
    run = [];
  });
  return joined;
}

export function sampleVentricularCurves(
  { random, breathing }: LayoutContext,
  { complexes, tWaveGain = 1 }: RhythmLayout,
): Curve[] {
  const isFocusPositive = random() < 0.5;
  const respiratoryGain = sampleQuantiles(random, RESPIRATORY_GAIN);
  const shapes: Partial<Record<Morphology, ComplexShape>> = {};
  const curves = complexes.map(({ beat, axisGain = 1 }) => {
    const { qrs, peakMs, tWave } = beat;
    const shape = (shapes[beat.morphology] ??= sampleComplexShape(random, beat, isFocusPositive));
    const qrsGain = axisGain * (1 + respiratoryGain * breathing(peakMs));
    const tGain =
      (isInRun(beat) ? 1 : tWaveGain) * (qrsGain + axisGain * sampleJitter(random, T_GAIN_JITTER));
    return sampleWave(random, shape.initial, qrs.onsetMs, peakMs, qrsGain).concat(
      sampleWave(random, shape.terminal, peakMs, qrs.endMs, qrsGain),
      sampleWave(random, shape.repolarization, qrs.endMs, tWave.endMs, tGain),
    );
  });
  return joinRuns(complexes, curves);
}
