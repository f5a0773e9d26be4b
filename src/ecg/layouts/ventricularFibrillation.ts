import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';

function layOut({ random }: LayoutContext, ranges: FibrillationRanges): RhythmLayout {
  return { complexes: [], pWaves: [], fibrillation: sampleFibrillation(random, ranges) };
}

export const ventricularFibrillationLayouts: LayoutsByLevel = bindRanges(layOut, {
  textbook: {
    frequencyHz: [3.6, 5.8],
    fineProbability: 0.2,
    peakToPeakMv: { fine: [0.2, 0.25], coarse: [0.7, 1.9] },
    minPeakToPeakMv: 0.23,
  },
  ward: {
    frequencyHz: [3.2, 5.9],
    fineProbability: 0.12,
    peakToPeakMv: { fine: [0.12, 0.16], coarse: [0.7, 2.6] },
    minPeakToPeakMv: 0.14,
  },
});
