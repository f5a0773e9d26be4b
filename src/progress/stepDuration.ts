import { MS_PER_MINUTE } from '@/ecg/paperScale';
import { isRhythmId } from '@/ecg/rhythmIds';
import { getExamTimeLimitMs } from '@/quiz/exams';
import { MODES } from '@/quiz/modes';

import type { LearnerRecord } from './badges';
import type { NextStep } from './nextStep';
import { estimateStripMs, planReview } from './todaysReview';

const BASICS_LESSON_MS = 5 * MS_PER_MINUTE;
const RHYTHM_LESSON_MS = 3 * MS_PER_MINUTE;
const BASICS_DRILL_MS = 3 * MS_PER_MINUTE;

export function estimateStepMs(
  step: Exclude<NextStep, { kind: 'stepUp' }>,
  record: LearnerRecord,
): number {
  const { progress, profile } = record;
  const stripMs = estimateStripMs(progress);
  switch (step.kind) {
    case 'lesson':
      return isRhythmId(step.lessonId) ? RHYTHM_LESSON_MS : BASICS_LESSON_MS;
    case 'rateDrill':
      return BASICS_DRILL_MS;
    case 'stagePractice':
      return MODES.rhythm.questionLimit * stripMs;
    case 'dueReview':
      return planReview(record).config.questionLimit * stripMs;
    case 'mock':
      return getExamTimeLimitMs({ ...profile, examId: step.examId });
    case 'mode': {
      const { picker, questionLimit } = MODES[step.mode];
      const availableCount = picker === 'misses' ? progress.openMissCount : Infinity;
      return Math.min(questionLimit, availableCount) * stripMs;
    }
  }
}
