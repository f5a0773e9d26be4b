import { sampleQuantiles, type Quantiles } from '@/ecg/timing/range';
import type { WaveShape } from '@/ecg/waves/waveShape';
import type { Random } from '@/random/mulberry32';
import { sampleUniform } from '@/random/sampling';

/** At rest. A briefer T wave must be taller, or it could be read as a P wave. */
const MIN_T_MV = 0.105;
const T_ABOVE_MINIMUM_MV: Quantiles = [0, 0.06, 0.14, 0.25, 0.44];
/** A taller T wave could be counted as a complex. */
const MAX_T_FRACTION_OF_R = 0.42;
/** Low and broad, so that a U wave cannot pass for a blocked P wave. */
const MAX_U_MV = 0.03;
const RESTING_JT_MS = 300;

/**
 * The ST segment, T wave and U wave after a narrow QRS. The T rises more slowly than it falls.
 * As a faster rate shortens `jtMs` (QRS end to T end), the T flattens and absorbs the ST segment.
 */
export function sampleRepolarization(
  random: Random,
  rMv: number,
  jMv: number,
  jtMs: number,
): WaveShape {
  const jtRatio = jtMs / RESTING_JT_MS;
  const shortening = Math.min(1, jtRatio);
  const extraMv =
    sampleQuantiles(random, T_ABOVE_MINIMUM_MV) * shortening * shortening * shortening;
  const tMv = Math.min(
    MIN_T_MV / (shortening * Math.sqrt(shortening)) + extraMv,
    MAX_T_FRACTION_OF_R * rMv,
  );
  const fall = sampleUniform(random, 0.23, 0.35) / Math.sqrt(jtRatio);
  const peak = 1 - fall;
  const rise = Math.min(sampleUniform(random, 0.32, 0.46) / Math.sqrt(jtRatio), peak - 0.18);
  const stMv = jMv + tMv * sampleUniform(random, 0, 0.22);
  const uMv = sampleUniform(random, 0, MAX_U_MV);
  return [
    [peak - rise, stMv], // ST end
    [peak - 0.52 * rise, stMv + (tMv - stMv) * sampleUniform(random, 0.32, 0.46)],
    [peak - 0.18 * rise, tMv * sampleUniform(random, 0.87, 0.92)],
    [peak, tMv], // T peak
    [peak + 0.62 * fall, tMv * sampleUniform(random, 0.32, 0.48)],
    [1, tMv * sampleUniform(random, 0.02, 0.1)], // T end
    [1.14, uMv * 0.7],
    [1.4, uMv], // U peak
    [2.4, 0],
  ];
}
