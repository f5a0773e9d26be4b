import { INTERVAL_IDS, type IntervalId } from '@/ecg/intervals/beatIntervals';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { RHYTHM_IDS, type RhythmId } from '@/ecg/rhythmIds';
import { EXAMS } from '@/quiz/exams';
import { getPercent } from '@/quiz/score';

import type { LearnerRecord } from './badges';
import { getChosenExamId } from './examPlan';
import { countDaysUntilDue } from './reviewSchedule';
import { getRecentScore, listRecentResults } from './rhythmStats';

/** Why a rhythm is not yet solid. */
export type GapReason = 'lowAccuracy' | 'lethalMiss' | 'unmet' | 'fewAttempts' | 'due';

interface RhythmGap {
  readonly rhythmId: RhythmId;
  readonly reason: GapReason;
}

export const SOLID_ATTEMPT_COUNT = 5;

function findGapReason(
  rhythmId: RhythmId,
  { progress, profile, today }: LearnerRecord,
): GapReason | null {
  const card = progress.reviewCards[rhythmId];
  const stat = progress.rhythmStats[rhythmId];
  if (!card) return 'unmet';
  if (getPercent(getRecentScore(stat)) < profile.passPercent) return 'lowAccuracy';
  const hasRecentMiss = listRecentResults(stat).slice(-SOLID_ATTEMPT_COUNT).includes(false);
  if (profile.hasLethalRule && getRhythm(rhythmId).isLethal && hasRecentMiss) return 'lethalMiss';
  if (stat.attemptCount < SOLID_ATTEMPT_COUNT) return 'fewAttempts';
  return countDaysUntilDue(card, today) === 0 ? 'due' : null;
}

/** The rhythms of the chosen exam that are not yet solid. */
export function listRhythmGaps(record: LearnerRecord): RhythmGap[] {
  const { questionPool } = EXAMS[getChosenExamId(record)];
  return RHYTHM_IDS.filter((rhythmId) => questionPool.includes(rhythmId)).flatMap((rhythmId) => {
    const reason = findGapReason(rhythmId, record);
    return reason ? { rhythmId, reason } : [];
  });
}

/** Empty unless the chosen exam has measurements. */
export function listIntervalGaps(record: LearnerRecord): IntervalId[] {
  if (EXAMS[getChosenExamId(record)].measurementCount === 0) return [];
  const { progress, profile } = record;
  return INTERVAL_IDS.filter((intervalId) => {
    const stat = progress.intervalStats[intervalId];
    return (
      stat.attemptCount < SOLID_ATTEMPT_COUNT ||
      getPercent(getRecentScore(stat)) < profile.passPercent
    );
  });
}
