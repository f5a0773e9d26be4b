import { findMinimum } from '@/ecg/findings/measurements';
import type { Beat, Strip } from '@/ecg/strip';
import { getMidpointMs } from '@/ecg/waveSpan';

import { findTipMs, getLevelMv, listSampleTimesMs } from './traceLevel';

/** A point of the trace on which a learner might set a caliper leg. */
export interface Landmark {
  readonly atMs: number;
  readonly name: string;
}

/** A shallower dip beside the R wave would not be taken for a wave. */
const MIN_DIP_MV = 0.05;

function listPLandmarks(strip: Strip, { qrs, tWave, prMs }: Beat): Landmark[] {
  const pWave = strip.pWaves.findLast(({ onsetMs }) => onsetMs < qrs.onsetMs);
  const nextPWave = strip.pWaves.find(({ onsetMs }) => onsetMs > tWave.endMs);
  return [
    ...(pWave && prMs !== null
      ? [
          { atMs: pWave.onsetMs, name: 'the start of the P wave' },
          { atMs: getMidpointMs(pWave), name: 'the tip of the P wave' },
          { atMs: pWave.endMs, name: 'the end of the P wave' },
        ]
      : []),
    ...(nextPWave ? [nextPWave.onsetMs, getMidpointMs(nextPWave), nextPWave.endMs] : []).map(
      (atMs) => ({ atMs, name: 'the next P wave' }),
    ),
  ];
}

/** The tips of the Q and S waves, where an upright complex has them. */
function listDips(strip: Strip, { qrs, peakMs }: Beat): Landmark[] {
  const limbs = [
    { onsetMs: qrs.onsetMs, endMs: peakMs, edgeMs: qrs.onsetMs, name: 'the tip of the Q wave' },
    { onsetMs: peakMs, endMs: qrs.endMs, edgeMs: qrs.endMs, name: 'the tip of the S wave' },
  ];
  return limbs.flatMap(({ edgeMs, name, ...span }) => {
    const atMs = findMinimum(listSampleTimesMs(strip, span), (timeMs) => getLevelMv(strip, timeMs));
    const edgeMv = getLevelMv(strip, edgeMs);
    const isUpright = getLevelMv(strip, peakMs) > edgeMv;
    return isUpright && edgeMv - getLevelMv(strip, atMs) >= MIN_DIP_MV ? { atMs, name } : [];
  });
}

export function listLandmarks(strip: Strip, beat: Beat): Landmark[] {
  const { qrs, deltaWave, peakMs, tWave } = beat;
  return [
    ...listPLandmarks(strip, beat),
    { atMs: qrs.onsetMs, name: 'the start of the QRS' },
    ...(deltaWave ? [{ atMs: deltaWave.endMs, name: 'the end of the delta wave' }] : []),
    ...listDips(strip, beat),
    { atMs: peakMs, name: 'the peak of the QRS' },
    { atMs: qrs.endMs, name: 'the end of the QRS' },
    { atMs: tWave.onsetMs, name: 'the start of the T wave' },
    { atMs: findTipMs(strip, tWave), name: 'the peak of the T wave' },
    { atMs: tWave.endMs, name: 'the end of the T wave' },
  ];
}
