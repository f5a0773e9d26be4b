import { MAX_NORMAL_PR_MS } from '@/ecg/normalLimits';
import { MS_PER_MINUTE } from '@/ecg/paperScale';

import { layOutConductedBeats, sampleSinusConduction } from './conductedBeats';
import { getStripRateBpm } from './countedBeats';
import { sampleImpulseTimes } from './impulseTrain';
import type { LayoutContext, RhythmLayout } from './layout';
import { isWithinRange, sampleQuantiles, sampleRange, type Quantiles, type Range } from './range';
import { MIN_TP_SEGMENT_MS, WARD_NORMAL_PR_MS } from './sinusRhythm';

export interface WardSinusRanges {
  readonly rateBpm: Quantiles;
  readonly prMs?: Quantiles;
  readonly maxSpreadMs?: number;
}

const SPREAD_FRACTION_OF_CYCLE: Quantiles = [0.012, 0.03, 0.046, 0.07, 0.1, 0.1];
const MAX_SPREAD_MS = 90;
const RESTING_CYCLE_MS = 850;
const MAX_P_WAVE_GAIN = 1.15;
const P_DURATION_MS: Range = [90, 122];
const MIN_PR_SEGMENT_MS = 28;
const WARD_MIN_TP_SEGMENT_MS = 10;
/** The drive that speeds the sinus node up also shortens the PR. */
const MAX_PR_FRACTION_OF_CYCLE = { normal: 0.33, long: 0.4 };
/** A shorter cycle has almost no ST segment, so a small QRS would be lost among its P and T waves. */
const TALL_QRS_CYCLE_MS = 470;
/** Calipers cannot say on which side of 60 or 100 these rates fall. */
const BORDERLINE_RATES_BPM: readonly Range[] = [
  [58, 61],
  [99, 102],
];

/** Respiratory variation is vagal, so it fades faster than the cycle shortens. */
export function sampleWardSpreadMs({ random }: LayoutContext, cycleMs: number): number {
  const vagalTone = Math.min(1, (cycleMs - 250) / 600);
  const spreadMs = cycleMs * vagalTone * sampleQuantiles(random, SPREAD_FRACTION_OF_CYCLE);
  return Math.min(MAX_SPREAD_MS, spreadMs);
}

/** Returns null for a borderline rate, or a PR too long for the rate. */
export function layOutWardSinusRhythm(
  context: LayoutContext,
  ranges: WardSinusRanges,
): RhythmLayout | null {
  const { random, durationMs } = context;
  const cycleMs = MS_PER_MINUTE / sampleQuantiles(random, ranges.rateBpm);
  const drawnPrMs = sampleQuantiles(random, ranges.prMs ?? WARD_NORMAL_PR_MS);
  const isPrLong = drawnPrMs > MAX_NORMAL_PR_MS;
  if (isPrLong && drawnPrMs > MAX_PR_FRACTION_OF_CYCLE.long * cycleMs) return null;
  const prMs = isPrLong
    ? drawnPrMs
    : Math.min(drawnPrMs, MAX_PR_FRACTION_OF_CYCLE.normal * cycleMs);
  const spreadMs = Math.min(sampleWardSpreadMs(context, cycleMs), ranges.maxSpreadMs ?? Infinity);
  const sinus = sampleSinusConduction(context, {
    cycleMs,
    shortestCycleMs: cycleMs - spreadMs / 2 + MIN_TP_SEGMENT_MS - WARD_MIN_TP_SEGMENT_MS,
    prRangeMs: [prMs, prMs],
    morphology: cycleMs < TALL_QRS_CYCLE_MS ? 'tallNarrow' : 'narrow',
  });
  const pDurationMs = Math.min(sampleRange(random, P_DURATION_MS), prMs - MIN_PR_SEGMENT_MS);
  const onsetsMs = sampleImpulseTimes(context, { cycleMs, spreadMs });
  const layout = layOutConductedBeats({ ...sinus, pDurationMs }, onsetsMs);
  const rateBpm = getStripRateBpm(layout.complexes, durationMs);
  if (BORDERLINE_RATES_BPM.some((range) => isWithinRange(rateBpm, range))) return null;
  // A faster sinus node fires from higher in the atrium, which gives a taller P wave in lead II.
  return { ...layout, pWaveGain: Math.min(MAX_P_WAVE_GAIN, Math.sqrt(RESTING_CYCLE_MS / cycleMs)) };
}
