import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { Glyph } from '@/components/controls/Glyph';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { OptionButton } from '@/components/controls/OptionButton';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { TimeLeft } from '@/components/question/Countdown';
import { useColumnCount } from '@/components/shell/contentLayout';
import { EXAM_TEXT } from '@/constants/examText';
import { SIZE, SPACE } from '@/design/metrics';
import type { Draft, Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

const MAX_COLUMN_COUNT = 10;

interface QuestionGridProps {
  readonly drafts: readonly Draft[];
  readonly onOpenQuestion: (questionIndex: number) => void;
}

function QuestionGrid({ drafts, onOpenQuestion }: QuestionGridProps): ReactElement {
  const columnCount = useColumnCount(SIZE.touchTarget + SPACE.sm, MAX_COLUMN_COUNT);
  const answeredCount = drafts.filter(({ answer }) => answer !== null).length;
  const flagCount = drafts.filter(({ isFlagged }) => isFlagged).length;
  return (
    <>
      <Typography color="muted">
        {EXAM_TEXT.formatGridSummary(answeredCount, drafts.length, flagCount)}
      </Typography>
      <ColumnGrid columnCount={columnCount} gap={SPACE.sm}>
        {drafts.map((draft, index) => (
          <View key={index}>
            <OptionButton
              label={String(index + 1)}
              aria-label={EXAM_TEXT.formatGridCell(index + 1, draft)}
              isSelected={draft.answer !== null}
              onPress={() => onOpenQuestion(index)}
              style={styles.cell}
            />
            {draft.isFlagged && (
              <View style={styles.flag}>
                <Glyph name="flag" size="xs" color={draft.answer === null ? 'text' : 'page'} />
              </View>
            )}
          </View>
        ))}
      </ColumnGrid>
    </>
  );
}

interface QuestionGridSheetProps {
  readonly session: Session;
  readonly onClose: () => void;
}

/** The confirmation replaces the grid, because iOS mishandles stacked modals. */
export function QuestionGridSheet({ session, onClose }: QuestionGridSheetProps): ReactElement {
  const jumpToQuestion = useAppStore((state) => state.jumpToQuestion);
  const submitExam = useAppStore((state) => state.submitExam);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, drafts } = session;
  const blankCount = drafts.filter(({ answer }) => answer === null).length;
  const firstBlankIndex = drafts.findIndex(({ answer }) => answer === null);

  function openQuestion(questionIndex: number): void {
    jumpToQuestion(id, questionIndex);
    onClose();
  }

  if (isConfirming) {
    return (
      <ModalSheet
        title={blankCount > 0 ? EXAM_TEXT.blankWarningTitle : EXAM_TEXT.confirmTitle}
        status={<TimeLeft session={session} />}
        onClose={onClose}
      >
        <FocusTarget focusKey={blankCount}>
          <Typography>{EXAM_TEXT.formatSubmitWarning(blankCount)}</Typography>
        </FocusTarget>
        <PillButton
          label={blankCount > 0 ? EXAM_TEXT.submitAnyway : EXAM_TEXT.confirmSubmit}
          onPress={() => submitExam(id)}
        />
        <PillButton
          label={EXAM_TEXT.keepGoing}
          tone="outline"
          onPress={() => openQuestion(blankCount > 0 ? firstBlankIndex : session.questionIndex)}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={EXAM_TEXT.grid}
      footer={<PillButton label={EXAM_TEXT.submit} onPress={() => setIsConfirming(true)} />}
      status={<TimeLeft session={session} />}
      onClose={onClose}
    >
      <QuestionGrid drafts={drafts} onOpenQuestion={openQuestion} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: SIZE.touchTarget },
  flag: { position: 'absolute', top: SPACE.xs, right: SPACE.sm, pointerEvents: 'none' },
});
