import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { isNaming, type Attempt } from '@/quiz/question';

export interface ConfusedPair {
  readonly rhythmIds: readonly [RhythmId, RhythmId];
  /** How often either was chosen for the other. */
  readonly count: number;
}

/** One count for each unordered pair of rhythms, at the pair's getPairIndex. */
type ConfusionCounts = readonly number[];

export const EMPTY_CONFUSION_COUNTS: ConfusionCounts = Array(RHYTHM_IDS.length ** 2).fill(0);

const RHYTHM_PAIRS = RHYTHM_IDS.flatMap((first, index) =>
  RHYTHM_IDS.slice(index + 1).map((second) => [first, second] as const),
);

function getPairIndex(first: RhythmId, second: RhythmId): number {
  const firstIndex = RHYTHM_IDS.indexOf(first);
  const secondIndex = RHYTHM_IDS.indexOf(second);
  return Math.min(firstIndex, secondIndex) * RHYTHM_IDS.length + Math.max(firstIndex, secondIndex);
}

/** Increments `counts` in place if `attempt` named the wrong rhythm. */
export function tallyConfusion(counts: number[], attempt: Attempt): void {
  if (!isNaming(attempt) || attempt.chosen === null || attempt.isCorrect) return;
  const pairIndex = getPairIndex(attempt.stripKey.rhythmId, attempt.chosen);
  counts[pairIndex] = (counts[pairIndex] ?? 0) + 1;
}

/** Most confused first. */
export function listConfusedPairs(counts: ConfusionCounts): ConfusedPair[] {
  return RHYTHM_PAIRS.map((rhythmIds) => ({
    rhythmIds,
    count: counts[getPairIndex(...rhythmIds)] ?? 0,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** The pairs confused within one session's `attempts`, most confused first. */
export function listSessionConfusions(attempts: readonly Attempt[]): ConfusedPair[] {
  const counts = [...EMPTY_CONFUSION_COUNTS];
  for (const attempt of attempts) tallyConfusion(counts, attempt);
  return listConfusedPairs(counts);
}
