import type { LocalDate } from '@/calendar/localDate';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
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

function requireEach(counts: readonly number[], targetEach: number): BadgeProgress {
  return {
    current: counts.reduce((sum, count) => sum + Math.min(count, targetEach), 0),
    target: counts.length * targetEach,
  };
}

function requireCount(count: number, target: number): BadgeProgress {
  return requireEach([count], target);
}

function getCorrectCounts(progress: Progress, rhythmIds: readonly RhythmId[]): number[] {
  return rhythmIds.map((rhythmId) => progress.rhythmStats[rhythmId].correctCount);
}

const BLOCK_IDS = ['firstDegreeBlock', 'mobitzI', 'mobitzII', 'completeHeartBlock'] as const;
const ARREST_IDS = ['ventricularTachycardia', 'ventricularFibrillation', 'asystole'] as const;
const MOCK_PASS_COUNT = Math.ceil((MODES.mock.questionLimit * 85) / 100);

const BADGE_RULES: Record<BadgeId, (record: LearnerRecord) => BadgeProgress> = {
  firstSession: ({ profile }) => requireCount(profile.studyDays.length, 1),
  perfectQuiz: ({ progress }) =>
    requireCount(progress.bestScores.rhythm, MODES.rhythm.questionLimit),
  tenInARow: ({ progress }) => requireCount(progress.bestStreak, 10),
  twentyFiveInARow: ({ progress }) => requireCount(progress.bestStreak, 25),
  allRhythms: ({ progress }) => requireEach(getCorrectCounts(progress, RHYTHM_IDS), 1),
  allBlocks: ({ progress }) => requireEach(getCorrectCounts(progress, BLOCK_IDS), 5),
  arrestRhythms: ({ progress }) => requireEach(getCorrectCounts(progress, ARREST_IDS), 5),
  speedTen: ({ progress }) => requireCount(progress.bestScores.speed, 10),
  bothRateMethods: ({ progress }) =>
    requireEach(
      RATE_METHODS.map((method) => progress.correctRateCounts[method]),
      10,
    ),
  perfectAbg: ({ progress }) => requireCount(progress.bestScores.abg, MODES.abg.questionLimit),
  mockPass: ({ progress }) => requireCount(progress.bestScores.mock, MOCK_PASS_COUNT),
  fiveDailies: ({ profile }) => requireCount(profile.dailyDates.length, 5),
  sevenDayStreak: ({ profile, today }) => requireCount(getStudyStreak(profile.studyDays, today), 7),
  tenMissesResolved: ({ progress }) => requireCount(progress.resolvedMissCount, 10),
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
