import { sampleSinusConduction, type Conduction } from '@/ecg/timing/conductedBeats';
import { getCountedSpreadMs } from '@/ecg/timing/countedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { layOutMultifocalRhythm, sampleFoci } from '@/ecg/timing/multifocalRhythm';
import { isWithinRange, sampleJitter, sampleRange, type Range } from '@/ecg/timing/range';
import type { Random } from '@/random/mulberry32';
import { sampleInteger, sampleItem } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  /** From the shortest R-R interval to the longest. */
  readonly spreadMs: Range;
}

const CYCLE_JITTER_MS = 25;
/** A shorter cycle would be a rate over 100. */
const MIN_CYCLE_MS = 610;
/** The pacemaker stays at one focus for a beat or two. */
const BEATS_PER_FOCUS = [1, 2, 2];

/** Indexes into the foci, down the atrium and back up. */
function sampleFocusIndexes(random: Random, focusCount: number): number[] {
  const downward = [...Array(focusCount).keys()];
  return [...downward, ...downward.slice(1, -1).reverse()].flatMap((index) =>
    new Array<number>(sampleItem(random, BEATS_PER_FOCUS)).fill(index),
  );
}

/** The pacemaker moves to a neighboring focus, and lower foci are slower, so no beat is early. */
function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const slowingMs = sampleRange(random, ranges.spreadMs) - CYCLE_JITTER_MS;
  const shortestCycleMs = cycleMs - slowingMs / 2 - CYCLE_JITTER_MS;
  if (shortestCycleMs < MIN_CYCLE_MS) return null;
  const foci = sampleFoci(context, sampleSinusConduction(context, { cycleMs, shortestCycleMs }));
  const queue = sampleFocusIndexes(random, foci.length).slice(sampleInteger(random, 0, 5));
  const layout = layOutMultifocalRhythm(context, () => {
    if (queue.length === 0) queue.push(...sampleFocusIndexes(random, foci.length));
    const index = queue.shift() as number;
    const focusCycleMs = cycleMs + slowingMs * (index / (foci.length - 1) - 0.5);
    const rrMs = focusCycleMs + sampleJitter(random, CYCLE_JITTER_MS);
    return { conduction: foci[index] as Conduction, rrMs };
  });
  if (!layout) return null;
  const spreadMs = getCountedSpreadMs(layout.complexes);
  return isWithinRange(spreadMs, ranges.spreadMs) ? layout : null;
}

export const wanderingPacemakerLayouts = bindRanges(layOut, {
  textbook: { rateBpm: [68, 88], spreadMs: [120, 240] },
  ward: { rateBpm: [63, 90], spreadMs: [110, 260] },
});
