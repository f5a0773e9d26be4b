import { TRACE_MAX_MV, TRACE_MIN_MV } from '@/ecg/paperScale';
import { getVoltageRange } from '@/ecg/waves/voltageRange';

interface Framing {
  readonly gain: number;
  readonly offsetMv: number;
}

/** Keeps a peak inside its limit after rounding to 32 bits. */
const MARGIN_MV = 0.002;

/** Moves the baseline to fit the trace on the paper, as a monitor does, and only then shrinks it. */
export function getFraming(samples: Float32Array): Framing {
  const [minMv, maxMv] = getVoltageRange(samples);
  const [floorMv, ceilingMv] = [TRACE_MIN_MV + MARGIN_MV, TRACE_MAX_MV - MARGIN_MV];
  const gain = Math.min(1, (ceilingMv - floorMv) / (maxMv - minMv));
  const offsetMv = Math.max(0, floorMv - gain * minMv) + Math.min(0, ceilingMv - gain * maxMv);
  return { gain, offsetMv };
}

export function applyFraming(samples: Float32Array, { gain, offsetMv }: Framing): Float32Array {
  return gain === 1 && offsetMv === 0 ? samples : samples.map((mv) => gain * mv + offsetMv);
}
