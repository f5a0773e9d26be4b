import { removeSession } from '@/progress/history';

import { rebuildData, type CommitUpdate } from './appData';
import type { HistoryActions } from './appStoreState';
import { closeMiss } from './closeMiss';

export function createHistoryActions(commitUpdate: CommitUpdate): HistoryActions {
  return {
    deleteSession: (sessionId) =>
      commitUpdate((data) => {
        const history = removeSession(data.history, sessionId);
        return history === data.history ? data : rebuildData(data, { ...data, history });
      }),
    deleteMiss: (miss) => commitUpdate((data) => closeMiss(data, miss, 'deleted')),
  };
}
