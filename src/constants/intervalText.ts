import {
  formatExactInterval,
  formatInterval,
  formatIntervalValue,
  roundToHundredthMs,
  type IntervalUnit,
} from '@/ecg/formatInterval';
import {
  INTERVAL_IDS,
  INTERVAL_NAMES,
  INTERVAL_TOLERANCES_MS,
  type IntervalId,
} from '@/ecg/intervals/beatIntervals';
import { describeMethod } from '@/ecg/intervals/explainMeasurement';
import { SMALL_BOX_MS } from '@/ecg/paperScale';
import { joinSentences } from '@/ecg/sentences';
import type { Beat } from '@/ecg/strip';
import { getErrorMs } from '@/quiz/intervalMarking';
import type { IntervalInputError } from '@/quiz/parseInterval';
import type { IntervalAttempt, IntervalQuestion } from '@/quiz/question';

import { SESSION_TEXT } from './sessionText';

const EXAMPLES_MS: Readonly<Record<IntervalId, number>> = { pr: 160, qrs: 80, qt: 400 };

/** A typed value can be finer than the hundredths that seconds are shown in. */
function formatEnteredValue(durationMs: number, unit: IntervalUnit): string {
  const isRound = roundToHundredthMs(durationMs) === durationMs;
  return isRound ? formatInterval(durationMs, unit) : formatExactInterval(durationMs, unit);
}

function formatInputAdvice(intervalId: IntervalId): string {
  const exampleMs = EXAMPLES_MS[intervalId];
  return `Type seconds, such as ${formatIntervalValue(exampleMs, 's')}, or ms, such as ${exampleMs}.`;
}

function formatInputError(error: IntervalInputError, intervalId: IntervalId): string {
  const name = INTERVAL_NAMES[intervalId];
  const advice = formatInputAdvice(intervalId);
  return {
    empty: `Set the calipers on the ${name}, or type it, first.`,
    unreadable: `That is not a time. ${advice}`,
    unclearUnit: `The unit is unclear. ${advice}`,
    tooShort: `Too short for any ${name}. ${advice}`,
    tooLong: `Too long for any ${name}. ${advice}`,
  }[error];
}

/** What follows "You". Null for a blank. */
function describeAnswer({ measurement }: IntervalAttempt, unit: IntervalUnit): string | null {
  if (!measurement) return null;
  const { durationMs } = measurement;
  return durationMs === null ? 'found no PR' : `measured ${formatEnteredValue(durationMs, unit)}`;
}

function formatVerdict(attempt: IntervalAttempt, unit: IntervalUnit): string {
  const answer = describeAnswer(attempt, unit);
  if (answer === null) return SESSION_TEXT.notAnswered;
  if (attempt.isCorrect) return `${SESSION_TEXT.correct}. You ${answer}`;
  const errorMs = getErrorMs(attempt, attempt.measurement);
  if (errorMs === null) return `${SESSION_TEXT.incorrect}. You ${answer}`;
  const error = formatEnteredValue(Math.abs(errorMs), unit);
  return `${SESSION_TEXT.incorrect}. ${error} too ${errorMs > 0 ? 'long' : 'short'}`;
}

function formatBias(intervalId: IntervalId, biasMs: number, unit: IntervalUnit): string {
  const sizeMs = roundToHundredthMs(Math.abs(biasMs));
  const tendency =
    sizeMs === 0
      ? 'neither long nor short'
      : `${formatInterval(sizeMs, unit)} ${biasMs > 0 ? 'long' : 'short'}`;
  return `Your ${INTERVAL_NAMES[intervalId]} runs ${tendency}.`;
}

/** Gives the landmarks' times, and leaves the choice of them and the subtraction to the learner. */
function describeMarkedBeat({ prMs, qrs, peakMs, tWave }: Beat): string {
  const formatTime = (timeMs: number): string => `${(timeMs / 1000).toFixed(2)} seconds`;
  return joinSentences(
    prMs === null
      ? 'The marked beat has no P wave of its own.'
      : `The marked beat’s P wave starts at ${formatTime(qrs.onsetMs - prMs)}.`,
    `Its QRS starts at ${formatTime(qrs.onsetMs)}, peaks at ${formatTime(peakMs)} and ends at ${formatTime(qrs.endMs)}.`,
    `Its T wave ends at ${formatTime(tWave.endMs)}.`,
  );
}

export const INTERVAL_TEXT = {
  markedBeat: 'This beat',
  noPr: 'No PR to measure',
  none: 'None to measure',
  next: 'Next',
  byInterval: 'By interval',
  formatInputError,
  describeAnswer,
  formatVerdict,
  formatBias,
  describeMarkedBeat,
  formatPrompt: (intervalId: IntervalId, unit: IntervalUnit): string =>
    `Measure the marked beat’s ${INTERVAL_NAMES[intervalId]}: drag across it, or count small boxes of ${formatInterval(SMALL_BOX_MS, unit)} and type the time.`,
  formatIncomplete: (intervalId: IntervalId): string =>
    `Not an answer yet. ${formatInputAdvice(intervalId)}`,
  formatAnswer: ({ intervalId, expectedMs }: IntervalQuestion, unit: IntervalUnit): string =>
    expectedMs === null
      ? 'There is no PR to measure'
      : `The ${INTERVAL_NAMES[intervalId]} is ${formatInterval(expectedMs, unit)}`,
  formatSpanLabel: (durationMs: number, unit: IntervalUnit): string =>
    `Yours ${formatEnteredValue(durationMs, unit)}`,
  listMethodSteps: (unit: IntervalUnit) =>
    INTERVAL_IDS.map((intervalId) => ({
      icon: 'resize-outline' as const,
      heading: `${INTERVAL_NAMES[intervalId]}, to within ${formatInterval(INTERVAL_TOLERANCES_MS[intervalId], unit)}`,
      body: describeMethod(intervalId),
    })),
} as const;
