import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { LearnSheet } from '@/components/learn/LearnSheet';
import { FullBleed } from '@/components/shell/FullBleed';
import { StripViewer } from '@/components/strip/StripViewer';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';

import type { PlayerProps } from './playerProps';
import { SessionFrame } from './SessionFrame';

interface StripQuestionFrameProps extends PlayerProps {
  readonly strip: Strip;
  readonly markup?: StripMarkup;
  readonly isRateHidden?: boolean;
  /** The group that the learner filtered to. The Learn sheet follows it, never the strip. */
  readonly learnGroup: RhythmGroup | null;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The screen of every strip mode: header, strip with calipers, Learn sheet and the mode's input. */
export function StripQuestionFrame({
  session,
  onFinish,
  strip,
  markup,
  isRateHidden,
  learnGroup,
  footer,
  children,
}: StripQuestionFrameProps): ReactElement {
  const [isLearnOpen, setIsLearnOpen] = useState(false);
  return (
    <SessionFrame
      onFinish={onFinish}
      session={session}
      footer={footer}
      onOpenLearn={() => setIsLearnOpen(true)}
    >
      <View>
        <FullBleed>
          <StripViewer hasCalipers strip={strip} markup={markup} isRateHidden={isRateHidden} />
        </FullBleed>
        {children}
      </View>
      <LearnSheet isOpen={isLearnOpen} group={learnGroup} onClose={() => setIsLearnOpen(false)} />
    </SessionFrame>
  );
}
