import type { RhythmId } from '@/ecg/rhythmIds';
import { MODES } from '@/quiz/modes';
import { RATE_METHODS, type RateMethod } from '@/quiz/question';
import { getScore } from '@/quiz/score';
import type { Session } from '@/quiz/session';
import type { SessionConfig } from '@/quiz/sessionConfig';
import {
  CORE_STAGE_IDS,
  listStageRhythms,
  RHYTHM_STAGE_IDS,
  STAGE_RHYTHM_IDS,
  type RhythmStageId,
} from '@/quiz/stages';

import { BASICS_TOPIC_IDS, REQUIRED_TOPIC_IDS, type LessonId } from './lessons';
import type { Profile } from './profile';
import type { Progress } from './progress';

/** The practice of Basics: this many correct rates by each method. */
export const BASICS_RATE_TARGET = MODES.rate.attemptsToComplete;

type StageId = 'basics' | RhythmStageId;

export interface Stage {
  readonly id: StageId;
  readonly lessonIds: readonly LessonId[];
  /** Empty for Basics. */
  readonly rhythmIds: readonly RhythmId[];
  readonly readCount: number;
  readonly masteredCount: number;
  readonly isComplete: boolean;
  /** The path does not lead to it: skipped Basics, or a further stage that was not chosen. */
  readonly isOptional: boolean;
}

export interface PathRecord {
  readonly progress: Progress;
  readonly profile: Profile;
}

function countRead(lessonIds: readonly LessonId[], { lessonsRead }: Profile): number {
  return lessonIds.filter((lessonId) => lessonsRead.includes(lessonId)).length;
}

export function hasStartedPath({ progress, profile }: PathRecord): boolean {
  const lessonCount = profile.lessonsRead.length + Object.keys(profile.lessonPositions).length;
  return progress.nextSequence > 0 || lessonCount > 0 || profile.isBasicsSkipped;
}

/** The first rate method that Basics still needs practice in. */
export function findUnpracticedRateMethod(progress: Progress): RateMethod | undefined {
  return RATE_METHODS.find((method) => progress.correctRateCounts[method] < BASICS_RATE_TARGET);
}

/** True of the stages that follow the core fifteen. */
export function isFurtherStage(stageId: StageId): boolean {
  return stageId !== 'basics' && !CORE_STAGE_IDS.some((id) => id === stageId);
}

/** Whether the rhythms that the learner practices include one of this stage. */
function isStageOffered(stageId: RhythmStageId, { offeredRhythmIds }: Profile): boolean {
  return STAGE_RHYTHM_IDS[stageId].some((rhythmId) => offeredRhythmIds.includes(rhythmId));
}

/** The core stages, and the further ones that the learner has chosen. */
export function listPathStageIds(profile: Profile): RhythmStageId[] {
  return RHYTHM_STAGE_IDS.filter(
    (id) => !isFurtherStage(id) || profile.isPathExtended || isStageOffered(id, profile),
  );
}

export function getBasicsStage({ progress, profile }: PathRecord): Stage {
  const isRead = countRead(REQUIRED_TOPIC_IDS, profile) === REQUIRED_TOPIC_IDS.length;
  return {
    id: 'basics',
    lessonIds: BASICS_TOPIC_IDS,
    rhythmIds: [],
    readCount: countRead(BASICS_TOPIC_IDS, profile),
    masteredCount: 0,
    isComplete: isRead && !findUnpracticedRateMethod(progress),
    isOptional: profile.isBasicsSkipped,
  };
}

/** Whether `session` is a Rate Drill that a learner who is following Basics needed for it. */
export function isBasicsDrill({ config, attempts }: Session, record: PathRecord): boolean {
  const { readCount, isOptional } = getBasicsStage(record);
  if (!config.rateMethod || readCount === 0 || isOptional) return false;
  const totalCount = record.progress.correctRateCounts[config.rateMethod];
  return totalCount - getScore(attempts).correctCount < BASICS_RATE_TARGET;
}

function getRhythmStage(stageId: RhythmStageId, { progress, profile }: PathRecord): Stage {
  const rhythmIds = STAGE_RHYTHM_IDS[stageId];
  const masteredCount = rhythmIds.filter((id) => progress.rhythmStats[id].isMastered).length;
  return {
    id: stageId,
    lessonIds: rhythmIds,
    rhythmIds,
    readCount: countRead(rhythmIds, profile),
    masteredCount,
    isComplete: masteredCount === rhythmIds.length,
    isOptional: !listPathStageIds(profile).includes(stageId),
  };
}

export function listStages(record: PathRecord): Stage[] {
  return [getBasicsStage(record), ...RHYTHM_STAGE_IDS.map((id) => getRhythmStage(id, record))];
}

/** The first incomplete stage of the path. Basics is passed over once any other is complete. */
export function findCurrentStage(stages: readonly Stage[]): Stage | undefined {
  const rhythmStages = stages.filter(({ id }) => id !== 'basics');
  const candidates = rhythmStages.some(({ isComplete }) => isComplete) ? rhythmStages : stages;
  return candidates.find(({ isComplete, isOptional }) => !isComplete && !isOptional);
}

/**
 * A stage's practice asks and offers its own rhythms, and the earlier ones that the learner has read
 * or been asked. The sinus rhythms are always among them, so that there is a choice to make.
 */
export function getStagePools(
  stageId: RhythmStageId,
  { progress, profile }: PathRecord,
): Pick<SessionConfig, 'questionPool' | 'answerPool'> {
  const earlierIds = listStageRhythms(RHYTHM_STAGE_IDS.slice(0, RHYTHM_STAGE_IDS.indexOf(stageId)));
  const metIds = earlierIds.filter(
    (id) => profile.lessonsRead.includes(id) || progress.rhythmStats[id].attemptCount > 0,
  );
  const pool = [...listStageRhythms(['sinus', stageId]), ...metIds];
  return { questionPool: pool, answerPool: pool };
}
