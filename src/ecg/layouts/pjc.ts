import type { ComplexTiming } from '@/ecg/timing/complexes';
import { sampleSinusConduction } from '@/ecg/timing/conductedBeats';
import { sampleCycleMs } from '@/ecg/timing/impulseTrain';
import {
  layOutJunctionalBeats,
  sampleJunctionalPDelayMs,
  sampleJunctionalPrMs,
  type PPosition,
} from '@/ecg/timing/junctionalBeats';
import { bindRanges, type LayoutContext, type RhythmLayout } from '@/ecg/timing/layout';
import { sampleRange, type Range } from '@/ecg/timing/range';
import { layOutSinusResets } from '@/ecg/timing/sinusReset';
import { STEADY_SPREAD_MS } from '@/ecg/timing/sinusRhythm';
import { sampleItem } from '@/random/sampling';

interface Ranges {
  readonly rateBpm: Range;
  readonly spreadMs: number;
  /** Sinus beats between two PJCs. */
  readonly sinusBeatCounts: readonly number[];
  readonly rrFractionOfCycle: Range;
}

const P_POSITIONS: readonly PPosition[] = ['before', 'before', 'after', 'hidden'];
/** From the early QRS to the next sinus P wave. */
const RETURN_FRACTION_OF_CYCLE: Range = [0.92, 1.04];
/** The T wave before must be seen whole, or it could hide the P wave of a PAC. */
const MIN_TQ_SEGMENT_MS = 140;

function layOut(context: LayoutContext, ranges: Ranges): RhythmLayout | null {
  const { random } = context;
  const cycleMs = sampleCycleMs(random, ranges.rateBpm);
  const sinus = sampleSinusConduction(context, { cycleMs });
  const rrMs = cycleMs * sampleRange(random, ranges.rrFractionOfCycle);
  if (rrMs < sinus.timing.qtMs + MIN_TQ_SEGMENT_MS) return null;
  const timing: ComplexTiming = { ...sinus.timing, origin: 'junctional', isPremature: true };
  const pPosition = sampleItem(random, P_POSITIONS);
  const prMs = sampleJunctionalPrMs(random, pPosition);
  const pDelayMs = sampleJunctionalPDelayMs(random, pPosition, prMs, timing.qrsMs);
  return layOutSinusResets(context, {
    sinus,
    cycleMs,
    spreadMs: ranges.spreadMs,
    sinusBeatCount: sampleItem(random, ranges.sinusBeatCounts),
    couplingMs: sinus.prMs + rrMs,
    returnMs: cycleMs * sampleRange(random, RETURN_FRACTION_OF_CYCLE),
    layOutEarlyBeat: (onsetMs) => layOutJunctionalBeats(timing, [onsetMs], pDelayMs),
  });
}

export const pjcLayouts = bindRanges(layOut, {
  textbook: {
    rateBpm: [64, 80],
    spreadMs: STEADY_SPREAD_MS,
    sinusBeatCounts: [3, 4, Infinity],
    rrFractionOfCycle: [0.68, 0.76],
  },
  ward: {
    rateBpm: [62, 92],
    spreadMs: 30,
    sinusBeatCounts: [2, 3, 4, 5, Infinity],
    rrFractionOfCycle: [0.6, 0.78],
  },
});
