import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';
import { sampleArtifactCurves } from '@/ecg/waves/artifactCurves';
import { addCurve, joinCurves, SAMPLE_PERIOD_MS, type Curve } from '@/ecg/waves/curve';
import { renderFibrillation } from '@/ecg/waves/fibrillatoryWaves';
import { scaleToTraceLimits } from '@/ecg/waves/voltageRange';

import { sampleFlutterCurve, samplePHeightMv, samplePWaveCurves } from './atrialCurves';
import { addMuscleNoise, sampleBaselineCurves, sampleFlatLineCurve } from './interference';
import { sampleVentricularCurves } from './ventricularCurves';

const FLAT_LINE_NOISE_LIMIT_MV = 0.009;
/** A patient with small P waves gets a cleaner trace, so that noise never hides one. */
const NOISE_LIMIT_FRACTION_OF_P = 0.28;

function getPeakMv(curves: readonly Curve[]): number {
  return Math.max(...joinCurves(curves).map(({ mv }) => mv));
}

function sampleCurves(layout: RhythmLayout, context: LayoutContext, pHeightMv: number): Curve[] {
  const { random, durationMs } = context;
  const ventricularCurves = sampleVentricularCurves(context, layout);
  return [
    ...ventricularCurves,
    ...samplePWaveCurves(random, layout.pWaves, pHeightMv),
    sampleFlutterCurve(random, layout.flutterWaves ?? []),
    ...sampleBaselineCurves(random, durationMs),
    ...(layout.artifacts ?? []).flatMap((artifact) =>
      sampleArtifactCurves(random, artifact, getPeakMv(ventricularCurves)),
    ),
  ];
}

/** Turns any rhythm's events into millivolts. Every wave's shape is drawn from `context.random`. */
export function renderTextbookSamples(layout: RhythmLayout, context: LayoutContext): Float32Array {
  const { random, durationMs } = context;
  const samples = layout.fibrillation
    ? renderFibrillation(random, layout.fibrillation, durationMs)
    : new Float32Array(durationMs / SAMPLE_PERIOD_MS);
  // With nothing else on the strip, ordinary ripple and noise could be read as fine VF.
  const isFlatLine =
    layout.complexes.length === 0 && layout.pWaves.length === 0 && !layout.fibrillation;
  const pHeightMv = samplePHeightMv(random, layout.pWaves);
  const curves = isFlatLine
    ? [sampleFlatLineCurve(context)]
    : sampleCurves(layout, context, pHeightMv);
  for (const curve of curves) addCurve(samples, curve);
  const noiseLimitMv = NOISE_LIMIT_FRACTION_OF_P * Math.abs(pHeightMv);
  addMuscleNoise(samples, random, isFlatLine ? FLAT_LINE_NOISE_LIMIT_MV : noiseLimitMv);
  return scaleToTraceLimits(samples);
}
