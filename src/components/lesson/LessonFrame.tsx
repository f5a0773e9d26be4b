import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { Meter } from '@/components/controls/Meter';
import { Typography } from '@/components/controls/Typography';
import { BackButton } from '@/components/shell/BackBar';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { PinnedPage } from '@/components/shell/PinnedPage';
import { LEARN_TEXT } from '@/constants/learnText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import type { BasicsLesson, LessonPart } from '@/ecg/basics/basicsLesson';

export interface LessonViewProps {
  readonly lesson: BasicsLesson;
  readonly part: LessonPart;
  readonly onNewStrip: () => void;
}

/** A strip without zoom is the tallest, and leaves a small phone room for smaller text only. */
export function useProseVariant(zoom: number): 'body' | 'caption' {
  return useIsTallWindow() || zoom > 1 ? 'body' : 'caption';
}

interface LessonFrameProps extends LessonViewProps {
  readonly onReread?: () => void;
  readonly pinned: ReactNode;
  readonly action: ReactNode;
  readonly children: ReactNode;
}

export function LessonFrame(props: LessonFrameProps): ReactElement {
  const { lesson, part, onNewStrip, onReread, pinned, action, children } = props;
  const partNumber = lesson.parts.indexOf(part) + 1;
  const header = (
    <>
      <BackButton />
      <View style={styles.status}>
        <View style={styles.titleRow}>
          <Typography variant="bodyStrong" headingLevel={1}>
            {lesson.title}
          </Typography>
          <Typography variant="figure">
            {SESSION_TEXT.formatPosition(partNumber, lesson.parts.length)}
          </Typography>
        </View>
        <Meter fraction={partNumber / lesson.parts.length} />
      </View>
      {onReread && (
        <GlyphButton icon="book-outline" label={LEARN_TEXT.basics.reread} onPress={onReread} />
      )}
      <GlyphButton icon="shuffle-outline" label={LEARN_TEXT.newExample} onPress={onNewStrip} />
    </>
  );
  return (
    <PinnedPage header={header} pinned={pinned} action={action} resetKey={part.label}>
      {children}
    </PinnedPage>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, gap: SPACE.xxs, marginRight: SPACE.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
