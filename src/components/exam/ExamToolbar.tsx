import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { PillButton } from '@/components/controls/PillButton';
import { BarContext } from '@/components/controls/Typography';
import { EXAM_TEXT } from '@/constants/examText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface ExamToolbarProps {
  readonly session: Session;
  readonly onOpenGrid: () => void;
}

export function ExamToolbar({ session, onOpenGrid }: ExamToolbarProps): ReactElement {
  const jumpToQuestion = useAppStore((state) => state.jumpToQuestion);
  const toggleFlag = useAppStore((state) => state.toggleFlag);
  const { id, questionIndex, drafts } = session;
  const isFlagged = drafts[questionIndex]?.isFlagged ?? false;
  const isAnswered = Boolean(drafts[questionIndex]?.answer);
  const position = SESSION_TEXT.formatPosition(questionIndex + 1, drafts.length);
  return (
    <BarContext value>
      <View style={styles.toolbar}>
        <GlyphButton
          icon="chevron-back"
          label={EXAM_TEXT.previous}
          disabled={questionIndex === 0}
          onPress={() => jumpToQuestion(id, questionIndex - 1)}
        />
        <GlyphButton
          role="checkbox"
          aria-checked={isFlagged}
          icon={isFlagged ? 'flag' : 'flag-outline'}
          label={EXAM_TEXT.flag}
          onPress={() => toggleFlag(id, questionIndex)}
        />
        <PillButton
          isCompact
          tone="outline"
          icon="grid-outline"
          label={position}
          aria-label={`${EXAM_TEXT.grid}, ${position}`}
          onPress={onOpenGrid}
        />
        {questionIndex === drafts.length - 1 ? (
          <PillButton label={EXAM_TEXT.finish} onPress={onOpenGrid} style={styles.mainAction} />
        ) : (
          <PillButton
            label={isAnswered ? EXAM_TEXT.next : EXAM_TEXT.skip}
            tone={isAnswered ? 'primary' : 'outline'}
            onPress={() => jumpToQuestion(id, questionIndex + 1)}
            style={styles.mainAction}
          />
        )}
      </View>
    </BarContext>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  mainAction: { flex: 1, marginLeft: SPACE.xs },
});
