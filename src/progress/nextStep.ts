import { EXAMS, type ExamId } from '@/quiz/exams';
import type { RateMethod } from '@/quiz/question';
import type { RhythmStageId } from '@/quiz/stages';

import type { LearnerRecord } from './badges';
import { getExamPlan, type ExamPlan } from './examPlan';
import { listIntervalGaps } from './examReadiness';
import {
  findCurrentStage,
  findUnpracticedRateMethod,
  listStages,
  type PathRecord,
  type Stage,
} from './guidedPath';
import type { LessonId } from './lessons';
import { listWeakRhythms } from './rhythmStats';
import { getStepUp } from './stripChoice';
import { countDaysUntilReview, listDueRhythms, listLapsedRhythms } from './todaysReview';

export type StageStep =
  | { readonly kind: 'lesson'; readonly lessonId: LessonId }
  | { readonly kind: 'rateDrill'; readonly rateMethod: RateMethod }
  | { readonly kind: 'stagePractice'; readonly stage: RhythmStageId };

export type NextStep =
  | StageStep
  | { readonly kind: 'dueReview' }
  | { readonly kind: 'stepUp' }
  | { readonly kind: 'mock'; readonly examId: ExamId }
  | { readonly kind: 'mode'; readonly mode: 'weak' | 'daily' | 'review' | 'interval' };

/** From this many days before an exam on Ward strips, the plan asks for them. */
const WARD_DAY_COUNT = 7;

/** Study comes before practice, except for rhythms that are already mastered. */
export function getStageStep(stage: Stage, { progress, profile }: PathRecord): StageStep {
  const masteredIds = stage.rhythmIds.filter((id) => progress.rhythmStats[id].isMastered);
  const skippedIds = [...profile.lessonsRead, ...masteredIds];
  const lessonId = stage.lessonIds.find((id) => !skippedIds.includes(id));
  if (lessonId) return { kind: 'lesson', lessonId };
  if (stage.id !== 'basics') return { kind: 'stagePractice', stage: stage.id };
  return { kind: 'rateDrill', rateMethod: findUnpracticedRateMethod(progress) ?? 'largeBoxes' };
}

function findExamPlanStep(plan: ExamPlan, record: LearnerRecord): NextStep | null {
  const { progress, profile, today } = record;
  const { examId, newIds, mockDates, daysLeft } = plan;
  if (daysLeft === 0) return null;
  const lessonId = newIds.find((id) => !profile.lessonsRead.includes(id));
  if (lessonId) return { kind: 'lesson', lessonId };
  if (newIds.length > 0) return { kind: 'dueReview' };
  if (mockDates.includes(today)) return { kind: 'mock', examId };
  if (listIntervalGaps(record).some((id) => progress.intervalStats[id].lastDate !== today)) {
    return { kind: 'mode', mode: 'interval' };
  }
  const isBelowExamLevel = EXAMS[examId].level === 'ward' && profile.stripLevel === 'textbook';
  return isBelowExamLevel && daysLeft <= WARD_DAY_COUNT ? { kind: 'stepUp' } : null;
}

/** A learner who names strips without having opened Basics is taken to be revising. */
export function isBeginner(record: PathRecord): boolean {
  const stage = findCurrentStage(listStages(record));
  const hasMetRhythms = Object.keys(record.progress.reviewCards).length > 0;
  return stage?.id === 'basics' && (stage.readCount > 0 || !hasMetRhythms);
}

function getRevisionStep(record: LearnerRecord): NextStep {
  const { progress, profile, today } = record;
  const weakIds = listWeakRhythms(progress.rhythmStats, profile.offeredRhythmIds);
  if (weakIds.length > 0) return { kind: 'mode', mode: 'weak' };
  const isUpToDate = listDueRhythms(record).length + listLapsedRhythms(record).length === 0;
  if (isUpToDate && getStepUp(profile)) return { kind: 'stepUp' };
  if (!profile.dailyDates.includes(today)) return { kind: 'mode', mode: 'daily' };
  if (progress.openMissCount > 0) return { kind: 'mode', mode: 'review' };
  return { kind: 'mock', examId: profile.examId };
}

/** Partway through Basics with no rhythm mastered, a learner has only guesses to review. */
function hasOnlyGuessed(record: PathRecord): boolean {
  const stats = Object.values(record.progress.rhythmStats);
  return isBeginner(record) && !stats.some(({ isMastered }) => isMastered);
}

/** In order: today's review, the exam plan, the guided path, then revision. */
export function getNextStep(record: LearnerRecord): NextStep {
  if (countDaysUntilReview(record) === 0 && !hasOnlyGuessed(record)) return { kind: 'dueReview' };
  const stage = findCurrentStage(listStages(record));
  const pathStep = stage && getStageStep(stage, record);
  const plan = getExamPlan(record);
  if (!plan || isBeginner(record)) return pathStep ?? getRevisionStep(record);
  const rhythmStep = stage?.id === 'basics' ? null : pathStep;
  return findExamPlanStep(plan, record) ?? rhythmStep ?? getRevisionStep(record);
}
