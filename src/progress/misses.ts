import type { AttemptKey, StripAttempt, StripQuestion } from '@/quiz/question';

import { findSession, replaceSession, type History } from './history';
import type { Progress } from './progress';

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

function findOpenMisses(history: History, keys: readonly AttemptKey[]): Miss[] {
  const sessionIds = new Set(keys.map(({ sessionId }) => sessionId));
  const missIds = new Set(keys.map(getMissId));
  const sessions = history.flat().filter(({ id }) => sessionIds.has(id));
  return listMisses([sessions], 'open').filter((miss) => missIds.has(getMissId(miss)));
}

/** The strips of the open misses among `keys`, or of every open miss if `keys` is undefined. */
export function listMissQuestions(history: History, keys?: readonly AttemptKey[]): StripQuestion[] {
  const misses = keys ? findOpenMisses(history, keys) : listMisses(history, 'open');
  return misses.map(({ sessionId, attemptIndex, attempt: { rhythmId, seed, durationS } }) => ({
    kind: 'strip',
    rhythmId,
    seed,
    durationS,
    reviewedMiss: { sessionId, attemptIndex },
  }));
}

/** Returns `data` itself unless the attempt at the given key is an open miss. */
export function closeMiss<Data extends { readonly history: History; readonly progress: Progress }>(
  data: Data,
  { sessionId, attemptIndex }: AttemptKey,
  missState: 'resolved' | 'deleted',
): Data {
  const session = findSession(data.history, sessionId);
  const attempt = session?.attempts[attemptIndex];
  if (!session || attempt?.kind !== 'strip' || attempt.missState !== 'open') return data;
  const attempts = [...session.attempts];
  attempts[attemptIndex] = { ...attempt, missState };
  return {
    ...data,
    history: replaceSession(data.history, { ...session, attempts }),
    progress: {
      ...data.progress,
      openMissCount: data.progress.openMissCount - 1,
      resolvedMissCount: data.progress.resolvedMissCount + Number(missState === 'resolved'),
    },
  };
}
