import type { LocalDate } from '@/calendar/localDate';
import { isBroaderAnswer } from '@/ecg/broaderAnswers';

import { MODES, type ModeId } from './modes';
import {
  isAnswered,
  isNaming,
  type Attempt,
  type AttemptTiming,
  type MarkedAnswer,
} from './question';
import type { Session } from './session';

/** A question left on screen for hours must not skew the average answer time. */
const MAX_ANSWER_MS = 3 * 60_000;

/** When an event happens, and the sequence number that the first attempt it makes will take. */
export interface EventTime {
  readonly nowMs: number;
  readonly today: LocalDate;
  readonly nextSequence: number;
}

export function getTimeOnQuestionMs(session: Session, nowMs: number): number {
  return Math.min(Math.max(nowMs - session.questionShownAtMs, 0), MAX_ANSWER_MS);
}

export function getAttemptTiming(
  session: Session,
  { nowMs, today, nextSequence }: EventTime,
): AttemptTiming {
  return {
    sequence: nextSequence,
    createdAtMs: nowMs,
    date: today,
    answeredMs: getTimeOnQuestionMs(session, nowMs),
  };
}

export function createAttempt(answer: MarkedAnswer, mode: ModeId, timing: AttemptTiming): Attempt {
  const missState = !answer.isCorrect && MODES[mode].isTracked ? 'open' : 'none';
  return { ...answer, missState, ...timing };
}

export function hasAnswers({ attempts }: Session): boolean {
  return attempts.some(isAnswered);
}

/** A naming that was true but less specific than the answer. It earns no point. */
export function isCloseAttempt(attempt: Attempt): boolean {
  return isNaming(attempt) && isBroaderAnswer(attempt.stripKey, attempt.chosen);
}
