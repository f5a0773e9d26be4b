import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { SmallTrace } from '@/components/strip/SmallTrace';
import { LEARN_TEXT } from '@/constants/learnText';
import { MODE_ICONS } from '@/constants/modeText';
import { SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { isRhythmId } from '@/ecg/rhythmIds';
import { getThumbnailKey } from '@/ecg/thumbnailKey';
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
  readonly isDue?: boolean;
  /** A rhythm's row keeps the room for its trace either way. */
  readonly isTraceDrawn: boolean;
}

export function LessonRow({ lessonId, isDue, isTraceDrawn }: LessonRowProps): ReactElement {
  const status = useAppStore((state) => (isDue ? 'due' : selectStatus(state, lessonId)));
  const { title, summary, href } = getLessonDetails(lessonId);

  function openLesson(): void {
    Keyboard.dismiss();
    router.navigate(href);
  }

  return (
    <NavigationRow
      aria-label={`${title}. ${summary}. ${LEARN_TEXT.path.statuses[status]}`}
      title={title}
      detail={summary}
      leading={<Glyph {...STATUS_GLYPHS[status]} />}
      onPress={openLesson}
    >
      {isRhythmId(lessonId) && (
        <View style={styles.trace}>
          {isTraceDrawn && <SmallTrace stripKey={getThumbnailKey(lessonId)} />}
        </View>
      )}
    </NavigationRow>
  );
}

const styles = StyleSheet.create({
  trace: { height: STRIP_SIZE.smallTraceHeight, marginBottom: -SPACE.sm },
});
