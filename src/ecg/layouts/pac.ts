import type { AtrialFocus } from '@/ecg/strip';
import {
  layOutConductedBeats,
  sampleEctopicConduction,
  sampleSinusConduction,
} from '@/ecg/timing/conductedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSinusResets } from '@/ecg/timing/sinusReset';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  readonly foci: readonly AtrialFocus[];
  /** Sinus beats between two PACs. */
  readonly sinusBeatCounts: readonly number[];
  readonly couplingFractionOfCycle: Range;
  readonly returnFractionOfCycle: Range;
  /** The least time from the end of the T wave to the early P wave. */
  readonly tClearanceMs: number;
}

/** Well above 120 ms, under which an inverted P wave would be junctional. */
const PR_MS: Range = [140, 180];
/** A longer PR must not bring the QRS back on time. */
const MAX_RR_FRACTION_OF_CYCLE = 0.79;
/** The beats on either side fall this far short of the two cycles of a compensatory pause. */
const MIN_RESET_MS = 110;

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const sinus = sampleSinusConduction(context, { cycleMs });
  const ectopic = sampleEctopicConduction(context, sinus, sampleItem(random, ranges.foci), PR_MS);
  const couplingMs = cycleMs * sampleRange(random, ranges.couplingFractionOfCycle);
  const returnMs = cycleMs * sampleRange(random, ranges.returnFractionOfCycle);
  const isUnambiguousPac =
    couplingMs >= sinus.prMs + sinus.timing.qtMs + ranges.tClearanceMs &&
    couplingMs + ectopic.prMs - sinus.prMs <= MAX_RR_FRACTION_OF_CYCLE * cycleMs &&
    couplingMs + returnMs <= 2 * cycleMs - MIN_RESET_MS;
  if (!isUnambiguousPac) return null;
  const early = { ...ectopic, timing: { ...ectopic.timing, isPremature: true } };
  return layOutSinusResets(context, {
    sinus,
    cycleMs,
    spreadMs: ranges.spreadMs,
    sinusBeatCount: sampleItem(random, ranges.sinusBeatCounts),
    couplingMs,
    returnMs,
    layOutEarlyBeat: (onsetMs) => layOutConductedBeats(early, [onsetMs]),
  });
}

export const pacLayouts = bindRanges(layOut, {
  textbook: {
    rateBpm: [64, 80],
    spreadMs: STEADY_SPREAD_MS,
    foci: ['highAtrial', 'midAtrial'],
    sinusBeatCounts: [3, 4, Infinity],
    couplingFractionOfCycle: [0.65, 0.75],
    returnFractionOfCycle: [1, 1.1],
    tClearanceMs: 20,
  },
  ward: {
    rateBpm: [62, 92],
    spreadMs: 30,
    foci: ['highAtrial', 'midAtrial', 'lowAtrial'],
    sinusBeatCounts: [2, 3, 4, 5, Infinity],
    couplingFractionOfCycle: [0.56, 0.78],
    returnFractionOfCycle: [1, 1.2],
    tClearanceMs: -10,
  },
});
