import type { RhythmId } from '@/ecg/rhythmIds';

/** In reading order. The ids are saved in the Profile, so they must not be renamed. */
export const BASICS_TOPIC_IDS = [
  'paper',
  'waves',
  'largeBoxRate',
  'sixSecondRate',
  'fiveSteps',
] as const;

export type BasicsTopicId = (typeof BASICS_TOPIC_IDS)[number];

export type LessonId = BasicsTopicId | RhythmId;

export const RATE_LESSON_IDS = { largeBoxes: 'largeBoxRate', sixSecond: 'sixSecondRate' } as const;
