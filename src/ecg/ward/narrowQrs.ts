import { sampleQuantiles, sampleRange, type Quantiles, type Range } from '@/ecg/timing/range';
import type { ComplexShape } from '@/ecg/waves/complexCurves';
import { scaleWaveShape, type WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleUniform, sampleWeightedItem } from '@/random/sampling';

import type { LegibilityLimits } from './legibilityLimits';

export interface NarrowQrs extends Pick<ComplexShape, 'initial' | 'terminal'> {
  /** The largest deflection; negative in an rS complex. */
  readonly peakMv: number;
}

interface QrsPattern {
  readonly weight: number;
  readonly peakMv: Quantiles;
  /** The opposite waves before and after the peak, as fractions of it. Null gives a slur. */
  readonly firstWave: Range | null;
  readonly lastWave: Range | null;
}

interface Peak {
  readonly sizeMv: number;
  /** The share of each limb's time that it spends above half its height. */
  readonly bluntness: number;
}

const R_MV: Quantiles = [0.32, 0.54, 0.68, 0.8, 0.93, 1.06, 1.22, 1.48, 1.95];
const PATTERNS: Record<string, QrsPattern> = {
  qRs: { weight: 25, peakMv: R_MV, firstWave: [0.03, 0.13], lastWave: [0.03, 0.24] },
  qR: { weight: 20, peakMv: R_MV, firstWave: [0.03, 0.15], lastWave: null },
  Rs: { weight: 22, peakMv: R_MV, firstWave: null, lastWave: [0.05, 0.32] },
  R: { weight: 17, peakMv: R_MV, firstWave: null, lastWave: null },
  RS: { weight: 13, peakMv: [0.32, 0.38, 0.55, 1.1], firstWave: null, lastWave: [0.4, 0.74] },
  rS: { weight: 5, peakMv: [-1, -0.6, -0.4], firstWave: [0.15, 0.6], lastWave: null },
};
/** The first and last deflections are at least this large, so that calipers find the QRS edges. */
const VISIBLE_MV = 0.05;
const BLUNTNESS: Quantiles = [0.18, 0.225, 0.26, 0.31, 0.45];

function sampleInitial(
  random: Random,
  { sizeMv, bluntness }: Peak,
  firstWave: Range | null,
): WaveShape {
  const midLimb = 1 - bluntness * sampleUniform(random, 0.9, 1.2);
  const foot: WaveShape = firstWave
    ? [
        [
          Math.max(0.22, midLimb - 0.36),
          -Math.max(VISIBLE_MV, sizeMv * sampleRange(random, firstWave)),
        ],
      ]
    : [
        [0.2, VISIBLE_MV],
        [0.68 * midLimb, VISIBLE_MV + sizeMv * sampleUniform(random, 0.04, 0.14)],
      ];
  return [[0, 0], ...foot, [midLimb, sizeMv * sampleUniform(random, 0.42, 0.58)], [1, sizeMv]];
}

function sampleTerminal(
  random: Random,
  { sizeMv, bluntness }: Peak,
  lastWave: Range | null,
): WaveShape {
  const midLimb = bluntness * sampleUniform(random, 0.8, 1.05);
  const midLimbMv = sizeMv * sampleUniform(random, 0.36, 0.56);
  if (!lastWave) {
    return [
      [midLimb, midLimbMv],
      [midLimb + 0.22, VISIBLE_MV + sizeMv * sampleUniform(random, 0.02, 0.18)],
      [0.78, VISIBLE_MV + sizeMv * sampleUniform(random, 0.01, 0.04)],
    ];
  }
  const depthMv = Math.max(VISIBLE_MV, sizeMv * sampleRange(random, lastWave));
  // A shallow s comes late, or its return to the baseline would be too gradual to see.
  const trough = Math.max(midLimb + sampleUniform(random, 0.24, 0.34), 0.87 - 3 * depthMv);
  return [
    [midLimb, midLimbMv - 0.5 * depthMv],
    [trough, -depthMv],
  ];
}

/** The terminal part stops short of the J point, which belongs to repolarization. */
export function sampleNarrowQrs(random: Random, { minQrsMv }: LegibilityLimits): NarrowQrs {
  const pattern = sampleWeightedItem(random, Object.values(PATTERNS), ({ weight }) => weight);
  const drawnMv = sampleQuantiles(random, pattern.peakMv);
  const sign = Math.sign(drawnMv);
  const sizeMv = Math.max(minQrsMv, Math.abs(drawnMv));
  const peak = { sizeMv, bluntness: sampleQuantiles(random, BLUNTNESS) };
  return {
    peakMv: sign * sizeMv,
    initial: scaleWaveShape(sampleInitial(random, peak, pattern.firstWave), sign),
    terminal: scaleWaveShape(sampleTerminal(random, peak, pattern.lastWave), sign),
  };
}
