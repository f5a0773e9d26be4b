import type { ModeId } from '@/quiz/modes';
import type { Session } from '@/quiz/session';

export const MODE_NAMES: Readonly<Record<ModeId, string>> = {
  rhythm: 'Rhythm Quiz',
  speed: 'Speed Round',
  rate: 'Rate Drill',
  abg: 'ABG Quiz',
  mock: 'Mock Exam',
  daily: 'Daily Challenge',
  weak: 'Weak Areas',
  review: 'Review Misses',
};

export const MODE_ICONS = {
  rhythm: 'pulse-outline',
  speed: 'flash-outline',
  rate: 'speedometer-outline',
  abg: 'water-outline',
  mock: 'timer-outline',
  daily: 'calendar-outline',
  weak: 'locate-outline',
  review: 'refresh-outline',
} as const satisfies Record<ModeId, string>;

export function getSessionTitle({ mode, config }: Session): string {
  return config.isStepByStep ? 'Step by step' : MODE_NAMES[mode];
}
