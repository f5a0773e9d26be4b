import { useState, type ReactElement, type ReactNode } from 'react';

import { LearnSheet } from '@/components/learn/LearnSheet';
import { SIZE } from '@/design/metrics';
import type { RhythmGroup } from '@/ecg/rhythmIds';

import type { PlayerProps } from './playerProps';
import { QuestionStrip, type QuestionViewerProps } from './QuestionStrip';
import { SessionFrame } from './SessionFrame';
import { usePinnedStripHeight } from './usePinnedStripHeight';

interface StripQuestionFrameProps extends PlayerProps, Omit<QuestionViewerProps, 'maxHeight'> {
  /** The group that the learner filtered to. The Learn sheet follows it, never the strip. */
  readonly learnGroup: RhythmGroup | null;
  /** The method of a drill, which the Learn sheet shows above the rhythms. */
  readonly learnContent?: ReactNode;
  /** One line above `children`. Its height is subtracted from the strip's. */
  readonly note?: ReactNode;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The screen of every strip mode: header, strip with calipers, Learn sheet and the mode's input. */
export function StripQuestionFrame({
  session,
  onFinish,
  learnGroup,
  learnContent,
  note,
  footer,
  children,
  ...viewerProps
}: StripQuestionFrameProps): ReactElement {
  const [isLearnOpen, setIsLearnOpen] = useState(false);
  const maxHeight = usePinnedStripHeight() - (note ? SIZE.questionNote : 0);
  return (
    <SessionFrame
      onFinish={onFinish}
      session={session}
      pinned={<QuestionStrip session={session} maxHeight={maxHeight} {...viewerProps} />}
      footer={footer}
      onOpenLearn={() => setIsLearnOpen(true)}
    >
      {note}
      {children}
      {isLearnOpen && (
        <LearnSheet session={session} group={learnGroup} onClose={() => setIsLearnOpen(false)}>
          {learnContent}
        </LearnSheet>
      )}
    </SessionFrame>
  );
}
