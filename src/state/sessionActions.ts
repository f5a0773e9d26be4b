import {
  advanceQuestion,
  applyAnswer,
  applyStepAnswer,
  type AnswerResult,
} from '@/quiz/answerQuestion';
import type { EventTime } from '@/quiz/attempts';
import { jumpToDraft, markLearnUsed, toggleDraftFlag } from '@/quiz/drafts';
import { leaveSession, submitDrafts } from '@/quiz/endSession';
import { refillQuestions } from '@/quiz/pickQuestions';
import type { Session } from '@/quiz/session';
import { applyWatchEvent } from '@/quiz/watch';

import type { CommitUpdate } from './appData';
import type { AppDependencies } from './appDependencies';
import type { SessionActions, StartOptions } from './appStoreState';
import { openSession } from './openSession';
import { createPickContext } from './pickContext';
import { updateOpenSession, type SessionTransition } from './sessionUpdates';

export function createSessionActions(
  commitUpdate: CommitUpdate,
  { haptics, questionSource }: AppDependencies,
): SessionActions {
  function startSession(options: StartOptions): string | null {
    let sessionId: string | null = null;
    commitUpdate((data, nowMs) => {
      const result = openSession(data, options, nowMs, questionSource);
      sessionId = result.sessionId;
      return result.data;
    });
    return sessionId;
  }

  function updateSession(sessionId: string, transition: SessionTransition): void {
    commitUpdate((data, nowMs) => updateOpenSession(data, sessionId, nowMs, transition));
  }

  function updateQuestion(
    sessionId: string,
    questionIndex: number,
    applyInput: (session: Session, time: EventTime) => AnswerResult,
  ): void {
    commitUpdate((data, nowMs) =>
      updateOpenSession(data, sessionId, nowMs, (previous, time) => {
        if (previous.questionIndex !== questionIndex) return previous;
        const { session, isCorrect } = applyInput(previous, time);
        if (isCorrect !== undefined && data.profile.isVibrationOn) haptics.signalVerdict(isCorrect);
        return refillQuestions(session, () => createPickContext(questionSource, data.progress));
      }),
    );
  }

  return {
    startSession,
    answerQuestion: (sessionId, questionIndex, answer) =>
      updateQuestion(sessionId, questionIndex, (session, time) =>
        applyAnswer(session, answer, time),
      ),
    answerStep: (sessionId, questionIndex, stepId, optionId) =>
      updateQuestion(sessionId, questionIndex, (session, time) =>
        applyStepAnswer(session, stepId, optionId, time),
      ),
    recordWatchEvent: (sessionId, questionIndex, event) =>
      updateQuestion(sessionId, questionIndex, (session, { nowMs }) => ({
        session: applyWatchEvent(session, event, nowMs),
      })),
    goToNextQuestion: (sessionId, questionIndex) =>
      updateQuestion(sessionId, questionIndex, (session, { nowMs }) => ({
        session: advanceQuestion(session, nowMs),
      })),
    toggleFlag: (sessionId, questionIndex) =>
      updateQuestion(sessionId, questionIndex, (session, { nowMs }) => ({
        session: toggleDraftFlag(session, nowMs),
      })),
    jumpToQuestion: (sessionId, targetIndex) =>
      updateSession(sessionId, (session, { nowMs }) => jumpToDraft(session, targetIndex, nowMs)),
    recordLearnUse: (sessionId) => updateSession(sessionId, markLearnUsed),
    submitExam: (sessionId) => updateSession(sessionId, submitDrafts),
    quitSession: (sessionId) => updateSession(sessionId, leaveSession),
  };
}
