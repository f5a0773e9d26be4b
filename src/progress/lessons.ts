import type { RhythmId } from '@/ecg/rhythmIds';

/** In reading order. The ids are saved in the Profile, so they must not be renamed. */
export const BASICS_TOPIC_IDS = [
  'paper',
  'waves',
  'largeBoxRate',
  'sixSecondRate',
  'measuring',
  'fiveSteps',
] as const;

export type BasicsTopicId = (typeof BASICS_TOPIC_IDS)[number];

/** Version 1 had no lesson on measuring, and a learner who completed its Basics stays complete. */
export const REQUIRED_TOPIC_IDS = BASICS_TOPIC_IDS.filter((topicId) => topicId !== 'measuring');

export type LessonId = BasicsTopicId | RhythmId;

export const RATE_LESSON_IDS = { largeBoxes: 'largeBoxRate', sixSecond: 'sixSecondRate' } as const;
