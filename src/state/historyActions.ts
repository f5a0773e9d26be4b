import { findPageIndex, findSession, removeSession, replaceSession } from '@/progress/history';
import { listStreakBreaks } from '@/progress/replay';

import { replayHistory, type CommitUpdate } from './appData';
import type { AppData, HistoryActions } from './appStoreState';
import { closeMiss } from './closeMiss';

function markResultSeen(data: AppData, sessionId: string): AppData {
  const session = findSession(data.history, sessionId);
  if (!session?.isResultUnseen) return data;
  return {
    ...data,
    history: replaceSession(data.history, { ...session, isResultUnseen: false }),
    unseenResultIds: data.unseenResultIds.filter((id) => id !== sessionId),
  };
}

/** The streak breaks are saved on the session's own page, so that one write holds both changes. */
function removeSavedSession(data: AppData, sessionId: string): AppData {
  const session = findSession(data.history, sessionId);
  if (!session) return data;
  const pageIndex = findPageIndex(data.history, sessionId);
  const pageBreaks = [...(data.streakBreaks[pageIndex] ?? []), ...listStreakBreaks(session)];
  return {
    ...data,
    history: removeSession(data.history, sessionId),
    streakBreaks: { ...data.streakBreaks, [pageIndex]: pageBreaks },
  };
}

function deleteSessions(data: AppData, sessionIds: readonly string[]): AppData {
  const remaining = sessionIds.reduce(removeSavedSession, data);
  return remaining === data ? data : replayHistory(remaining);
}

export function createHistoryActions(commitUpdate: CommitUpdate): HistoryActions {
  return {
    markResultSeen: (sessionId) => commitUpdate((data) => markResultSeen(data, sessionId)),
    deleteSession: (...sessionIds) => commitUpdate((data) => deleteSessions(data, sessionIds)),
    deleteMiss: (miss) => commitUpdate((data) => closeMiss(data, miss, 'delete')),
  };
}
