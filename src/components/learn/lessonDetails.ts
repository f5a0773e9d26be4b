import type { Href } from 'expo-router';

import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { isRhythmId } from '@/ecg/rhythmIds';
import type { LessonId } from '@/progress/lessons';

interface LessonDetails {
  readonly title: string;
  readonly summary: string;
  readonly href: Href;
}

export function getLessonDetails(lessonId: LessonId): LessonDetails {
  if (isRhythmId(lessonId)) {
    const { name, hallmark } = getRhythm(lessonId);
    return { title: name, summary: hallmark, href: `/rhythm/${lessonId}` };
  }
  const { title, summary } = BASICS_LESSONS[lessonId];
  return { title, summary, href: `/basics/${lessonId}` };
}
