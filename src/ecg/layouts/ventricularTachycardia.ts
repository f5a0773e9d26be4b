import { createComplex } from '@/ecg/timing/complexes';
import { sampleCycleMs, sampleImpulseTimes } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { sampleRunTiming } from '@/ecg/timing/ventricularRun';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadFraction: Range;
}

function layOut(context: LayoutContext, { rateBpm, spreadFraction }: Ranges): RhythmLayout {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, rateBpm);
  const spreadMs = cycleMs * sampleRange(random, spreadFraction);
  const timing = sampleRunTiming(context, 'sustained', cycleMs);
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs });
  return { complexes: onsetsMs.map((onsetMs) => createComplex(timing, onsetMs)), pWaves: [] };
}

export const ventricularTachycardiaLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [140, 200], spreadFraction: [0.04, 0.06] },
  ward: { rateBpm: [126, 245], spreadFraction: [0.025, 0.1] },
});
