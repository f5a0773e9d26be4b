import { isBroaderAnswer } from '@/ecg/broaderAnswers';
import { padWithLookAlike } from '@/ecg/lookAlikes';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { RHYTHM_GROUPS, type RhythmGroup, type RhythmId } from '@/ecg/rhythmIds';

import type { ExamRules } from './exams';
import { isNaming, listRhythmIds, type Attempt, type StripAttempt } from './question';
import { getScore, type Score } from './score';

interface GroupScore extends Score {
  readonly group: RhythmGroup;
}

/** In Learn's order, without the groups that were not asked. */
export function listGroupScores(attempts: readonly Attempt[]): GroupScore[] {
  return RHYTHM_GROUPS.map((group) => {
    const groupAttempts = attempts.filter(
      (attempt) => isNaming(attempt) && getRhythm(attempt.stripKey.rhythmId).group === group,
    );
    return { group, ...getScore(groupAttempts) };
  }).filter(({ attemptCount }) => attemptCount > 0);
}

export function isLethalQuestion(attempt: Attempt): attempt is StripAttempt {
  return isNaming(attempt) && getRhythm(attempt.stripKey.rhythmId).isLethal;
}

/** A true but broader answer that is itself lethal has recognised the danger. */
export function isLethalMiss(attempt: Attempt): boolean {
  if (attempt.isCorrect || !isLethalQuestion(attempt)) return false;
  const { stripKey, chosen } = attempt;
  return chosen === null || !getRhythm(chosen).isLethal || !isBroaderAnswer(stripKey, chosen);
}

export interface ExamGrade {
  readonly score: Score;
  readonly lethalScore: Score;
  readonly isAtPassMark: boolean;
  readonly breaksLethalRule: boolean;
  readonly isPassed: boolean;
}

export function gradeExam(attempts: readonly Attempt[], rules: ExamRules): ExamGrade {
  const score = getScore(attempts);
  const lethalAttempts = attempts.filter(isLethalQuestion);
  const lethalMissCount = lethalAttempts.filter(isLethalMiss).length;
  const lethalScore = {
    correctCount: lethalAttempts.length - lethalMissCount,
    attemptCount: lethalAttempts.length,
  };
  const isAtPassMark = 100 * score.correctCount >= rules.passPercent * score.attemptCount;
  const breaksLethalRule = rules.hasLethalRule && lethalMissCount > 0;
  return {
    score,
    lethalScore,
    isAtPassMark,
    breaksLethalRule,
    isPassed: isAtPassMark && !breaksLethalRule,
  };
}

/** The missed rhythms. A lone one comes with what it was taken for, since a quiz needs two. */
export function listPracticeRhythms(attempts: readonly Attempt[]): readonly RhythmId[] {
  const misses = attempts.filter(isNaming).filter(({ isCorrect }) => !isCorrect);
  const missedIds = [...new Set(listRhythmIds(misses))];
  const chosenId = misses[0]?.chosen;
  return missedIds.length === 1 && chosenId
    ? [...missedIds, chosenId]
    : padWithLookAlike(missedIds);
}
