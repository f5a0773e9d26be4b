import {
  layOutConductedBeats,
  sampleEctopicConduction,
  sampleSinusConduction,
} from '@/ecg/timing/conductedBeats';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import {
  PACING_RANGES,
  samplePacingTimes,
  sampleSpikes,
  type PacingRanges,
} from '@/ecg/timing/pacing';

function layOut(context: LayoutContext, ranges: PacingRanges): RhythmLayout {
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const sinus = sampleSinusConduction(context, { cycleMs });
  const paced = sampleEctopicConduction(context, sinus, 'paced', ranges.avDelayMs);
  const pacingSpikes = sampleSpikes(context.random, 'atrial', timesMs, ranges);
  return { ...layOutConductedBeats(paced, timesMs), pacingSpikes };
}

export const atrialPacedLayouts: LayoutsByLevel = bindRanges(layOut, PACING_RANGES);
