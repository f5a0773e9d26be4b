import { INTERVAL_TOLERANCES_MS, type Measurement } from '@/ecg/intervals/beatIntervals';

import type { IntervalQuestion } from './question';

/** Positive for a measurement that is too long; null unless it and the answer are both durations. */
export function getErrorMs(
  { expectedMs }: IntervalQuestion,
  measurement: Measurement | null,
): number | null {
  const durationMs = measurement?.durationMs ?? null;
  return durationMs === null || expectedMs === null ? null : durationMs - expectedMs;
}

export function isMeasurementCorrect(
  question: IntervalQuestion,
  measurement: Measurement | null,
): boolean {
  const errorMs = getErrorMs(question, measurement);
  if (errorMs !== null) return Math.abs(errorMs) <= INTERVAL_TOLERANCES_MS[question.intervalId];
  return measurement !== null && measurement.durationMs === question.expectedMs;
}
