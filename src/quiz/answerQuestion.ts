import { createAbgSteps } from '@/abg/abgSteps';
import { FINDING_KINDS } from '@/ecg/findings/findingKinds';
import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import type { RhythmId } from '@/ecg/rhythmIds';
import type { GatedStep } from '@/steps/gatedStep';

import { createStripAttempt, getAttemptTiming, type EventTime } from './attempts';
import { setDraftAnswer } from './drafts';
import { endSession } from './endSession';
import { areStepsComplete, areStepsCorrect } from './gatedSteps';
import { MODES } from './modes';
import type { Attempt, Question } from './question';
import { isRateCorrect } from './rateMarking';
import type { Session } from './session';

export interface AnswerResult {
  /** The session passed in, if the answer was ignored. */
  readonly session: Session;
  /** The verdict to signal; undefined if the answer was ignored or is a draft. */
  readonly isCorrect?: boolean;
}

/** Returns undefined if the current question has been answered. */
function getUnansweredQuestion(session: Session): Question | undefined {
  return session.pendingQuestions[session.questionIndex - session.attempts.length];
}

/** Does nothing until the current question has been answered. */
export function advanceQuestion(session: Session, nowMs: number): Session {
  if (getUnansweredQuestion(session)) return session;
  const questionIndex = session.questionIndex + 1;
  return { ...session, questionIndex, questionShownAtMs: nowMs, stepChoices: [] };
}

function recordAttempt(session: Session, attempt: Attempt, time: EventTime): Session {
  const { questionLimit, feedback, wrongAnswerLockMs } = MODES[session.mode];
  const isLocked = !attempt.isCorrect && wrongAnswerLockMs > 0;
  const answeredSession = {
    ...session,
    attempts: [...session.attempts, attempt],
    pendingQuestions: session.pendingQuestions.slice(1),
    lockedUntilMs: isLocked ? time.nowMs + wrongAnswerLockMs : 0,
  };
  if (questionLimit !== null && answeredSession.pendingQuestions.length === 0) {
    return endSession(answeredSession, 'completed', time);
  }
  return feedback === 'flash' ? advanceQuestion(answeredSession, time.nowMs) : answeredSession;
}

export function applyStripAnswer(
  session: Session,
  chosen: RhythmId,
  time: EventTime,
): AnswerResult {
  const question = getUnansweredQuestion(session);
  const hasStepsLeft = session.isStepByStep && session.stepChoices.length < FINDING_KINDS.length;
  if (question?.kind !== 'strip' || hasStepsLeft || time.nowMs < session.lockedUntilMs) {
    return { session };
  }
  if (MODES[session.mode].feedback === 'deferred') {
    return { session: setDraftAnswer(session, chosen, time.nowMs) };
  }
  const timing = getAttemptTiming(session, time);
  const attempt = createStripAttempt(question, chosen, session.mode, timing);
  return { session: recordAttempt(session, attempt, time), isCorrect: attempt.isCorrect };
}

export function applyRateAnswer(
  session: Session,
  enteredBpm: number,
  time: EventTime,
): AnswerResult {
  const question = getUnansweredQuestion(session);
  if (question?.kind !== 'rate') return { session };
  const strip = generateStrip(question.rhythmId, question.seed, question.durationS);
  const isCorrect = isRateCorrect(strip, question.method, enteredBpm);
  const attempt = { ...question, enteredBpm, isCorrect, ...getAttemptTiming(session, time) };
  return { session: recordAttempt(session, attempt, time), isCorrect };
}

function createSteps(session: Session, question: Question): readonly GatedStep[] {
  if (question.kind === 'abg') return createAbgSteps(question.abgCase);
  if (!session.isStepByStep) return [];
  return createReadingSteps(generateStrip(question.rhythmId, question.seed, question.durationS));
}

export function applyStepAnswer(
  session: Session,
  stepIndex: number,
  optionIndex: number,
  time: EventTime,
): AnswerResult {
  const question = getUnansweredQuestion(session);
  if (!question || stepIndex !== session.stepChoices.length) return { session };
  const steps = createSteps(session, question);
  const step = steps[stepIndex];
  if (step?.options[optionIndex] === undefined) return { session };

  const stepChoices = [...session.stepChoices, optionIndex];
  const steppedSession = { ...session, stepChoices };
  const isCorrect = optionIndex === step.correctIndex;
  if (question.kind !== 'abg' || !areStepsComplete(steps, stepChoices)) {
    return { session: steppedSession, isCorrect };
  }
  const attempt = {
    ...question,
    stepChoices,
    isCorrect: areStepsCorrect(steps, stepChoices),
    ...getAttemptTiming(session, time),
  };
  return { session: recordAttempt(steppedSession, attempt, time), isCorrect };
}
