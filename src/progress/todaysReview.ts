import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { EXAMS } from '@/quiz/exams';
import { listStageRhythms } from '@/quiz/stages';

import type { LearnerRecord } from './badges';
import { getMeanAnswerMs } from './dayStats';
import { getExamPlan } from './examPlan';
import { listPathStageIds } from './guidedPath';
import type { Progress } from './progress';
import { countDaysUntilDue, getRetrievability, isLapsed } from './reviewSchedule';

interface ScheduledRhythm {
  readonly rhythmId: RhythmId;
  /** 0 if it is due or overdue. */
  readonly daysUntilDue: number;
  readonly retrievability: number;
  /** Whether its latest study day was graded as forgotten. */
  readonly isLapsed: boolean;
}

export interface ReviewPlan {
  /** The due rhythms that fit in one review, and how many are due in all. */
  readonly dueIds: readonly RhythmId[];
  readonly totalDueCount: number;
  /** The exam plan's rhythms for today whose lessons are read. */
  readonly newIds: readonly RhythmId[];
  readonly config: {
    /** Includes the rhythms that can be mixed in as look-alikes. */
    readonly questionPool: readonly RhythmId[];
    readonly questionLimit: number;
  };
}

const MAX_REVIEW_MS = 8 * MS_PER_MINUTE;
const EXPLANATION_MS = 10_000;
/** A floor, since Speed Round answers pull the mean down. */
const MIN_STRIP_MS = 24_000;
/** The rest of a full review is kept for look-alikes. */
const MAX_TARGET_FRACTION = 0.75;
const STRIPS_PER_TARGET = 2;
const MIN_STRIP_COUNT = 4;

/** How long this learner takes to name a strip and read its explanation. */
export function estimateStripMs({ dayStats }: Progress): number {
  return Math.max(getMeanAnswerMs(dayStats) + EXPLANATION_MS, MIN_STRIP_MS);
}

/** The met rhythms of the guided path, the learner's set and a coming exam, least retrievable first. */
export function listScheduledRhythms(record: LearnerRecord): ScheduledRhythm[] {
  const { progress, profile, today } = record;
  const examPlan = getExamPlan(record);
  const examIds = examPlan ? EXAMS[examPlan.examId].questionPool : [];
  const pathIds = listStageRhythms(listPathStageIds(profile));
  const activeIds = [...pathIds, ...profile.offeredRhythmIds, ...examIds];
  return RHYTHM_IDS.flatMap((rhythmId) => {
    const card = progress.reviewCards[rhythmId];
    if (!card || !activeIds.includes(rhythmId)) return [];
    return {
      rhythmId,
      daysUntilDue: countDaysUntilDue(card, today),
      retrievability: getRetrievability(card, today),
      isLapsed: isLapsed(card),
    };
  }).sort((first, second) => first.retrievability - second.retrievability);
}

/** Least retrievable first. */
export function listDueRhythms(record: LearnerRecord): RhythmId[] {
  return listScheduledRhythms(record).flatMap(({ rhythmId, daysUntilDue }) =>
    daysUntilDue === 0 ? rhythmId : [],
  );
}

/** Empty unless several have lapsed, since one slip is no sign of forgetting. */
export function listLapsedRhythms(record: LearnerRecord): RhythmId[] {
  const lapsed = listScheduledRhythms(record).filter((rhythm) => rhythm.isLapsed);
  return lapsed.length > 1 ? lapsed.map(({ rhythmId }) => rhythmId) : [];
}

/** Null if no rhythm is scheduled. After today's review, what is still due waits for tomorrow. */
export function countDaysUntilReview(record: LearnerRecord): number | null {
  const dayCounts = listScheduledRhythms(record).map(({ daysUntilDue }) => daysUntilDue);
  if (dayCounts.length === 0) return null;
  const isDoneToday = record.progress.lastReviewDate === record.today;
  return Math.max(Math.min(...dayCounts), isDoneToday ? 1 : 0);
}

export function planReview(record: LearnerRecord): ReviewPlan {
  const maxStripCount = Math.max(Math.floor(MAX_REVIEW_MS / estimateStripMs(record.progress)), 1);
  const maxTargetCount = Math.ceil(maxStripCount * MAX_TARGET_FRACTION);
  const newIds = (getExamPlan(record)?.newIds ?? [])
    .filter((rhythmId) => record.profile.lessonsRead.includes(rhythmId))
    .slice(0, maxTargetCount);
  const allDueIds = listDueRhythms(record);
  const dueIds = allDueIds.slice(0, maxTargetCount - newIds.length);
  const targetCount = dueIds.length + newIds.length;
  const stripCount = Math.max(STRIPS_PER_TARGET * targetCount, MIN_STRIP_COUNT);
  return {
    dueIds,
    totalDueCount: allDueIds.length,
    newIds,
    config: {
      questionPool: [...listScheduledRhythms(record).map(({ rhythmId }) => rhythmId), ...newIds],
      questionLimit: Math.min(stripCount, maxStripCount),
    },
  };
}
