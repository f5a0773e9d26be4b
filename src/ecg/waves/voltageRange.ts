import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import type { Range } from '@/ecg/timing/range';

/** Keeps a scaled peak inside its limit after rounding to 32 bits. */
const LIMIT_MARGIN = 1.001;

export function getVoltageRange(samples: Float32Array): Range {
  let minMv = Infinity;
  let maxMv = -Infinity;
  for (let index = 0; index < samples.length; index += 1) {
    const mv = samples[index] as number;
    if (mv < minMv) minMv = mv;
    if (mv > maxMv) maxMv = mv;
  }
  return [minMv, maxMv];
}

/** Where a tall complex meets a crest of wander, lowers the whole trace's voltage. Nothing clips. */
export function scaleToTraceLimits(samples: Float32Array): Float32Array {
  const [minMv, maxMv] = getVoltageRange(samples);
  const excess = LIMIT_MARGIN * Math.max(minMv / TRACE_MIN_MV, maxMv / TRACE_MAX_MV);
  return excess > 1 ? samples.map((mv) => mv / excess) : samples;
}
