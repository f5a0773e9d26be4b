import { MODES } from '@/quiz/modes';
import { isAnswered, isNaming } from '@/quiz/question';
import type { Session } from '@/quiz/session';

import { EMPTY_PROGRESS, reduceProgress, type Progress, type ProgressEvent } from './progress';

/** One call of the reducer, with its arguments and result. */
interface ReplayBatch {
  readonly before: Progress;
  readonly events: readonly ProgressEvent[];
  readonly after: Progress;
}

export interface Replay {
  readonly progress: Progress;
  /** Lets the next replay skip the history that precedes its first change. */
  readonly replayCache: readonly ReplayBatch[];
}

const BATCH_EVENT_COUNT = 200;

/**
 * The sequence numbers before which the answer streak must restart once `session` is deleted: the
 * first of each uninterrupted series of its attempts that holds a wrong naming.
 */
export function listStreakBreaks({ mode, attempts }: Session): number[] {
  if (!MODES[mode].isTracked) return [];
  const sequences = new Set(attempts.map(({ sequence }) => sequence));
  const findSeriesStart = (sequence: number): number =>
    sequences.has(sequence - 1) ? findSeriesStart(sequence - 1) : sequence;
  const wrongNamings = attempts.filter(
    (attempt) => isNaming(attempt) && isAnswered(attempt) && !attempt.isCorrect,
  );
  return [...new Set(wrongNamings.map(({ sequence }) => findSeriesStart(sequence)))];
}

/** In sequence order. A session is one event, unless another event falls between its attempts. */
function listEvents(
  sessions: readonly Session[],
  streakBreaks: readonly number[],
): ProgressEvent[] {
  const events = streakBreaks.map((sequence): ProgressEvent => ({ sequence }));
  for (const session of sessions) {
    const { attempts } = session;
    const sequence = attempts[0]?.sequence ?? 0;
    if (attempts[attempts.length - 1]?.sequence === sequence + attempts.length - 1) {
      events.push({ sequence, session, attempts });
      continue;
    }
    for (const attempt of attempts) {
      events.push({ sequence: attempt.sequence, session, attempts: [attempt] });
    }
  }
  return events.sort((first, second) => first.sequence - second.sequence);
}

/** Returns `cached` itself if it has the same arguments. */
function reduceBatch(
  before: Progress,
  events: readonly ProgressEvent[],
  cached: ReplayBatch | undefined,
): ReplayBatch {
  const isSameEvent = ({ session, sequence }: ProgressEvent, index: number): boolean =>
    session === events[index]?.session && sequence === events[index]?.sequence;
  const isHit =
    cached?.before === before &&
    cached.events.length === events.length &&
    cached.events.every(isSameEvent);
  return isHit ? cached : { before, events, after: reduceProgress(before, events) };
}

/** `previousCache` changes only the time that this takes. */
export function replayProgress(
  sessions: readonly Session[],
  streakBreaks: readonly number[],
  previousCache: readonly ReplayBatch[],
): Replay {
  const allEvents = listEvents(sessions, streakBreaks);
  const replayCache: ReplayBatch[] = [];
  let progress = EMPTY_PROGRESS;
  for (let startIndex = 0; startIndex < allEvents.length; startIndex += BATCH_EVENT_COUNT) {
    const events = allEvents.slice(startIndex, startIndex + BATCH_EVENT_COUNT);
    const batch = reduceBatch(progress, events, previousCache[replayCache.length]);
    replayCache.push(batch);
    progress = batch.after;
  }
  return { progress, replayCache };
}
