import type { EarnedBadges } from '@/progress/badges';
import type { History } from '@/progress/history';
import type { Profile } from '@/progress/profile';

export interface SavedData {
  readonly profile: Profile;
  readonly badges: EarnedBadges;
  readonly history: History;
  /** The sequence numbers at which deleted sessions ended an answer streak, by page index. */
  readonly streakBreaks: Readonly<Record<number, readonly number[]>>;
}

/** `writeFailing` lasts until a retry succeeds. `notSaving` lasts until the next launch. */
export type SaveStatus = 'ok' | 'writeFailing' | 'notSaving';
