import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { LEARN_TEXT } from '@/constants/learnText';
import { MODE_ICONS } from '@/constants/modeText';
import { isRhythmId } from '@/ecg/rhythmIds';
import type { PathRecord } from '@/progress/guidedPath';
import type { LessonId } from '@/progress/lessons';
import { useAppStore } from '@/state/appStoreContext';

import { getLessonDetails } from './lessonDetails';

const STATUS_GLYPHS = {
  unread: { name: 'book-outline', color: 'muted' },
  read: { name: 'checkmark-circle-outline', color: 'text' },
  mastered: { name: 'star', color: 'correct' },
  due: { name: MODE_ICONS.dueReview, color: 'accent' },
} as const;

function selectStatus(
  { progress, profile }: PathRecord,
  lessonId: LessonId,
): keyof typeof STATUS_GLYPHS {
  if (isRhythmId(lessonId) && progress.rhythmStats[lessonId].isMastered) return 'mastered';
  return profile.lessonsRead.includes(lessonId) ? 'read' : 'unread';
}

interface LessonRowProps {
  readonly lessonId: LessonId;
  readonly isDue: boolean;
}

/** Memoized because the Learn tab stays mounted beneath a quiz, where each answer updates it. */
export const LessonRow = memo(function LessonRow({
  lessonId,
  isDue,
}: LessonRowProps): ReactElement {
  const status = useAppStore((state) => (isDue ? 'due' : selectStatus(state, lessonId)));
  const { title, summary, href } = getLessonDetails(lessonId);
  return (
    <NavigationRow
      aria-label={`${title}. ${summary}. ${LEARN_TEXT.path.statuses[status]}`}
      title={title}
      detail={summary}
      leading={<Glyph {...STATUS_GLYPHS[status]} />}
      onPress={() => router.navigate(href)}
    />
  );
});
