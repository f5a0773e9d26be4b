import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import type { LayoutContext, RhythmLayout } from '@/ecg/timing/layout';

const WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [3.6, 6],
  fineProbability: 0.2,
  peakToPeakMv: { fine: [0.23, 0.27], coarse: [0.7, 1.9] },
  minPeakToPeakMv: 0.24,
};

export function layOutVentricularFibrillation({ random }: LayoutContext): RhythmLayout {
  return { complexes: [], pWaves: [], fibrillation: sampleFibrillation(random, WAVE_RANGES) };
}
