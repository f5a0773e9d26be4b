import type { Href } from 'expo-router';

import { LEARN_TEXT } from '@/constants/learnText';
import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { isRhythmId } from '@/ecg/rhythmIds';
import { BASICS_TOPIC_IDS, type LessonId } from '@/progress/lessons';
import { getStageId, STAGE_RHYTHM_IDS } from '@/quiz/stages';

interface LessonDetails {
  readonly title: string;
  readonly summary: string;
  /** Its stage, and its number within the stage. */
  readonly overline: string;
  readonly href: Href;
}

export function getLessonDetails(lessonId: LessonId): LessonDetails {
  const { formatLessonPosition, stageNames } = LEARN_TEXT;
  if (isRhythmId(lessonId)) {
    const rhythm = getRhythm(lessonId);
    const stageId = getStageId(lessonId);
    const stageIds = STAGE_RHYTHM_IDS[stageId];
    const rhythmNumber = stageIds.indexOf(lessonId) + 1;
    const overline = formatLessonPosition(stageNames[stageId], rhythmNumber, stageIds.length);
    return { title: rhythm.name, summary: rhythm.hallmark, overline, href: `/rhythm/${lessonId}` };
  }
  const { title, summary } = BASICS_LESSONS[lessonId];
  const lessonNumber = BASICS_TOPIC_IDS.indexOf(lessonId) + 1;
  const overline = formatLessonPosition(stageNames.basics, lessonNumber, BASICS_TOPIC_IDS.length);
  return { title, summary, overline, href: `/basics/${lessonId}` };
}
