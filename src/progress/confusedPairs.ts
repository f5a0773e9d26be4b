import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { isNaming, type Attempt, type StripAttempt } from '@/quiz/question';

import { EMPTY_RHYTHM_STATS, type RhythmStats } from './rhythmStats';

export interface ConfusedPair {
  readonly rhythmIds: readonly [RhythmId, RhythmId];
  /** How often either was chosen for the other. */
  readonly count: number;
}

/** One rhythm taken for another. */
interface Confusion {
  readonly count: number;
  /** The `correctCount` of the first rhythm at the latest such mistake. */
  readonly correctCountAtMiss: number;
}

/** By the rhythm shown, then the rhythm chosen. */
export type Confusions = Partial<Record<RhythmId, Partial<Record<RhythmId, Confusion>>>>;

/** A confusion is resolved by this many correct answers since it last occurred. */
const RESOLVING_CORRECT_COUNT = 3;

const RHYTHM_PAIRS = RHYTHM_IDS.flatMap((first, index) =>
  RHYTHM_IDS.slice(index + 1).map((second) => [first, second] as const),
);

/** Mutates `confusions` if the attempt named the wrong rhythm. */
export function tallyConfusion(
  confusions: Confusions,
  { stripKey: { rhythmId }, chosen }: StripAttempt,
  stats: RhythmStats,
): void {
  if (chosen === null || chosen === rhythmId) return;
  const byChosenId = (confusions[rhythmId] ??= {});
  byChosenId[chosen] = {
    count: (byChosenId[chosen]?.count ?? 0) + 1,
    correctCountAtMiss: stats[rhythmId].correctCount,
  };
}

/** The pairs with an unresolved confusion in either direction, most confused first. */
export function listConfusedPairs(confusions: Confusions, stats: RhythmStats): ConfusedPair[] {
  function getCount(rhythmId: RhythmId, chosenId: RhythmId): number {
    return confusions[rhythmId]?.[chosenId]?.count ?? 0;
  }

  function isUnresolved(rhythmId: RhythmId, chosenId: RhythmId): boolean {
    const confusion = confusions[rhythmId]?.[chosenId];
    if (!confusion) return false;
    return stats[rhythmId].correctCount - confusion.correctCountAtMiss < RESOLVING_CORRECT_COUNT;
  }

  return RHYTHM_PAIRS.filter(
    ([first, second]) => isUnresolved(first, second) || isUnresolved(second, first),
  )
    .map(([first, second]) => ({
      rhythmIds: [first, second] as const,
      count: getCount(first, second) + getCount(second, first),
    }))
    .sort((first, second) => second.count - first.count);
}

/** The pairs confused within one session's `attempts`, most confused first. */
export function listSessionConfusions(attempts: readonly Attempt[]): ConfusedPair[] {
  const confusions: Confusions = {};
  for (const attempt of attempts.filter(isNaming)) {
    tallyConfusion(confusions, attempt, EMPTY_RHYTHM_STATS);
  }
  return listConfusedPairs(confusions, EMPTY_RHYTHM_STATS);
}
