import { useState, type ReactElement } from 'react';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { TimeLeft } from '@/components/question/Countdown';
import { EXAM_TEXT } from '@/constants/examText';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { QuestionGrid } from './QuestionGrid';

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
        isOpen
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
      isOpen
      title={EXAM_TEXT.grid}
      footer={<PillButton label={EXAM_TEXT.submit} onPress={() => setIsConfirming(true)} />}
      status={<TimeLeft session={session} />}
      onClose={onClose}
    >
      <QuestionGrid drafts={drafts} onOpenQuestion={openQuestion} />
    </ModalSheet>
  );
}
