import { findSession, removeSession, replaceSession } from '@/progress/history';

import { rebuildData, type CommitUpdate } from './appData';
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

export function createHistoryActions(commitUpdate: CommitUpdate): HistoryActions {
  return {
    markResultSeen: (sessionId) => commitUpdate((data) => markResultSeen(data, sessionId)),
    deleteSession: (sessionId) =>
      commitUpdate((data) => {
        const history = removeSession(data.history, sessionId);
        return history === data.history ? data : rebuildData(data, { ...data, history });
      }),
    deleteMiss: (miss) => commitUpdate((data) => closeMiss(data, miss, 'deleted')),
  };
}
