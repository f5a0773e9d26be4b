import {
  clampToRange,
  sampleQuantiles,
  sampleRange,
  type Quantiles,
  type Range,
} from '@/ecg/timing/range';
import type { WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleUniform, sampleWeightedItem } from '@/random/sampling';

import type { LegibilityLimits } from './legibilityLimits';

/** A patient's ST segment, T wave and U wave after a narrow QRS, at a resting rate. */
export interface StTSegment {
  readonly jMv: number;
  /** The change in level along the ST segment. */
  readonly stRiseMv: number;
  readonly tMv: number;
  /** Its height at the fastest rates. */
  readonly fastTMv: number;
  readonly uMv: number;
  /** The T wave's two limbs, as fractions of the time from QRS end to T end. */
  readonly riseFraction: number;
  readonly fallFraction: number;
  /** How far the T wave has got halfway along each limb. Higher is rounder. */
  readonly flankHeightFraction: number;
  /** The J point depression at the fastest rates. */
  readonly rateDepressionMv: number;
}

interface StTPattern {
  readonly weight: number;
  readonly jMv: Quantiles;
  readonly stRiseFractionOfT: Range;
  /** After a QRS of 1 mV. */
  readonly tMv: Quantiles;
}

// prettier-ignore
const PATTERNS = {
  upright: { weight: 74, jMv: [-0.05, -0.012, 0.003, 0.018, 0.06], stRiseFractionOfT: [0.02, 0.22], tMv: [0.13, 0.18, 0.22, 0.27, 0.34, 0.5] },
  low: { weight: 14, jMv: [-0.05, -0.01, 0.02], stRiseFractionOfT: [-0.1, 0.3], tMv: [0.06, 0.12] },
  sagging: { weight: 6, jMv: [-0.08, -0.02], stRiseFractionOfT: [-0.4, -0.1], tMv: [0.06, 0.15] },
  inverted: { weight: 6, jMv: [-0.07, -0.02, 0.01], stRiseFractionOfT: [0, 0.25], tMv: [-0.26, -0.14, -0.09] },
} satisfies Record<string, StTPattern>;
const RATE_DEPRESSION_MV: Quantiles = [0, 0.02, 0.06, 0.18];
/** A taller T wave could be counted as a complex. */
const MAX_T_FRACTION_OF_QRS = 0.55;
/** Low and broad, so that a U wave cannot pass for a blocked P wave. */
const U_MV: Range = [0, 0.035];
/** A tall T wave flattens as the rate rises. */
const FAST_T = { baseMv: 0.08, gain: 0.35 };
/** From QRS end to the end of the U wave, in units of the time from QRS end to T end. */
export const U_END_FRACTION = 2.2;
const RESTING_JT_MS = 300;
const SHORTEST_JT_MS = 160;

export function sampleStTSegment(
  random: Random,
  { minTMv }: LegibilityLimits,
  qrsSizeMv: number,
): StTSegment {
  const drawn = sampleWeightedItem(random, Object.values(PATTERNS), ({ weight }) => weight);
  const pattern = minTMv !== null && drawn === PATTERNS.inverted ? PATTERNS.sagging : drawn;
  const gain = Math.sqrt(qrsSizeMv);
  const drawnTMv = Math.min(
    gain * sampleQuantiles(random, pattern.tMv),
    MAX_T_FRACTION_OF_QRS * qrsSizeMv,
  );
  const tMv = Math.max(minTMv ?? -Infinity, drawnTMv);
  return {
    jMv: gain * sampleQuantiles(random, pattern.jMv),
    stRiseMv: tMv * sampleRange(random, pattern.stRiseFractionOfT),
    tMv,
    fastTMv: Math.min(tMv, Math.max(minTMv ?? 0, FAST_T.baseMv + FAST_T.gain * tMv)),
    uMv: sampleRange(random, U_MV),
    riseFraction: sampleUniform(random, 0.32, 0.48),
    fallFraction: sampleUniform(random, 0.23, 0.34),
    flankHeightFraction: sampleUniform(random, 0.36, 0.52),
    rateDepressionMv: gain * sampleQuantiles(random, RATE_DEPRESSION_MV),
  };
}

/** From 0 at rest to 1 at the fastest rates. `jtMs` runs from QRS end to T end. */
export function getJtShortening(jtMs: number): number {
  return clampToRange((RESTING_JT_MS - jtMs) / (RESTING_JT_MS - SHORTEST_JT_MS), [0, 1]);
}

export function getJPointMv({ jMv, rateDepressionMv }: StTSegment, jtMs: number): number {
  const shortening = getJtShortening(jtMs);
  return jMv - rateDepressionMv * shortening * shortening;
}

/** From the J point on. At a fast rate the T wave flattens, and absorbs the ST segment. */
export function getStTShape(segment: StTSegment, jtMs: number, tWaveGain: number): WaveShape {
  const { riseFraction, fallFraction, flankHeightFraction } = segment;
  const widening = Math.sqrt(RESTING_JT_MS / Math.max(SHORTEST_JT_MS, jtMs));
  const fall = fallFraction * widening;
  const peak = 1 - fall;
  const rise = Math.min(riseFraction * widening, peak - 0.18);
  const jMv = getJPointMv(segment, jtMs);
  const stMv = jMv + tWaveGain * segment.stRiseMv;
  const heightMv = segment.tMv + (segment.fastTMv - segment.tMv) * getJtShortening(jtMs);
  // An inverted T wave hangs from a depressed ST segment.
  const tMv = tWaveGain * heightMv + (heightMv < 0 ? Math.min(0, jMv) : 0);
  const uMv = tWaveGain * segment.uMv;
  return [
    [0, jMv],
    [peak - rise, stMv], // ST end
    [peak - 0.47 * rise, stMv + (tMv - stMv) * flankHeightFraction],
    [peak - 0.17 * rise, stMv + (tMv - stMv) * 0.9],
    [peak, tMv],
    [peak + 0.64 * fall, tMv * flankHeightFraction],
    [1, 0.06 * tMv], // T end
    [1.14, 0.6 * uMv],
    [1.4, uMv],
    [U_END_FRACTION, 0],
  ];
}
