import { useState, type ReactElement } from 'react';

import { FigureText } from '@/components/controls/FigureText';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { EXAM_TEXT } from '@/constants/examText';

interface ExamSubmissionProps {
  readonly blankCount: number;
  readonly onSubmit: () => void;
  readonly onCancel: () => void;
}

/** The warning is inline because this sits in a sheet, and iOS mishandles stacked modals. */
export function ExamSubmission({
  blankCount,
  onSubmit,
  onCancel,
}: ExamSubmissionProps): ReactElement {
  const [isWarning, setIsWarning] = useState(false);
  if (!isWarning) {
    return (
      <PillButton
        label={EXAM_TEXT.submit}
        onPress={blankCount === 0 ? onSubmit : () => setIsWarning(true)}
      />
    );
  }
  return (
    <>
      <FocusTarget focusKey={blankCount}>
        <Typography variant="heading" headingLevel={3}>
          {EXAM_TEXT.blankWarningTitle}
        </Typography>
        <FigureText>{EXAM_TEXT.formatBlankWarning(blankCount)}</FigureText>
      </FocusTarget>
      <PillButton label={EXAM_TEXT.submitAnyway} onPress={onSubmit} />
      <PillButton label={EXAM_TEXT.keepGoing} tone="outline" onPress={onCancel} />
    </>
  );
}
