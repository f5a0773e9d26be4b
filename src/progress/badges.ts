import type { LocalDate } from '@/calendar/localDate';
import { getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { MODES } from '@/quiz/modes';
import { RATE_METHODS } from '@/quiz/question';

import type { Profile } from './profile';
import type { Progress } from './progress';
import { getStudyStreak } from './studyStreak';

/** In display order. The ids are saved, so they must not be renamed. */
export const BADGE_IDS = [
  'firstSession',
  'perfectQuiz',
  'tenInARow',
  'twentyFiveInARow',
  'allRhythms',
  'allBlocks',
  'arrestRhythms',
  'speedTen',
  'bothRateMethods',
  'perfectAbg',
  'mockPass',
  'fiveDailies',
  'sevenDayStreak',
  'tenMissesResolved',
] as const;

export type BadgeId = (typeof BADGE_IDS)[number];

export interface BadgeAward {
  readonly earnedAtMs: number;
  readonly sessionId: string;
}

export type EarnedBadges = Readonly<Partial<Record<BadgeId, BadgeAward>>>;

export const NO_BADGES: EarnedBadges = {};

export interface LearnerRecord {
  readonly progress: Progress;
  readonly profile: Profile;
  readonly today: LocalDate;
}

/** The badge is earned when `current`, which is capped, reaches `target`. */
export interface BadgeProgress {
  readonly current: number;
  readonly target: number;
}

function getCombinedProgress(counts: readonly number[], targetPerCount: number): BadgeProgress {
  return {
    current: counts.reduce((sum, count) => sum + Math.min(count, targetPerCount), 0),
    target: counts.length * targetPerCount,
  };
}

function getCountProgress(count: number, target: number): BadgeProgress {
  return getCombinedProgress([count], target);
}

function getCorrectCounts(progress: Progress, rhythmIds: readonly RhythmId[]): number[] {
  return rhythmIds.map((rhythmId) => progress.rhythmStats[rhythmId].correctCount);
}

const BLOCK_IDS = getCoreRhythmIds('blocks');
const ARREST_IDS = ['ventricularTachycardia', 'ventricularFibrillation', 'asystole'] as const;
const MOCK_PASS_PERCENT = 85;

function getBestSafePercent({ examStats }: Progress): number {
  return Math.max(0, ...Object.values(examStats).map(({ bestSafePercent }) => bestSafePercent));
}

const BADGE_RULES: Record<BadgeId, (record: LearnerRecord) => BadgeProgress> = {
  firstSession: ({ profile }) => getCountProgress(profile.studyDays.length, 1),
  perfectQuiz: ({ progress }) =>
    getCountProgress(progress.bestScores.rhythm, MODES.rhythm.questionLimit),
  tenInARow: ({ progress }) => getCountProgress(progress.bestStreak, 10),
  twentyFiveInARow: ({ progress }) => getCountProgress(progress.bestStreak, 25),
  allRhythms: ({ progress }) => getCombinedProgress(getCorrectCounts(progress, CORE_RHYTHM_IDS), 1),
  allBlocks: ({ progress }) => getCombinedProgress(getCorrectCounts(progress, BLOCK_IDS), 5),
  arrestRhythms: ({ progress }) => getCombinedProgress(getCorrectCounts(progress, ARREST_IDS), 5),
  speedTen: ({ progress }) => getCountProgress(progress.bestScores.speed, 10),
  bothRateMethods: ({ progress }) =>
    getCombinedProgress(
      RATE_METHODS.map((method) => progress.correctRateCounts[method]),
      10,
    ),
  perfectAbg: ({ progress }) => getCountProgress(progress.bestScores.abg, MODES.abg.questionLimit),
  mockPass: ({ progress }) => getCountProgress(getBestSafePercent(progress), MOCK_PASS_PERCENT),
  fiveDailies: ({ profile }) => getCountProgress(profile.dailyDates.length, 5),
  sevenDayStreak: ({ profile, today }) => getCountProgress(getStudyStreak(profile, today), 7),
  tenMissesResolved: ({ progress }) => getCountProgress(progress.totalResolvedMissCount, 10),
};

export function getBadgeProgress(badgeId: BadgeId, record: LearnerRecord): BadgeProgress {
  return BADGE_RULES[badgeId](record);
}

/** Gives `award` to each locked badge whose rule is met. Returns `badges` itself if none is. */
export function awardBadges(
  badges: EarnedBadges,
  record: LearnerRecord,
  award: BadgeAward,
): EarnedBadges {
  return BADGE_IDS.filter((badgeId) => !badges[badgeId]).reduce((earned, badgeId) => {
    const { current, target } = getBadgeProgress(badgeId, record);
    return current === target ? { ...earned, [badgeId]: award } : earned;
  }, badges);
}

export function listSessionBadges(badges: EarnedBadges, sessionId: string): BadgeId[] {
  return BADGE_IDS.filter((badgeId) => badges[badgeId]?.sessionId === sessionId);
}
