import {
  extractQuestion,
  type Attempt,
  type AttemptKey,
  type PendingQuestion,
} from '@/quiz/question';

import type { History } from './history';

export interface Miss extends AttemptKey {
  /** Holds the question, the answer given, the time and the miss's state. */
  readonly attempt: Attempt;
}

export function getMissId({ sessionId, attemptIndex }: AttemptKey): string {
  return `${sessionId}/${attemptIndex}`;
}

/** Newest session first. Scans all of `history`, so it is too slow for a store selector. */
export function listMisses(history: History, missState: 'open' | 'resolved'): Miss[] {
  const misses: Miss[] = [];
  for (const session of history.flat()) {
    session.attempts.forEach((attempt, attemptIndex) => {
      if (attempt.missState === missState) {
        misses.push({ sessionId: session.id, attemptIndex, attempt });
      }
    });
  }
  return misses.reverse();
}

function findOpenMisses(history: History, keys: readonly AttemptKey[]): Miss[] {
  const sessionIds = new Set(keys.map(({ sessionId }) => sessionId));
  const missIds = new Set(keys.map(getMissId));
  const sessions = history.flat().filter(({ id }) => sessionIds.has(id));
  return listMisses([sessions], 'open').filter((miss) => missIds.has(getMissId(miss)));
}

/** The questions of the open misses among `keys`, or of every open miss if `keys` is undefined. */
export function listMissQuestions(
  history: History,
  keys?: readonly AttemptKey[],
): PendingQuestion[] {
  const misses = keys ? findOpenMisses(history, keys) : listMisses(history, 'open');
  return misses.map(({ sessionId, attemptIndex, attempt }) => ({
    ...extractQuestion(attempt),
    reviewedMiss: { sessionId, attemptIndex },
  }));
}
