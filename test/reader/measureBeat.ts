import { getMedian } from '@test/strips/statistics';

import { readAtria } from './atria/readAtria';
import { getRecording, type Paper } from './paper';
import { SAMPLE_MS } from './signal/signal';
import { getQrsMs, getQtMs, measureShape } from './ventricles/beatShape';
import { readVentricles } from './ventricles/readVentricles';

const MAX_DISTANCE_TO_TIP_MS = 120;

interface BeatIntervals {
  /** Null where no related P wave leads the beat. */
  readonly prMs: number | null;
  readonly qrsMs: number;
  readonly qtMs: number;
}

/**
 * Measures the beat whose QRS is at timeMs, or returns null if it finds none there. A beat of the
 * underlying rhythm is read together with those like it, and an ectopic one alone.
 */
export function measureBeat(paper: Paper, timeMs: number): BeatIntervals | null {
  const recording = getRecording(paper);
  const { trace } = recording;
  const ventricles = readVentricles(trace);
  if (!ventricles) return null;
  const { tips, ectopicRuns, intervals } = ventricles;
  const tip = [...tips, ...ectopicRuns.flat()].find(
    (index) => Math.abs(index * SAMPLE_MS - timeMs) <= MAX_DISTANCE_TO_TIP_MS,
  );
  if (tip === undefined) return null;

  const shape = tips.includes(tip)
    ? ventricles.shape
    : measureShape(trace, [tip], getMedian(intervals) * SAMPLE_MS);
  const prMs = readAtria(recording, ventricles).prMsByTip.get(tip) ?? null;
  return { prMs, qrsMs: getQrsMs(shape), qtMs: getQtMs(shape) };
}
