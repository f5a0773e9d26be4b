import { removeSession } from '@/progress/history';

import { rebuildData, type Commit } from './appData';
import type { HistoryActions } from './appStoreState';
import { closeMiss } from './closeMiss';

export function createHistoryActions(commit: Commit): HistoryActions {
  return {
    deleteSession: (sessionId) =>
      commit((data) => {
        const history = removeSession(data.history, sessionId);
        return history === data.history ? data : rebuildData(data, { ...data, history });
      }),
    deleteMiss: (miss) => commit((data) => closeMiss(data, miss, 'deleted')),
  };
}
