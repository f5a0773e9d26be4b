import type { RhythmId } from '@/ecg/rhythmIds';

import { MODES, type ModeId } from './modes';
import type { AttemptTiming, StripAttempt, StripQuestion } from './question';
import type { Session } from './session';

/** A question left on screen for hours must not skew the average answer time. */
const MAX_ANSWER_MS = 3 * 60_000;

/** When an event happens, and the sequence number that the first attempt it makes will take. */
export interface EventTime {
  readonly nowMs: number;
  readonly nextSequence: number;
}

export function getTimeOnQuestionMs(session: Session, nowMs: number): number {
  return Math.min(Math.max(nowMs - session.questionShownAtMs, 0), MAX_ANSWER_MS);
}

export function getAttemptTiming(
  session: Session,
  { nowMs, nextSequence }: EventTime,
): AttemptTiming {
  return {
    sequence: nextSequence,
    createdAtMs: nowMs,
    answeredMs: getTimeOnQuestionMs(session, nowMs),
  };
}

export function createStripAttempt(
  { rhythmId, seed, durationS }: StripQuestion,
  chosen: RhythmId | null,
  mode: ModeId,
  timing: AttemptTiming,
): StripAttempt {
  const isCorrect = chosen === rhythmId;
  const missState = !isCorrect && MODES[mode].isTracked ? 'open' : 'none';
  return { kind: 'strip', rhythmId, seed, durationS, chosen, isCorrect, missState, ...timing };
}

/** A blank Mock Exam question is an attempt but not an answer. */
export function hasAnswers({ attempts }: Pick<Session, 'attempts'>): boolean {
  return attempts.some((attempt) => attempt.kind !== 'strip' || attempt.chosen !== null);
}
