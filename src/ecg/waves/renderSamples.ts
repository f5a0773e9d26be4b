import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';

import { addMuscleNoise, sampleWanderCurves } from './artifacts';
import { sampleFlutterCurve, samplePWaveCurves } from './atrialCurves';
import { addCurve, SAMPLE_PERIOD_MS } from './curve';
import { sampleFibrillationCurves } from './fibrillationCurves';
import { sampleVentricularCurves } from './ventricularCurves';

/** Without complexes to set the scale, ordinary wander could be read as fine VF. */
const ARREST_WANDER_GAIN = 0.3;

/** Turns any rhythm's events into millivolts. Every wave's shape is drawn from `context.random`. */
export function renderSamples(layout: RhythmLayout, context: LayoutContext): Float32Array {
  const { random, durationMs, breathing } = context;
  const { complexes, pWaves, flutterWaves, fibrillation } = layout;
  const curves = [
    ...sampleVentricularCurves(random, layout, breathing),
    ...samplePWaveCurves(random, pWaves),
    ...sampleWanderCurves(random, durationMs, complexes.length > 0 ? 1 : ARREST_WANDER_GAIN),
  ];
  if (flutterWaves) curves.push(sampleFlutterCurve(random, flutterWaves));
  if (fibrillation) curves.push(...sampleFibrillationCurves(random, fibrillation, durationMs));

  const samples = new Float32Array(durationMs / SAMPLE_PERIOD_MS);
  for (const curve of curves) addCurve(samples, curve);
  addMuscleNoise(samples, random);
  return samples;
}
