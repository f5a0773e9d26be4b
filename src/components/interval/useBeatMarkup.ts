import { INTERVAL_TEXT } from '@/constants/intervalText';
import type { IntervalUnit } from '@/ecg/formatInterval';
import { findBeatInterval, getBeat, markExpectedInterval } from '@/ecg/intervals/beatIntervals';
import type { Beat, Strip } from '@/ecg/strip';
import type { StripMark, StripMarkup } from '@/ecg/stripMark';
import type { IntervalAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

/** A beat reaches further after its peak than before it. */
const PEAK_TO_FOCUS_MS = 40;

/** Depends on the peak alone, so neither the mark nor the view hints at an answer. */
function markAskedBeat({ peakMs }: Pick<Beat, 'peakMs'>): StripMarkup {
  return {
    marks: [{ kind: 'caption', atMs: peakMs, text: INTERVAL_TEXT.markedBeat, isMarker: true }],
    focusMs: peakMs + PEAK_TO_FOCUS_MS,
  };
}

/** A typed value is drawn from the true start or, if there is no PR, back from the QRS. */
function markMeasurement(beat: Beat, attempt: IntervalAttempt, unit: IntervalUnit): StripMark[] {
  const { measurement, intervalId } = attempt;
  if (!measurement || measurement.durationMs === null) return [];
  const { durationMs } = measurement;
  const fromMs =
    measurement.fromMs ??
    findBeatInterval(beat, intervalId)?.fromMs ??
    beat.qrs.onsetMs - durationMs;
  const text = INTERVAL_TEXT.formatSpanLabel(durationMs, unit);
  return [{ kind: 'bracket', fromMs, toMs: fromMs + durationMs, text, hasLegs: true }];
}

/** The learner's span over the true one. */
function markAnsweredBeat(beat: Beat, attempt: IntervalAttempt, unit: IntervalUnit): StripMarkup {
  const asked = markAskedBeat(beat);
  const answerMarks =
    attempt.expectedMs === null
      ? asked.marks
      : markExpectedInterval(beat, attempt.intervalId, unit);
  return { ...asked, marks: [...answerMarks, ...markMeasurement(beat, attempt, unit)] };
}

export function useBeatMarkup(
  strip: Strip,
  beatIndex: number,
  attempt?: IntervalAttempt,
): StripMarkup {
  const unit = useIntervalUnit();
  const beat = getBeat(strip, beatIndex);
  return attempt ? markAnsweredBeat(beat, attempt, unit) : markAskedBeat(beat);
}
