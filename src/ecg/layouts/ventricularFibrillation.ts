import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';

const WAVE_RANGES: FibrillationRanges = {
  frequencyHz: [3.6, 5.8],
  fineProbability: 0.2,
  peakToPeakMv: { fine: [0.2, 0.25], coarse: [0.7, 1.9] },
  minPeakToPeakMv: 0.23,
};

function layOutTextbook({ random }: LayoutContext): RhythmLayout {
  return { complexes: [], pWaves: [], fibrillation: sampleFibrillation(random, WAVE_RANGES) };
}

export const ventricularFibrillationLayouts: LayoutsByLevel = {
  textbook: layOutTextbook,
  ward: layOutTextbook,
};
