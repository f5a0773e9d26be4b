import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import type { LayoutContext, LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';
import { bindRanges } from '@/ecg/timing/levelRanges';
import type { Range } from '@/ecg/timing/range';
import { sampleSinusPWaves, STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';

interface Ranges {
  readonly atrialRateBpm: Range;
  readonly spreadMs: number;
}

function layOut(context: LayoutContext, { atrialRateBpm, spreadMs }: Ranges): RhythmLayout {
  const cycleMs = sampleCycleMs(context.random, atrialRateBpm);
  const pWaves = sampleSinusPWaves(context, { cycleMs, spreadMs }, () => 'blocked');
  return { complexes: [], pWaves };
}

export const ventricularStandstillLayouts: LayoutsByLevel = bindRanges(layOut, {
  textbook: { atrialRateBpm: [62, 90], spreadMs: STEADY_SPREAD_MS },
  ward: { atrialRateBpm: [45, 110], spreadMs: 36 },
});
