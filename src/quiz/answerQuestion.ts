import { createReadingSteps } from '@/ecg/findings/readingSteps';
import { generateStrip } from '@/ecg/generateStrip';
import type { GatedStep, StepChoices } from '@/steps/gatedStep';

import { createAttempt, getAttemptTiming, type EventTime } from './attempts';
import { setDraftAnswer } from './drafts';
import { endSession } from './endSession';
import { createGasSteps } from './gasSteps';
import { areStepsComplete, partitionSteps } from './gatedSteps';
import { markAnswer } from './markAnswer';
import { MODES } from './modes';
import type { Answer, Attempt, PendingQuestion, Question } from './question';
import type { Session } from './session';
import { isWatching } from './watch';

export interface AnswerResult {
  /** The session passed in, if the answer was ignored. */
  readonly session: Session;
  /** The verdict to signal; undefined if the answer was ignored or is a draft. */
  readonly isCorrect?: boolean;
}

/** Returns undefined if the current question has been answered. */
function getUnansweredQuestion(session: Session): PendingQuestion | undefined {
  return session.pendingQuestions[session.questionIndex - session.attempts.length];
}

/** Does nothing until the current question has been answered. */
export function advanceQuestion(session: Session, nowMs: number): Session {
  if (getUnansweredQuestion(session)) return session;
  const questionIndex = session.questionIndex + 1;
  return { ...session, questionIndex, questionShownAtMs: nowMs, stepChoices: {} };
}

function recordAttempt(session: Session, attempt: Attempt, time: EventTime): Session {
  const { feedback, wrongAnswerLockMs } = MODES[session.mode];
  const isLocked = !attempt.isCorrect && wrongAnswerLockMs > 0;
  const answeredSession = {
    ...session,
    attempts: [...session.attempts, attempt],
    pendingQuestions: session.pendingQuestions.slice(1),
    lockedUntilMs: isLocked ? time.nowMs + wrongAnswerLockMs : 0,
  };
  if (session.config.questionLimit !== null && answeredSession.pendingQuestions.length === 0) {
    return endSession(answeredSession, 'completed', time);
  }
  return feedback === 'flash' ? advanceQuestion(answeredSession, time.nowMs) : answeredSession;
}

/** The steps that must all be answered before `question` takes its answer. */
function createSteps({ config }: Session, question: Question): readonly GatedStep[] {
  switch (question.kind) {
    case 'strip':
      // The unit changes only the wording.
      return config.isStepByStep
        ? createReadingSteps(generateStrip(question.stripKey), 'ms', config.answerPool)
        : [];
    case 'rate':
    case 'interval':
      return [];
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return createGasSteps(question);
  }
}

/** Returns null where the steps only lead up to the answer. */
function getAnswerFromSteps({ kind }: Question, stepChoices: StepChoices): Answer | null {
  switch (kind) {
    case 'strip':
    case 'rate':
    case 'interval':
      return null;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return { kind, stepChoices };
  }
}

export function applyAnswer(session: Session, answer: Answer, time: EventTime): AnswerResult {
  const question = getUnansweredQuestion(session);
  if (!question || time.nowMs < session.lockedUntilMs || isWatching(session)) return { session };
  if (!areStepsComplete(createSteps(session, question), session.stepChoices)) return { session };
  const markedAnswer = markAnswer(question, answer);
  if (!markedAnswer) return { session };
  if (MODES[session.mode].feedback === 'deferred') {
    return { session: setDraftAnswer(session, answer, time) };
  }
  const attempt = createAttempt(markedAnswer, session.mode, getAttemptTiming(session, time));
  return { session: recordAttempt(session, attempt, time), isCorrect: attempt.isCorrect };
}

export function applyStepAnswer(
  session: Session,
  stepId: string,
  optionId: string,
  time: EventTime,
): AnswerResult {
  const question = getUnansweredQuestion(session);
  if (!question) return { session };
  const { current, locked } = partitionSteps(createSteps(session, question), session.stepChoices);
  if (current?.id !== stepId || !current.options.some(({ id }) => id === optionId)) {
    return { session };
  }
  const stepChoices = { ...session.stepChoices, [stepId]: optionId };
  const steppedSession = { ...session, stepChoices };
  const answer = locked.length === 0 ? getAnswerFromSteps(question, stepChoices) : null;
  return {
    session: answer ? applyAnswer(steppedSession, answer, time).session : steppedSession,
    isCorrect: optionId === current.correctId,
  };
}
