import type { ComplexTiming } from '@/ecg/timing/complexes';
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
  const { random } = context;
  const { cycleMs, timesMs } = samplePacingTimes(context, ranges);
  const sinus = sampleSinusConduction(context, { cycleMs, morphology: 'paced' });
  const paced = sampleEctopicConduction(context, sinus, 'paced', ranges.avDelayMs);
  const timing: ComplexTiming = { ...paced.timing, origin: 'paced' };
  const ventricularTimesMs = timesMs.map((timeMs) => timeMs + paced.prMs);
  const pacingSpikes = [
    ...sampleSpikes(random, 'atrial', timesMs, ranges),
    ...sampleSpikes(random, 'ventricular', ventricularTimesMs, ranges),
  ].sort((first, second) => first.timeMs - second.timeMs);
  return { ...layOutConductedBeats({ ...paced, timing }, timesMs), pacingSpikes };
}

export const avPacedLayouts: LayoutsByLevel = bindRanges(layOut, PACING_RANGES);
