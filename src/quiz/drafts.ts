import type { RhythmId } from '@/ecg/rhythmIds';

import { createStripAttempt, getTimeOnQuestionMs, type EventTime } from './attempts';
import type { Attempt } from './question';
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

export function setDraftAnswer(session: Session, chosen: RhythmId, nowMs: number): Session {
  return updateCurrentDraft(session, nowMs, { chosen });
}

export function toggleDraftFlag(session: Session, nowMs: number): Session {
  const draft = session.drafts[session.questionIndex];
  return draft ? updateCurrentDraft(session, nowMs, { isFlagged: !draft.isFlagged }) : session;
}

export function jumpToDraft(session: Session, targetIndex: number, nowMs: number): Session {
  if (!session.drafts[targetIndex]) return session;
  return { ...updateCurrentDraft(session, nowMs, {}), questionIndex: targetIndex };
}

export function markDrafts(session: Session, { nowMs, nextSequence }: EventTime): Attempt[] {
  return session.drafts.flatMap(({ chosen, answeredMs }, index) => {
    const question = session.pendingQuestions[index];
    if (question?.kind !== 'strip') return [];
    const timing = { sequence: nextSequence + index, createdAtMs: nowMs, answeredMs };
    return [createStripAttempt(question, chosen, session.mode, timing)];
  });
}
