import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';

import { sampleFlutterCurve, samplePWaveCurves } from './atrialCurves';
import { sampleBaselineCurves } from './baselineCurves';
import { addCurve, SAMPLE_PERIOD_MS, type Curve } from './curve';
import { sampleFibrillationCurves } from './fibrillationCurves';
import { addMuscleNoise } from './muscleNoise';
import { sampleOscillation } from './oscillation';
import { sampleVentricularCurves } from './ventricularCurves';

const FLAT_LINE_DRIFT_HZ = 0.3;
const FLAT_LINE_DRIFT_LIMIT_MV = 0.02;
const FLAT_LINE_NOISE_GAIN = 0.15;
/** Keeps a scaled peak inside its limit after rounding to 32 bits. */
const LIMIT_MARGIN_MV = 0.01;

function sampleCurves(layout: RhythmLayout, context: LayoutContext): Curve[] {
  const { random, durationMs } = context;
  const { pWaves, flutterWaves, fibrillation } = layout;
  return [
    ...sampleVentricularCurves(context, layout),
    ...samplePWaveCurves(random, pWaves),
    ...(flutterWaves ? [sampleFlutterCurve(random, flutterWaves)] : []),
    ...(fibrillation ? sampleFibrillationCurves(random, fibrillation, durationMs) : []),
    ...sampleBaselineCurves(random, durationMs),
  ];
}

/** Where a tall complex meets a crest of wander, lowers the whole trace's voltage. Nothing clips. */
function scaleToLimits(samples: Float32Array): Float32Array {
  let gain = 1;
  for (let index = 0; index < samples.length; index += 1) {
    const mv = samples[index] as number;
    if (mv > TRACE_MAX_MV) gain = Math.min(gain, (TRACE_MAX_MV - LIMIT_MARGIN_MV) / mv);
    if (mv < TRACE_MIN_MV) gain = Math.min(gain, (TRACE_MIN_MV + LIMIT_MARGIN_MV) / mv);
  }
  return gain < 1 ? samples.map((mv) => mv * gain) : samples;
}

/** Turns any rhythm's events into millivolts. Every wave's shape is drawn from `context.random`. */
export function renderSamples(layout: RhythmLayout, context: LayoutContext): Float32Array {
  const { random, durationMs } = context;
  // With nothing else on the strip, ordinary ripple and noise could be read as fine VF.
  const isFlatLine = layout.complexes.length === 0 && !layout.fibrillation;
  const curves = isFlatLine
    ? [sampleOscillation(random, FLAT_LINE_DRIFT_HZ, FLAT_LINE_DRIFT_LIMIT_MV, durationMs)]
    : sampleCurves(layout, context);
  const samples = new Float32Array(durationMs / SAMPLE_PERIOD_MS);
  for (const curve of curves) addCurve(samples, curve);
  addMuscleNoise(samples, random, isFlatLine ? FLAT_LINE_NOISE_GAIN : 1);
  return scaleToLimits(samples);
}
