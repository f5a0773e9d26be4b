import type { AttemptKey, StripAttempt } from '@/quiz/question';

import type { History } from './history';

export interface Miss extends AttemptKey {
  /** Holds the strip's key, the rhythm chosen, the time and the miss's state. */
  readonly attempt: StripAttempt;
}

export function getMissId({ sessionId, attemptIndex }: AttemptKey): string {
  return `${sessionId}/${attemptIndex}`;
}

/** Newest session first. Scans all of `history`, so a caller that renders should memoize it. */
export function listMisses(history: History, missState: 'open' | 'resolved'): Miss[] {
  const misses: Miss[] = [];
  for (const session of history.flat()) {
    session.attempts.forEach((attempt, attemptIndex) => {
      if (attempt.kind === 'strip' && attempt.missState === missState) {
        misses.push({ sessionId: session.id, attemptIndex, attempt });
      }
    });
  }
  return misses.reverse();
}
