import type { Beat, Morphology } from '@/ecg/strip';
import type { Breathing } from '@/ecg/timing/breathing';
import { isNarrow } from '@/ecg/timing/complexes';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { sampleJitter, sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import { joinRuns, sampleComplexCurve, type ComplexShape } from '@/ecg/waves/complexCurves';
import type { Curve } from '@/ecg/waves/curve';
import type { Random } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';

import { createEventRandom } from './eventRandom';
import type { LegibilityLimits } from './legibilityLimits';
import { sampleNarrowQrs, type NarrowQrs } from './narrowQrs';
import {
  getJPointMv,
  getJtShortening,
  getStTShape,
  sampleStTSegment,
  type StTSegment,
} from './stTSegment';
import { sampleWideComplex } from './wideComplex';

export interface Ventricles {
  /** Determines the wide shapes and each beat's own variation. */
  readonly seed: number;
  readonly qrs: NarrowQrs;
  readonly stT: StTSegment;
  /** The share by which breathing, and chance, change the size of a complex. */
  readonly respiratoryGain: number;
  readonly gainJitter: number;
}

const RESPIRATORY_GAIN: Quantiles = [0.005, 0.016, 0.028, 0.046, 0.1];
const GAIN_JITTER: Quantiles = [0, 0.01, 0.025, 0.06];
const T_GAIN_JITTER = 0.07;

export function sampleVentricles(random: Random, limits: LegibilityLimits): Ventricles {
  const qrs = sampleNarrowQrs(random, limits);
  return {
    seed: sampleSeed(random),
    qrs,
    stT: sampleStTSegment(random, limits, Math.abs(qrs.peakMv)),
    respiratoryGain: sampleQuantiles(random, RESPIRATORY_GAIN),
    gainJitter: sampleQuantiles(random, GAIN_JITTER),
  };
}

function getNarrowShape({ qrs, stT }: Ventricles, beat: Beat, tWaveGain: number): ComplexShape {
  const jtMs = beat.tWave.endMs - beat.qrs.endMs;
  const jMv = getJPointMv(stT, jtMs);
  return {
    initial: qrs.initial,
    // The last deflection moves with the J point, or a shifted ST segment would hide it.
    terminal: qrs.terminal.map((point) => [point[0], point[1] + jMv * Math.min(1, 1.5 * point[0])]),
    repolarization: getStTShape(stT, jtMs, tWaveGain),
  };
}

export function getVentricularCurves(
  ventricles: Ventricles,
  { complexes, tWaveGain = 1 }: RhythmLayout,
  breathing: Breathing,
): Curve[] {
  const { seed, respiratoryGain, gainJitter } = ventricles;
  const wideShapes: Partial<Record<Morphology, ComplexShape>> = {};
  const curves = complexes.map(({ beat, axisGain = 1 }) => {
    const { morphology, qrs, peakMs, tWave } = beat;
    const shape = isNarrow(beat)
      ? getNarrowShape(ventricles, beat, tWaveGain)
      : (wideShapes[morphology] ??= sampleWideComplex(seed, beat, Math.abs(ventricles.qrs.peakMv)));
    const random = createEventRandom(seed, qrs.onsetMs);
    const variation = respiratoryGain * breathing(peakMs) + sampleJitter(random, gainJitter);
    const qrsGain = axisGain * (1 + variation * (1 + getJtShortening(tWave.endMs - qrs.endMs)));
    const tGain =
      (isNarrow(beat) || beat.isPremature ? 1 : tWaveGain) *
      qrsGain *
      (1 + sampleJitter(random, T_GAIN_JITTER));
    return sampleComplexCurve(random, shape, beat, qrsGain, tGain);
  });
  return joinRuns(complexes, curves);
}
