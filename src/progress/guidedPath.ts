import { CORE_RHYTHM_GROUPS, getCoreRhythmIds } from '@/ecg/rhythmCatalog';
import type { RhythmGroup, RhythmId } from '@/ecg/rhythmIds';
import { MODES } from '@/quiz/modes';
import { RATE_METHODS, type RateMethod } from '@/quiz/question';

import { BASICS_TOPIC_IDS, REQUIRED_TOPIC_IDS, type LessonId } from './lessons';
import type { Profile } from './profile';
import type { Progress } from './progress';

/** The practice of Basics: this many correct rates by each method. */
export const BASICS_RATE_TARGET = MODES.rate.attemptsToComplete;

export type StageId = 'basics' | RhythmGroup;

export interface Stage {
  readonly id: StageId;
  readonly lessonIds: readonly LessonId[];
  /** Empty for Basics. */
  readonly rhythmIds: readonly RhythmId[];
  readonly readCount: number;
  readonly masteredCount: number;
  readonly isComplete: boolean;
}

export interface PathRecord {
  readonly progress: Progress;
  readonly profile: Profile;
}

function countRead(lessonIds: readonly LessonId[], { lessonsRead }: Profile): number {
  return lessonIds.filter((lessonId) => lessonsRead.includes(lessonId)).length;
}

/** The first rate method that Basics still needs practice in. */
export function findUnpracticedRateMethod(progress: Progress): RateMethod | undefined {
  return RATE_METHODS.find((method) => progress.correctRateCounts[method] < BASICS_RATE_TARGET);
}

function getBasicsStage({ progress, profile }: PathRecord): Stage {
  const isRead = countRead(REQUIRED_TOPIC_IDS, profile) === REQUIRED_TOPIC_IDS.length;
  return {
    id: 'basics',
    lessonIds: BASICS_TOPIC_IDS,
    rhythmIds: [],
    readCount: countRead(BASICS_TOPIC_IDS, profile),
    masteredCount: 0,
    isComplete: isRead && !findUnpracticedRateMethod(progress),
  };
}

function getGroupStage(group: RhythmGroup, { progress, profile }: PathRecord): Stage {
  const rhythmIds = getCoreRhythmIds(group);
  const masteredCount = rhythmIds.filter((id) => progress.rhythmStats[id].isMastered).length;
  return {
    id: group,
    lessonIds: rhythmIds,
    rhythmIds,
    readCount: countRead(rhythmIds, profile),
    masteredCount,
    isComplete: masteredCount === rhythmIds.length,
  };
}

export function listStages(record: PathRecord): Stage[] {
  return [
    getBasicsStage(record),
    ...CORE_RHYTHM_GROUPS.map((group) => getGroupStage(group, record)),
  ];
}

/** The first incomplete stage. Basics is skipped once any rhythm group is complete. */
export function findCurrentStage(stages: readonly Stage[]): Stage | undefined {
  const groupStages = stages.filter(({ id }) => id !== 'basics');
  const candidates = groupStages.some(({ isComplete }) => isComplete) ? groupStages : stages;
  return candidates.find(({ isComplete }) => !isComplete);
}
