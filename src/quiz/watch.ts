import type { StripKey } from '@/ecg/strip';

import { MODES } from './modes';
import { isChange } from './pickMonitorRhythms';
import type { Question, Watch } from './question';
import { getQuestion, type Session } from './session';

/** What happens on the monitor. `stripKey` is that of the trace shown, and times are trace times. */
export type WatchEvent =
  | { readonly type: 'position'; readonly positionMs: number }
  | {
      readonly type: 'alarm';
      readonly stripKey: StripKey;
      readonly positionMs: number;
      /** The position at which the change comes into view; null if there is none. */
      readonly changeMs: number | null;
    }
  | { readonly type: 'end'; readonly stripKey: StripKey };

/** Whether `question` followed a false alarm, or a change that was not caught. */
export function hasWatchError(question: Question): boolean {
  if (question.kind !== 'strip' || !question.watch) return false;
  const { falseAlarmCount, noticeMs } = question.watch;
  return falseAlarmCount > 0 || (noticeMs === null && isChange(question.stripKey.rhythmId));
}

/** Whether the current patient is still on the monitor, and so cannot be named yet. */
export function isWatching(session: Session): boolean {
  const question = getQuestion(session, session.questionIndex);
  return MODES[session.mode].hasSweep && question?.kind === 'strip' && !question.watch;
}

/** The question's clock restarts, so that its answer time is the time taken to name it. */
function endWatch(session: Session, stripKey: StripKey, watch: Watch, nowMs: number): Session {
  return {
    ...session,
    pendingQuestions: [{ kind: 'strip', stripKey, watch }, ...session.pendingQuestions.slice(1)],
    openWatch: undefined,
    questionShownAtMs: nowMs,
  };
}

export function applyWatchEvent(session: Session, event: WatchEvent, nowMs: number): Session {
  if (!isWatching(session)) return session;
  const falseAlarmCount = session.openWatch?.falseAlarmCount ?? 0;
  switch (event.type) {
    case 'position':
      return { ...session, openWatch: { falseAlarmCount, positionMs: event.positionMs } };
    case 'alarm': {
      const { stripKey, positionMs, changeMs } = event;
      if (changeMs === null || positionMs < changeMs) {
        return { ...session, openWatch: { falseAlarmCount: falseAlarmCount + 1, positionMs } };
      }
      const noticeMs = Math.round(positionMs - changeMs);
      return endWatch(session, stripKey, { falseAlarmCount, noticeMs }, nowMs);
    }
    case 'end':
      return endWatch(session, event.stripKey, { falseAlarmCount, noticeMs: null }, nowMs);
  }
}
