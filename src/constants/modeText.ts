import type { ExamId } from '@/quiz/exams';
import type { ModeId } from '@/quiz/modes';
import type { GasKind } from '@/quiz/question';
import type { Session } from '@/quiz/session';

import { EXAM_NAMES } from './examStartText';

export const MODE_NAMES: Readonly<Record<ModeId, string>> = {
  rhythm: 'Rhythm Quiz',
  speed: 'Speed Round',
  monitor: 'Monitor Watch',
  rate: 'Rate Drill',
  interval: 'Interval Drill',
  abg: 'ABG Quiz',
  mock: 'Mock Exam',
  daily: 'Daily Challenge',
  weak: 'Weak Areas',
  review: 'Review Misses',
  dueReview: 'Today’s review',
};

export const MODE_ICONS = {
  rhythm: 'pulse-outline',
  speed: 'flash-outline',
  monitor: 'pulse-outline',
  rate: 'speedometer-outline',
  interval: 'resize-outline',
  abg: 'water-outline',
  mock: 'timer-outline',
  daily: 'calendar-outline',
  weak: 'locate-outline',
  review: 'refresh-outline',
  dueReview: 'today-outline',
} as const satisfies Record<ModeId, string>;

export const GAS_KIND_NAMES: Readonly<Record<GasKind, string>> = {
  abg: MODE_NAMES.abg,
  quickAbg: 'Quick ABG',
  advancedAbg: 'Advanced ABG',
};

export const GAS_KIND_ICONS = {
  abg: MODE_ICONS.abg,
  quickAbg: 'flash-outline',
  advancedAbg: 'flask-outline',
} as const satisfies Record<GasKind, string>;

export function getExamTitle(examId: ExamId): string {
  return examId === 'standard' ? MODE_NAMES.mock : `${EXAM_NAMES[examId]} Exam`;
}

export function getSessionTitle({ mode, config }: Session): string {
  if (config.gasKind) return GAS_KIND_NAMES[config.gasKind];
  if (config.exam) return getExamTitle(config.exam.examId);
  return config.isStepByStep ? 'Step by step' : MODE_NAMES[mode];
}
