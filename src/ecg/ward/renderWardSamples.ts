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
  const samples = renderInterference(patient.interference, startMs, endMs);
  const curves = [
    ...getAtrialCurves(patient.atria, layout),
    ...getVentricularCurves(patient.ventricles, layout, breathing),
    ...(layout.artifacts ?? []).flatMap((artifact) =>
      sampleArtifactCurves(
        createRandom(patient.atria.seed),
        artifact,
        Math.abs(patient.ventricles.qrs.peakMv),
      ),
    ),
  ];
  for (const curve of curves) addCurve(samples, curve, startMs);
  if (layout.fibrillation)
    addFibrillation(samples, patient.atria.seed, layout.fibrillation, startMs);
  return samples;
}
