import { getMean, getMedian, getMin } from '@test/strips/statistics';

import { subtractChord } from '../signal/filters';
import {
  SAMPLE_MS,
  averageWindows,
  getSample,
  getSegment,
  toSampleCount,
  type Signal,
} from '../signal/signal';
import { areRegular } from '../ventricles/readRegularity';
import type { Ventricles } from '../ventricles/readVentricles';

const PR_SEGMENT_MS = 12;

/** Subtracts the average ST segment and T wave from each beat, and draws a level line over its QRS. */
export function getAtrialTrace(
  trace: Signal,
  { tips, cleanTips, shape, intervals }: Ventricles,
): Signal {
  const { onsetOffset, endOffset, tWave } = shape;
  const radius = Math.max(tWave.endOffset, -onsetOffset);
  const average = averageWindows(trace, cleanTips, radius * SAMPLE_MS);
  const qrsT = subtractChord(getSegment(average, radius + onsetOffset, radius + tWave.endOffset));
  const atrialTrace = trace.slice();
  // The strip can open on the T wave of a beat that was due just before it.
  const dueTip = getMin(tips) - Math.round(getMedian(intervals));
  const allTips = areRegular(intervals) && dueTip + onsetOffset < 0 ? [dueTip, ...tips] : tips;
  for (const onsetIndex of allTips.map((tip) => tip + onsetOffset)) {
    const levelMv = getMean(
      getSegment(trace, onsetIndex - toSampleCount(PR_SEGMENT_MS), onsetIndex),
    );
    qrsT.forEach((mv, offset) => {
      const index = onsetIndex + offset;
      atrialTrace[index] =
        offset <= endOffset - onsetOffset ? levelMv : getSample(trace, index) - mv;
    });
  }
  return atrialTrace;
}
