import { sampleBreathing } from '@/ecg/timing/breathing';
import { layOutConductedBeats, sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { getCountedSpreadMs } from '@/ecg/timing/countedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { getDifferences } from '@/ecg/timing/intervals';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { isWithinRange, sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';

interface Ranges {
  readonly rateBpm: Range;
  /** From the shortest cycle to the longest. */
  readonly spreadMs: Range;
  readonly breathPeriodMs: Range;
}

/** A shorter cycle would be a rate over 100. */
const MIN_CYCLE_MS = 620;
/** A larger step between neighboring cycles reads as an early beat or a pause. */
const MAX_NEIGHBOR_RATIO = 1.2;
const CYCLE_JITTER_MS = 10;

function isGradual(rrMs: readonly number[]): boolean {
  return rrMs.slice(1).every((nextMs, index) => {
    const ratio = nextMs / (rrMs[index] as number);
    return isWithinRange(ratio, [1 / MAX_NEIGHBOR_RATIO, MAX_NEIGHBOR_RATIO]);
  });
}

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random, durationMs } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const swingMs = sampleRange(random, ranges.spreadMs) / 2;
  const shortestCycleMs = cycleMs - swingMs - CYCLE_JITTER_MS;
  if (shortestCycleMs < MIN_CYCLE_MS) return null;
  const breathing = sampleBreathing(random, ranges.breathPeriodMs);
  const onsetsMs: number[] = [];
  let onsetMs = -cycleMs * (1 + random());
  while (onsetMs < durationMs + cycleMs) {
    onsetsMs.push(onsetMs);
    onsetMs += cycleMs + swingMs * breathing(onsetMs) + sampleJitter(random, CYCLE_JITTER_MS);
  }
  if (!isGradual(getDifferences(onsetsMs))) return null;
  const sinus = sampleSinusConduction(context, { cycleMs, shortestCycleMs });
  const layout = layOutConductedBeats(sinus, onsetsMs);
  const spreadMs = getCountedSpreadMs(layout.complexes);
  return isWithinRange(spreadMs, ranges.spreadMs) ? layout : null;
}

export const sinusArrhythmiaLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [70, 82], spreadMs: [220, 300], breathPeriodMs: [4500, 5500] },
  ward: { rateBpm: [64, 84], spreadMs: [180, 340], breathPeriodMs: [4000, 6000] },
});
