import { generateStrip } from '@/ecg/generateStrip';
import { getBeat } from '@/ecg/intervals/beatIntervals';
import { isMeasurementCorrect } from '@/quiz/intervalMarking';
import type { IntervalQuestion } from '@/quiz/question';
import { measureBeat } from '@test/reader/measureBeat';
import { getPaper } from '@test/reader/paper';

/** Whether the app marks the blind reader right. It gets the samples and the marker's position. */
export function isReaderCorrect(question: IntervalQuestion): boolean {
  const strip = generateStrip(question.stripKey);
  const intervals = measureBeat(getPaper(strip), getBeat(strip, question.beatIndex).peakMs);
  const measurement = intervals && {
    durationMs: intervals[`${question.intervalId}Ms`],
    fromMs: null,
  };
  return isMeasurementCorrect(question, measurement);
}
