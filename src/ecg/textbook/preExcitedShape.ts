import type { Beat, WaveSpan } from '@/ecg/strip';
import { sampleRange, type Range } from '@/ecg/timing/range';
import type { ComplexShape } from '@/ecg/waves/complexCurves';
import type { Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

const R_MV: Range = [1.05, 1.7];
const DELTA_MV: Range = [0.28, 0.4];
const S_MV: Range = [-0.25, -0.1];
/** Muscle that depolarizes out of turn often repolarizes out of turn, which inverts the T wave. */
const INVERTED_T_PROBABILITY = 0.6;
const T_MV: Range = [0.16, 0.3];

export function samplePreExcitedShape(random: Random, { deltaWave, peakMs }: Beat): ComplexShape {
  const { onsetMs, endMs } = deltaWave as WaveSpan;
  const deltaFraction = (endMs - onsetMs) / (peakMs - onsetMs);
  const rMv = sampleRange(random, R_MV);
  const deltaMv = sampleRange(random, DELTA_MV);
  const tMv = sampleRange(random, T_MV) * (random() < INVERTED_T_PROBABILITY ? -1 : 1);
  const jMv = Math.min(0, 0.15 * tMv);
  return {
    initial: [
      [0, 0],
      [0.25 * deltaFraction, 0.22 * deltaMv],
      [deltaFraction, deltaMv],
      [(1 + deltaFraction) / 2, deltaMv + 0.55 * (rMv - deltaMv)],
      [1, rMv],
    ],
    terminal: [
      [sampleUniform(random, 0.3, 0.4), 0.36 * rMv],
      [sampleUniform(random, 0.68, 0.76), jMv + sampleRange(random, S_MV)],
      [1, jMv],
    ],
    repolarization: [
      [0.28, jMv + 0.15 * tMv],
      [0.5, 0.65 * tMv],
      [sampleUniform(random, 0.64, 0.72), tMv],
      [0.88, 0.36 * tMv],
      [1, 0],
    ],
  };
}
