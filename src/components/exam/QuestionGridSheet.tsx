import { useState, type ReactElement } from 'react';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { EXAM_TEXT } from '@/constants/examText';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { QuestionGrid } from './QuestionGrid';

interface QuestionGridSheetProps {
  readonly session: Session;
  readonly onClose: () => void;
}

/** The warning about blanks replaces the grid, because iOS mishandles stacked modals. */
export function QuestionGridSheet({ session, onClose }: QuestionGridSheetProps): ReactElement {
  const jumpToQuestion = useAppStore((state) => state.jumpToQuestion);
  const submitExam = useAppStore((state) => state.submitExam);
  const [isWarning, setIsWarning] = useState(false);
  const { id, drafts } = session;
  const blankCount = drafts.filter(({ answer }) => answer === null).length;
  const firstBlankIndex = drafts.findIndex(({ answer }) => answer === null);

  function openQuestion(questionIndex: number): void {
    jumpToQuestion(id, questionIndex);
    onClose();
  }

  if (isWarning) {
    return (
      <ModalSheet isOpen title={EXAM_TEXT.blankWarningTitle} onClose={onClose}>
        <FocusTarget focusKey={blankCount}>
          <Typography>{EXAM_TEXT.formatBlankWarning(blankCount)}</Typography>
        </FocusTarget>
        <PillButton label={EXAM_TEXT.submitAnyway} onPress={() => submitExam(id)} />
        <PillButton
          label={EXAM_TEXT.keepGoing}
          tone="outline"
          onPress={() => openQuestion(firstBlankIndex)}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet isOpen title={EXAM_TEXT.grid} onClose={onClose}>
      <QuestionGrid drafts={drafts} onOpenQuestion={openQuestion} />
      <PillButton
        label={EXAM_TEXT.submit}
        onPress={() => (blankCount > 0 ? setIsWarning(true) : submitExam(id))}
      />
    </ModalSheet>
  );
}
