import { sampleFibrillation, type FibrillationRanges } from '@/ecg/timing/fibrillation';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import {
  bindRanges,
  type LayoutContext,
  type LayoutsByLevel,
  type RhythmLayout,
} from '@/ecg/timing/layout';
import type { Range } from '@/ecg/timing/range';
import { sampleSinusPWaves, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';

function layOutFibrillation({ random }: LayoutContext, ranges: FibrillationRanges): RhythmLayout {
  return { complexes: [], pWaves: [], fibrillation: sampleFibrillation(random, ranges) };
}

export const ventricularFibrillationLayouts = bindRanges(layOutFibrillation, {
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

interface StandstillRanges {
  readonly atrialRateBpm: Range;
  readonly spreadMs: number;
}

function layOutStandstill(
  context: LayoutContext,
  { atrialRateBpm, spreadMs }: StandstillRanges,
): RhythmLayout {
  const cycleMs = sampleCycleMs(context.random, atrialRateBpm);
  const pWaves = sampleSinusPWaves(context, { cycleMs, spreadMs }, () => 'blocked');
  return { complexes: [], pWaves };
}

export const ventricularStandstillLayouts = bindRanges(layOutStandstill, {
  textbook: { atrialRateBpm: [62, 90], spreadMs: STEADY_SPREAD_MS },
  ward: { atrialRateBpm: [45, 110], spreadMs: 36 },
});

function layOutAsystole(): RhythmLayout {
  return { complexes: [], pWaves: [] };
}

export const asystoleLayouts: LayoutsByLevel = { textbook: layOutAsystole, ward: layOutAsystole };
