import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { FigureText } from '@/components/controls/FigureText';
import { Glyph } from '@/components/controls/Glyph';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { OptionButton } from '@/components/controls/OptionButton';
import { EXAM_TEXT } from '@/constants/examText';
import { SPACE } from '@/design/metrics';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { ExamSubmission } from './ExamSubmission';

const COLUMN_COUNT = 5;

interface QuestionGridSheetProps {
  readonly session: Session;
  readonly onClose: () => void;
}

export function QuestionGridSheet({ session, onClose }: QuestionGridSheetProps): ReactElement {
  const jumpToQuestion = useAppStore((state) => state.jumpToQuestion);
  const submitExam = useAppStore((state) => state.submitExam);
  const { id, drafts } = session;
  const blankCount = drafts.filter(({ chosen }) => chosen === null).length;
  const flagCount = drafts.filter(({ isFlagged }) => isFlagged).length;

  function openQuestion(questionIndex: number): void {
    jumpToQuestion(id, questionIndex);
    onClose();
  }

  return (
    <ModalSheet isOpen title={EXAM_TEXT.grid} onClose={onClose}>
      <FigureText color="muted">
        {EXAM_TEXT.formatGridSummary(drafts.length - blankCount, drafts.length, flagCount)}
      </FigureText>
      <ColumnGrid columnCount={COLUMN_COUNT} gap={SPACE.sm}>
        {drafts.map((draft, index) => (
          <View key={index}>
            <OptionButton
              label={String(index + 1)}
              aria-label={EXAM_TEXT.formatGridCell(index + 1, draft)}
              isSelected={draft.chosen !== null}
              onPress={() => openQuestion(index)}
            />
            {draft.isFlagged && (
              <View style={styles.flag}>
                <Glyph name="flag" size="xs" color={draft.chosen === null ? 'text' : 'page'} />
              </View>
            )}
          </View>
        ))}
      </ColumnGrid>
      <ExamSubmission
        blankCount={blankCount}
        onSubmit={() => submitExam(id)}
        onCancel={() => openQuestion(drafts.findIndex(({ chosen }) => chosen === null))}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, pointerEvents: 'none' },
});
