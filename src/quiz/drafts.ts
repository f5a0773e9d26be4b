import { createAttempt, getTimeOnQuestionMs, type EventTime } from './attempts';
import { markAnswer } from './markAnswer';
import { isAnswered, type Answer, type Attempt } from './question';
import type { Draft, Session } from './session';

/** Also adds the time spent on the current question to its draft. */
function updateCurrentDraft(session: Session, nowMs: number, change: Partial<Draft>): Session {
  const elapsedMs = getTimeOnQuestionMs(session, nowMs);
  const drafts = session.drafts.map((draft, index) =>
    index === session.questionIndex
      ? { ...draft, ...change, answeredMs: draft.answeredMs + elapsedMs }
      : draft,
  );
  return { ...session, drafts, questionShownAtMs: nowMs };
}

/** A blank `answer` clears the draft. */
export function setDraftAnswer(session: Session, answer: Answer, time: EventTime): Session {
  return updateCurrentDraft(session, time.nowMs, {
    answer: isAnswered(answer) ? answer : null,
    date: time.today,
  });
}

export function toggleDraftFlag(session: Session, nowMs: number): Session {
  const draft = session.drafts[session.questionIndex];
  return draft ? updateCurrentDraft(session, nowMs, { isFlagged: !draft.isFlagged }) : session;
}

/** Only an exam's result says so. */
export function markLearnUsed(session: Session): Session {
  return session.drafts.length > 0 ? { ...session, isLearnUsed: true } : session;
}

export function jumpToDraft(session: Session, targetIndex: number, nowMs: number): Session {
  if (!session.drafts[targetIndex]) return session;
  return { ...updateCurrentDraft(session, nowMs, {}), questionIndex: targetIndex };
}

export function markDrafts(session: Session, { nowMs, nextSequence }: EventTime): Attempt[] {
  const { drafts, pendingQuestions, mode } = updateCurrentDraft(session, nowMs, {});
  return drafts.flatMap(({ answer, date, answeredMs }, index) => {
    const question = pendingQuestions[index];
    const markedAnswer = question && markAnswer(question, answer);
    const timing = { sequence: nextSequence + index, createdAtMs: nowMs, date, answeredMs };
    return markedAnswer ? createAttempt(markedAnswer, mode, timing) : [];
  });
}
