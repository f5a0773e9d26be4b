import type { Breathing } from '@/ecg/timing/breathing';
import type { RhythmLayout } from '@/ecg/timing/layout';
import { sampleArtifactCurves } from '@/ecg/waves/artifactCurves';
import { addCurve } from '@/ecg/waves/curve';
import { createRandom } from '@/random/mulberry32';

import { getAtrialCurves } from './atria';
import { addFibrillation } from './fibrillation';
import type { Patient } from './patient';
import { renderInterference } from './renderInterference';
import { getVentricularCurves } from './ventricles';

export interface Recording {
  readonly patient: Patient;
  readonly breathing: Breathing;
  /** Zero for a strip, and earlier for a trace that leads into one. A multiple of 4. */
  readonly startMs: number;
  readonly endMs: number;
}

/** Turns any rhythm's events into one patient's millivolts. */
export function renderWardSamples(layout: RhythmLayout, recording: Recording): Float32Array {
  const { patient, breathing, startMs, endMs } = recording;
  const { atria, ventricles, interference } = patient;
  const { artifacts = [], fibrillation } = layout;
  const samples = renderInterference(interference, startMs, endMs);
  const curves = [
    ...getAtrialCurves(atria, layout),
    ...getVentricularCurves(ventricles, layout, breathing),
    ...artifacts.flatMap((artifact) =>
      sampleArtifactCurves(createRandom(atria.seed), artifact, Math.abs(ventricles.qrs.peakMv)),
    ),
  ];
  for (const curve of curves) addCurve(samples, curve, startMs);
  if (fibrillation) addFibrillation(samples, atria.seed, fibrillation, startMs);
  return samples;
}
