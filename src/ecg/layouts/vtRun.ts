import { getLastTEndMs } from '@/ecg/timing/complexes';
import {
  concatLayouts,
  layOutConductedBeats,
  sampleSinusConduction,
} from '@/ecg/timing/conductedBeats';
import { formatCountedBeats } from '@/ecg/timing/countedBeats';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { layOutRun, type RunRanges } from '@/ecg/timing/ventricularRun';
import { sampleInteger, sampleItem } from '@/random/sampling';

interface Ranges extends RunRanges {
  readonly sinusRateBpm: Range;
  readonly sinusSpreadMs: number;
  readonly runBeatCount: Range;
}

const SINUS_BEATS_BEFORE = [2, 3, 4];
/** From the end of the last sinus T wave to the run. */
const TQ_SEGMENT_MS: Range = [30, 130];
/** From the end of the run to the first sinus P wave that can conduct. */
const MIN_RECOVERY_MS = 200;

/** The sinus node keeps time, and its P waves are lost in the run. */
function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.sinusRateBpm);
  const sinus = sampleSinusConduction(context, { cycleMs });
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs: ranges.sinusSpreadMs });
  const beforeCount =
    onsetsMs.findIndex((onsetMs) => onsetMs >= 0) + sampleItem(random, SINUS_BEATS_BEFORE);
  const before = layOutConductedBeats(sinus, onsetsMs.slice(0, beforeCount));
  const startMs = getLastTEndMs(before.complexes) + sampleRange(random, TQ_SEGMENT_MS);
  const run = layOutRun(context, 'sustained', ranges, startMs).slice(
    0,
    sampleInteger(random, ...ranges.runBeatCount),
  );
  const resumeMs = getLastTEndMs(run) + MIN_RECOVERY_MS;
  const after = layOutConductedBeats(
    sinus,
    onsetsMs.filter((onsetMs) => onsetMs >= resumeMs),
  );
  const layout = concatLayouts([before, { complexes: run, pWaves: [] }, after]);
  return formatCountedBeats(layout).endsWith('NN') ? layout : null;
}

export const vtRunLayouts = bindRanges(layOut, {
  textbook: {
    sinusRateBpm: [66, 90],
    sinusSpreadMs: STEADY_SPREAD_MS,
    runRateBpm: [150, 190],
    runSpreadFraction: 0.05,
    runBeatCount: [4, 8],
  },
  ward: {
    sinusRateBpm: [62, 97],
    sinusSpreadMs: 30,
    runRateBpm: [128, 215],
    runSpreadFraction: 0.11,
    runBeatCount: [3, 9],
  },
});
