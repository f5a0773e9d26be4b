import type { RhythmGroup } from '@/ecg/rhythmIds';
import type { RateMethod } from '@/quiz/question';

import type { LearnerRecord } from './badges';
import {
  findCurrentStage,
  findUnpracticedRateMethod,
  listStages,
  type PathRecord,
  type Stage,
} from './guidedPath';
import type { LessonId } from './lessons';
import { listWeakRhythms } from './rhythmStats';

export type StageStep =
  | { readonly kind: 'lesson'; readonly lessonId: LessonId }
  | { readonly kind: 'rateDrill'; readonly rateMethod: RateMethod }
  | { readonly kind: 'stagePractice'; readonly stage: RhythmGroup };

type NextStep =
  StageStep | { readonly kind: 'mode'; readonly mode: 'weak' | 'daily' | 'review' | 'mock' };

/** Study comes before practice, except for rhythms that are already mastered. */
export function getStageStep(stage: Stage, { progress, profile }: PathRecord): StageStep {
  const masteredIds = stage.rhythmIds.filter((id) => progress.rhythmStats[id].isMastered);
  const skippedIds = [...profile.lessonsRead, ...masteredIds];
  const lessonId = stage.lessonIds.find((id) => !skippedIds.includes(id));
  if (lessonId) return { kind: 'lesson', lessonId };
  if (stage.id !== 'basics') return { kind: 'stagePractice', stage: stage.id };
  return { kind: 'rateDrill', rateMethod: findUnpracticedRateMethod(progress) ?? 'largeBoxes' };
}

/** Follows the guided path, and after it whatever most needs revision. */
export function getNextStep(record: LearnerRecord): NextStep {
  const stage = findCurrentStage(listStages(record));
  if (stage) return getStageStep(stage, record);
  const { progress, profile, today } = record;
  const weakIds = listWeakRhythms(progress.rhythmStats, profile.offeredRhythmIds);
  if (weakIds.length > 0) return { kind: 'mode', mode: 'weak' };
  if (!profile.dailyDates.includes(today)) return { kind: 'mode', mode: 'daily' };
  return { kind: 'mode', mode: progress.openMissCount > 0 ? 'review' : 'mock' };
}
